import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { getExpectedValue, type ExpectedValue } from '../../engine/scan/labelCodes';
import { describePayloadProblem } from '../../i18n/diagnosticMessages';
import { LiveScan } from './LiveScan';
import { ScanPage } from './ScanPage';
import type { ScanSelection, ScanTarget } from './scanTarget';
import { TargetPill, TargetSheet } from './TargetPicker';
import { useCamera, type CameraAccess } from './useCamera';
import { useEditorLink } from './useEditorLink';

interface BlockedStateProps {
  expected: ExpectedValue;
  camera: CameraAccess;
  onEditCode: () => void;
}

interface CodeCheckProps {
  target: ScanTarget;
  /** Null asks which label to check. */
  onSelect: (selection: ScanSelection | null) => void;
}

const CAMERA_ICON_PROPS = {
  undetermined: { picture: 'camera-outline' },
  denied: { picture: 'camera-off-outline', accent: 'warning' },
  failed: { picture: 'alert-circle-outline', accent: 'error' },
} as const;

/** Says why the code cannot be scanned yet, and what to do. */
function BlockedState({ expected, camera, onEditCode }: BlockedStateProps): ReactElement {
  const { t } = useTranslation();
  const { status } = camera;
  if (expected.status === 'hidden') {
    return (
      <EmptyState picture="eye-off-outline" title={t('scan.hiddenCode.title')} message={t('scan.hiddenCode.message')} />
    );
  }
  if (expected.status === 'invalid') {
    return (
      <EmptyState
        picture="alert-circle-outline"
        accent="error"
        title={t('scan.invalidCode')}
        message={describePayloadProblem(t, expected.problem)}
      >
        <Button title={t('scan.editLabel')} onPress={onEditCode} />
      </EmptyState>
    );
  }
  if (status === 'checking' || status === 'granted') return <LoadingState />;
  return (
    <EmptyState
      {...CAMERA_ICON_PROPS[status]}
      title={t(`scan.camera.${status}.title`)}
      message={t(`scan.camera.${status}.message`)}
    >
      <Button title={t(`scan.camera.${status}.action`)} onPress={camera.requestAccess} />
    </EmptyState>
  );
}

export function CodeCheck({ target, onSelect }: CodeCheckProps): ReactElement {
  const { document, code, record } = target;
  const camera = useCamera();
  const showInEditor = useEditorLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const expected = getExpectedValue(document, code, record);
  const selection = { documentId: document.id, codeId: code.id, recordIndex: record.index };
  const pill = <TargetPill target={target} onPress={() => setIsSheetOpen(true)} />;

  return (
    <>
      {expected.status === 'ok' && camera.status === 'granted' ? (
        <LiveScan
          target={target}
          expected={expected}
          camera={camera}
          isPaused={isSheetOpen}
          onSelectRecord={(recordIndex) => onSelect({ ...selection, recordIndex })}
          onOpenRecord={(recordIndex) => showInEditor({ ...selection, codeId: null, recordIndex })}
        >
          {pill}
        </LiveScan>
      ) : (
        <ScanPage>
          {pill}
          <BlockedState expected={expected} camera={camera} onEditCode={() => showInEditor(selection)} />
        </ScanPage>
      )}
      <TargetSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        target={target}
        onChange={(changes) => onSelect({ ...selection, ...changes })}
        onChooseLabel={() => onSelect(null)}
      />
    </>
  );
}
