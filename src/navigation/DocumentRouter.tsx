import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useOverlayCloser } from '../components/OverlayProvider';
import type { IncomingFile } from '../services/incomingFiles/incomingFiles';
import { documentShown } from '../store/editor/saveSlice';
import { closeDocument, openDocument } from '../store/editor/session';
import { useAppDispatch, useRuntime } from '../store/hooks';
import { addLabelFile } from '../store/library/labelFiles';

interface DocumentRouterProps {
  routes: readonly { name: string }[];
  children: ReactNode;
}

/** Keeps the document open for as long as the Editor is in the stack, and opens incoming label files there. */
export function DocumentRouter({ routes, children }: DocumentRouterProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeOverlays = useOverlayCloser();
  const { incomingFiles } = useRuntime().services;

  useEffect(() => {
    if (routes.some(({ name }) => name === 'Editor')) dispatch(documentShown());
    else void dispatch(closeDocument());
  }, [routes, dispatch]);

  const openIncomingFile = useEffectEvent(async (file: IncomingFile) => {
    const documentId = await dispatch(addLabelFile(file));
    if (documentId === null) return;
    // The screens of the previous document go first, so that none of them edits the new one.
    closeOverlays();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
    await dispatch(closeDocument());
    if (await dispatch(openDocument(documentId))) navigation.navigate('Editor');
  });
  useEffect(() => incomingFiles.subscribe((file) => void openIncomingFile(file)), [incomingFiles]);

  return children;
}
