import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { addElement, reorderElement } from '../../../engine/document/elementEdits';
import { completeElement, type InsertionTarget, type NewElement } from '../../../engine/insertion/newElement';
import { createNewBackground, findBackground } from '../../../engine/insertion/newGraphics';
import { useCurrentRecord } from '../../../hooks/useRecords';
import { useRenderedLabel } from '../../../hooks/useRenderedLabel';
import { elementSelected } from '../../../store/editor/editorSlice';
import { editDocument, insertElement } from '../../../store/editor/edits';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { messageShown } from '../../../store/messageSlice';

/** Each function selects the element that it inserts. */
interface Insertion {
  insertInFront(createElement: (target: InsertionTarget) => NewElement): void;
  /** Selects the existing background instead, when the label has one. */
  insertBackground(): void;
}

export function useInsertion(): Insertion {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const document = useAppSelector(selectDocument);
  const label = useRenderedLabel(document, useCurrentRecord().record);

  // An image is inserted after its import, by which time the label can have changed.
  const insertInFront = useLatestCallback<Insertion['insertInFront']>((createElement) => {
    if (label) dispatch(insertElement(completeElement(createElement(label), randomUUID())));
  });

  function insertBackground(): void {
    let background = findBackground(document);
    if (background) {
      dispatch(messageShown({ tone: 'info', text: t('layers.insert.hasBackground') }));
    } else {
      const element = completeElement(createNewBackground(document.die, t('layerNames.background')), randomUUID());
      dispatch(editDocument((current) => reorderElement(addElement(current, element), element.id, 0)));
      background = element;
    }
    dispatch(elementSelected(background.id));
  }

  return { insertInFront, insertBackground };
}
