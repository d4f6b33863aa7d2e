import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import type { ComparedValue, ScanComparison } from '../../engine/barcode/compareScan';
import { getCodeType } from '../../engine/barcode/symbologies';
import { getElementName } from '../../i18n/elementNames';
import { CodeValue } from './CodeValue';
import { ScanPanel } from './ScanPanel';
import { describeRecord, type ScanTarget } from './scanTarget';
import { useScannedRecord } from './useScannedRecord';
import type { CompletedScan } from './useScanSession';

export interface RecordHandlers {
  /** Makes the record the one to check. */
  onSelectRecord: (recordIndex: number) => void;
  /** Shows the record in the Editor. */
  onOpenRecord: (recordIndex: number) => void;
}

interface ResultPanelProps extends RecordHandlers {
  target: ScanTarget;
  scan: CompletedScan;
  onRestart: () => void;
}

export const RESULT_APPEARANCES = {
  match: { icon: 'checkmark', accent: 'selection' },
  mismatch: { icon: 'close', accent: 'error' },
} as const;

function describeComparison(t: TFunction, { status, expected, scanned }: ScanComparison): string {
  if (status === 'match') return t('scan.verdict.match');
  if (Array.from(expected.text).length !== Array.from(scanned.text).length) return t('scan.verdict.otherValue');
  const unit = /^\d+$/.test(expected.text + scanned.text) ? 'digits' : 'characters';
  return t(`scan.verdict.${unit}`, { count: scanned.differingIndexes.length });
}

export function ExpectedCodeValue({ target, value }: { target: ScanTarget; value: ComparedValue }): ReactElement {
  const { t } = useTranslation();
  const { document, code, records, record } = target;
  const caption = records.count > 1 ? describeRecord(t, document, record) : getElementName(t, code);
  return (
    <CodeValue
      title={t('scan.expected')}
      caption={caption}
      codeType={getCodeType(code)}
      value={value}
      accent="selection"
    />
  );
}

export function ResultPanel({ target, scan, onRestart, onSelectRecord, onOpenRecord }: ResultPanelProps): ReactElement {
  const { t } = useTranslation();
  const { comparison } = scan;
  const scannedRecord = useScannedRecord(target, scan);
  const nextRecordIndex = target.record.index + 1;
  const canAdvance = comparison.status === 'match' && nextRecordIndex < target.records.count;

  const actions = (
    <>
      {scannedRecord && (
        <Button
          variant="secondary"
          title={t('scan.openRecord', { number: scannedRecord.index + 1 })}
          onPress={() => onOpenRecord(scannedRecord.index)}
          style={styles.button}
        />
      )}
      {canAdvance && (
        <Button
          variant="secondary"
          title={t('scan.nextRecord')}
          onPress={() => onSelectRecord(nextRecordIndex)}
          style={styles.button}
        />
      )}
      <Button icon="scan-outline" title={t('scan.scanAgain')} onPress={onRestart} style={styles.button} />
    </>
  );
  return (
    <ScanPanel
      {...RESULT_APPEARANCES[comparison.status]}
      title={t(`scan.${comparison.status}`)}
      message={describeComparison(t, comparison)}
      actions={actions}
    >
      <ExpectedCodeValue target={target} value={comparison.expected} />
      <CodeValue
        title={t('scan.scanned')}
        caption={scannedRecord ? describeRecord(t, target.document, scannedRecord) : undefined}
        codeType={getCodeType(target.code)}
        value={comparison.scanned}
        accent="error"
      />
    </ScanPanel>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
