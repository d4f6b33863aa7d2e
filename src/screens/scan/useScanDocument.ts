import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LabelDocument } from '../../engine/document/schema';
import type { StoredDocument } from '../../store/editor/history';
import { selectIsDocumentInUse } from '../../store/editor/saveSlice';
import { selectDocument } from '../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSummary } from '../../store/library/librarySlice';
import { loadStoredDocument } from '../../store/library/loading';

/**
 * Returns the latest version of a document without opening it, or null while it loads.
 * Calls `onUnavailable` when the document was deleted or cannot be read.
 */
export function useScanDocument(documentId: string, onUnavailable: () => void): LabelDocument | null {
  const dispatch = useAppDispatch();
  const openDocument = useAppSelector((state) =>
    selectIsDocumentInUse(state, documentId) ? selectDocument(state) : null,
  );
  const summary = useAppSelector((state) => selectSummary(state, documentId));
  const revision = summary?.status === 'ok' ? summary.revision : null;
  const [stored, setStored] = useState<StoredDocument | null>(null);
  const shouldLoad = useIsFocused() && openDocument === null;
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!shouldLoad) return;
    if (revision === null) return reportUnavailable();
    let isCurrent = true;
    void dispatch(loadStoredDocument(documentId)).then((result) => {
      if (!isCurrent) return;
      if (result) setStored(result);
      else reportUnavailable();
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, documentId, revision, shouldLoad]);

  return openDocument ?? (stored?.document.id === documentId ? stored.document : null);
}
