import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogAction } from '../../components/Dialog';
import type { ErrorOverride } from '../../engine/export/errorOverrides';
import { getOutputVerb } from './outputDescriptions';

interface SkipDialogProps {
  override: ErrorOverride;
  onConfirm: () => void;
  /** Absent when no check digit is wrong. */
  onCorrect?: () => void;
  onClose: () => void;
}

/** Offers to output a run without its failing records. */
export function SkipDialog({ override, onConfirm, onCorrect, onClose }: SkipDialogProps): ReactElement {
  const { t } = useTranslation();
  const count = override.skippedRecordCount;
  const actions: DialogAction[] = [
    { title: t(`output.override.skip.${getOutputVerb(override.options)}`, { count }), onPress: onConfirm },
  ];
  if (onCorrect) actions.push({ title: t('output.override.correct'), variant: 'secondary', onPress: onCorrect });
  return (
    <Dialog
      title={t('output.override.recordsTitle', { count })}
      message={t('output.override.skipMessage')}
      actions={actions}
      onClose={onClose}
    />
  );
}
