import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { clamp } from '../../engine/geometry/box';
import { listLabelCodes } from '../../engine/scan/labelCodes';
import { useRecordSet } from '../../hooks/useRecords';
import { CodeCheck } from './CodeCheck';
import { LabelChooser } from './LabelChooser';
import { ScanPage } from './ScanPage';
import type { ScanSelection } from './scanTarget';
import { useEditorLink } from './useEditorLink';
import { useScanDocument } from './useScanDocument';

interface LabelCheckProps {
  selection: ScanSelection;
  onSelect: (selection: ScanSelection | null) => void;
}

function LabelCheck({ selection, onSelect }: LabelCheckProps): ReactElement {
  const { t } = useTranslation();
  const showInEditor = useEditorLink();
  const document = useScanDocument(selection.documentId, () => onSelect(null));
  const records = useRecordSet(document?.dataSource ?? null);
  const codes = useMemo(() => (document ? listLabelCodes(document) : []), [document]);

  if (document && codes.length > 0) {
    const code = codes.find(({ id }) => id === selection.codeId) ?? codes[0];
    const record = records.getRecord(clamp(selection.recordIndex, 0, Math.max(0, records.count - 1)));
    return <CodeCheck target={{ document, codes, code, records, record }} onSelect={onSelect} />;
  }
  return (
    <ScanPage>
      {document ? (
        <EmptyState
          picture="barcode-outline"
          title={t('scan.noCode.title')}
          message={t('scan.noCode.message', { name: document.name })}
        >
          <Button title={t('scan.editLabel')} onPress={() => showInEditor({ ...selection, codeId: null })} />
          <Button variant="secondary" title={t('scan.choose.another')} onPress={() => onSelect(null)} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </ScanPage>
  );
}

/** The view of both the Scan tab and the ScanCheck route. Without a selection, it asks which label to check. */
export function ScanCheck({ initialSelection }: { initialSelection: ScanSelection | null }): ReactElement {
  const [selection, setSelection] = useState(initialSelection);
  if (selection) return <LabelCheck selection={selection} onSelect={setSelection} />;
  return <LabelChooser onSelect={(documentId) => setSelection({ documentId, codeId: null, recordIndex: 0 })} />;
}
