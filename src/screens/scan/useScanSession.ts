import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { compareScan, getScannedText, type ScanComparison, type ScanResult } from '../../engine/barcode/compareScan';
import { getCodeType } from '../../engine/barcode/symbologies';
import { doesRecordHoldScan } from '../../engine/scan/labelCodes';
import { playHaptic } from '../../services/haptics';
import type { ScanTarget } from './scanTarget';

export interface CompletedScan {
  phase: 'done';
  scannedText: string;
  comparison: ScanComparison;
}

/** `otherCode` is still aiming, after the camera has read a correct code of the label that is not the selected one. */
type ScanState = { phase: 'aiming' } | { phase: 'otherCode' } | CompletedScan;

interface ScanSession {
  state: ScanState;
  handleScan(result: ScanResult): void;
  restartScan(): void;
}

const AIMING: ScanState = { phase: 'aiming' };
const OTHER_CODE: ScanState = { phase: 'otherCode' };
/** After a restart the last code is usually still in the frame, so it is ignored for this long. */
const REPEAT_DELAY_MS = 2000;

/** Keeps the first result until `restartScan` is called or the target changes. */
export function useScanSession({ document, codes, code, record }: ScanTarget, expectedData: string): ScanSession {
  const { t } = useTranslation();
  const [state, setState] = useState<ScanState>(AIMING);
  const ignoredScanRef = useRef({ text: '', expiresAt: 0 });

  const targetKey = [code.id, record.index, expectedData].join();
  const [previousTargetKey, setPreviousTargetKey] = useState(targetKey);
  if (targetKey !== previousTargetKey) {
    setPreviousTargetKey(targetKey);
    setState(AIMING);
  }

  const signalResult = useEffectEvent(({ status }: ScanComparison) => {
    playHaptic(status === 'match' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(t(`scan.${status}`));
  });

  useEffect(() => {
    if (state.phase !== 'done') return;
    signalResult(state.comparison);
    return () => {
      ignoredScanRef.current = { text: state.scannedText, expiresAt: Date.now() + REPEAT_DELAY_MS };
    };
  }, [state]);

  function handleScan(result: ScanResult): void {
    const scannedText = getScannedText(result);
    const { text, expiresAt } = ignoredScanRef.current;
    if (state.phase === 'done' || scannedText === null || (scannedText === text && Date.now() < expiresAt)) return;

    const comparison = compareScan(getCodeType(code), expectedData, scannedText);
    const isOtherCode = comparison.status === 'mismatch' && doesRecordHoldScan(document, codes, record, scannedText);
    const nextState: ScanState = isOtherCode ? OTHER_CODE : { phase: 'done', scannedText, comparison };
    // One frame can report several codes before the next render.
    setState((current) => (current.phase === 'done' ? current : nextState));
  }

  return { state, handleScan, restartScan: () => setState(AIMING) };
}
