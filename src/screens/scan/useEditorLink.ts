import { StackActions, useNavigation } from '@react-navigation/native';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { elementSelected, recordSelected } from '../../store/editor/editorSlice';
import { selectIsDocumentOpen } from '../../store/editor/saveSlice';
import { selectDocument } from '../../store/editor/selectors';
import { closeDocument, openDocument } from '../../store/editor/session';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ScanSelection } from './scanTarget';

/** Returns the function that shows a label's record in the Editor, with its code selected unless `codeId` is null. */
export function useEditorLink(): (selection: ScanSelection) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runTask } = useTaskRunner();
  const openDocumentId = useAppSelector((state) => (selectIsDocumentOpen(state) ? selectDocument(state).id : null));

  async function switchDocument(documentId: string): Promise<boolean> {
    if (openDocumentId !== null) {
      // The screens of the previous document go first, so that none of them edits the new one.
      navigation.dispatch(StackActions.popToTop());
      await dispatch(closeDocument());
    }
    return dispatch(openDocument(documentId));
  }

  async function showInEditor({ documentId, codeId, recordIndex }: ScanSelection): Promise<void> {
    if (documentId !== openDocumentId && !(await switchDocument(documentId))) return;
    dispatch(recordSelected(recordIndex));
    dispatch(elementSelected(codeId));
    navigation.navigate('Editor', undefined, { pop: true });
  }

  return (selection) => runTask(() => showInEditor(selection));
}
