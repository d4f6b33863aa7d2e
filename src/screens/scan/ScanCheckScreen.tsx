import type { ReactElement } from 'react';
import { selectDocument } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { ScanCheck } from './ScanCheck';

/** Starts with the open document's selected code and record. */
export function ScanCheckScreen(): ReactElement {
  const documentId = useAppSelector((state) => selectDocument(state).id);
  const { selectedElementId, recordIndex } = useAppSelector((state) => state.editor);
  return <ScanCheck initialSelection={{ documentId, codeId: selectedElementId, recordIndex }} />;
}
