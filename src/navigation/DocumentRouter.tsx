import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useOverlayCloser } from '../components/OverlayProvider';
import type { IncomingFile } from '../services/incomingFiles/incomingFiles';
import { documentShown } from '../store/editor/saveSlice';
import { closeDocument, openDocument } from '../store/editor/session';
import { useAppDispatch, useRuntime } from '../store/hooks';
import { addLabelFile } from '../store/library/labelFiles';
import type { StackRoutes } from './routes';

interface DocumentRouterProps {
  routes: readonly { name: string }[];
  children: ReactNode;
}

/** Every other route that shows the open document lies above one of these. */
const DOCUMENT_ROUTES: readonly string[] = ['Editor', 'ScanCheck'] satisfies (keyof StackRoutes)[];

/** Keeps the document open for as long as a route shows it, and opens incoming label files in the Editor. */
export function DocumentRouter({ routes, children }: DocumentRouterProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeOverlays = useOverlayCloser();
  const { incomingFiles } = useRuntime().services;

  useEffect(() => {
    if (routes.some(({ name }) => DOCUMENT_ROUTES.includes(name))) dispatch(documentShown());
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
