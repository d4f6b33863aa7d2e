import { addElement, changeElement } from '../../engine/document/elementEdits';
import type { LabelElement } from '../../engine/document/elementSchema';
import type { LabelDocument } from '../../engine/document/schema';
import type { AppThunk } from '../store';
import { elementSelected } from './editorSlice';
import { documentEdited } from './history';
import { selectDocument } from './selectors';

/** Applies a pure `edit` to the open document. An edit that returns its argument adds no undo step. */
export function editDocument(edit: (document: LabelDocument) => LabelDocument, interactionId?: number): AppThunk {
  return (dispatch, getState) => {
    const previousDocument = selectDocument(getState());
    const document = edit(previousDocument);
    if (document !== previousDocument) dispatch(documentEdited({ document, interactionId }));
  };
}

export function updateElement<Target extends LabelElement>(
  element: Target,
  changes: Partial<Target>,
  interactionId?: number,
): AppThunk {
  return editDocument((document) => changeElement(document, element, changes), interactionId);
}

/** Adds `element` in front of the others and selects it. */
export function insertElement(element: LabelElement): AppThunk {
  return (dispatch) => {
    dispatch(editDocument((document) => addElement(document, element)));
    dispatch(elementSelected(element.id));
  };
}
