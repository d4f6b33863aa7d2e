import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getCodeType, isLinearSymbology } from '../../engine/barcode/symbologies';
import { getElementName } from '../../i18n/elementNames';
import { useRuntime } from '../../store/hooks';
import { PALETTES } from '../../theme/colors';
import { CameraOverlay } from './CameraOverlay';
import { ExpectedCodeValue, RESULT_APPEARANCES, ResultPanel, type RecordHandlers } from './ResultPanel';
import { ScanHeader } from './ScanPage';
import { ScanPanel } from './ScanPanel';
import type { ScanTarget } from './scanTarget';
import type { CameraAccess } from './useCamera';
import { useScanSession } from './useScanSession';
import { Viewfinder } from './Viewfinder';

interface LiveScanProps extends RecordHandlers {
  target: ScanTarget;
  /** The code's scanned and human-readable forms. */
  expected: { data: string; text: string };
  camera: CameraAccess;
  /** Ignores what the camera reads. */
  isPaused: boolean;
  /** Shown under the header. */
  children: ReactNode;
}

export function LiveScan({
  target,
  expected,
  camera,
  isPaused,
  children,
  ...recordHandlers
}: LiveScanProps): ReactElement {
  const { t } = useTranslation();
  const { Camera } = useRuntime().services.scanner;
  const { state, handleScan, restartScan } = useScanSession(target, expected.data);
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isTorchOn && !camera.isActive) setIsTorchOn(false);
  const frameColor = state.phase === 'done' ? RESULT_APPEARANCES[state.comparison.status].accent : 'text';

  return (
    <Screen>
      <View style={styles.camera}>
        {camera.isActive && (
          <>
            <StatusBar style="light" />
            <Camera
              isTorchOn={isTorchOn}
              onScan={(result) => isPaused || handleScan(result)}
              onError={camera.reportFailure}
            />
          </>
        )}
      </View>
      <CameraOverlay>
        <ScanHeader>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'pro' : 'text'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </ScanHeader>
        {children}
      </CameraOverlay>
      <Viewfinder
        color={PALETTES.dark[frameColor]}
        isSquare={!isLinearSymbology(getCodeType(target.code))}
        isCollapsible={state.phase === 'done'}
      />
      {state.phase === 'done' ? (
        <ResultPanel target={target} scan={state} onRestart={restartScan} {...recordHandlers} />
      ) : (
        <ScanPanel
          icon="scan-outline"
          title={t('scan.aim.title')}
          message={
            state.phase === 'otherCode'
              ? t('scan.aim.otherCode', { name: getElementName(t, target.code) })
              : t('scan.aim.message')
          }
        >
          <ExpectedCodeValue target={target} value={{ text: expected.text, differingIndexes: [] }} />
        </ScanPanel>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { ...StyleSheet.absoluteFill, backgroundColor: PALETTES.dark.canvasBackground },
});
