import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import { elementSelected } from '../../store/editor/editorSlice';
import { selectSelectedElement } from '../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export type EditorPanel = 'insert' | 'inspector' | 'layers';

interface EditorPanelState {
  panel: EditorPanel;
  /** False until the first panel replaces the insert bar. */
  hasPanelChanged: boolean;
  /** Rises with each double tap on the inspected text, and returns to 0 when the inspector shows anything else. */
  textFocusRequestCount: number;
  toggleLayers(): void;
  editText(elementId: string): void;
}

/** Decides which panel is docked. Android's back button closes the panel, then clears the selection. */
export function useEditorPanel(): EditorPanelState {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isLayersOpen, setIsLayersOpen] = useState(false);
  const [focusRequest, setFocusRequest] = useState<{ elementId: string; count: number }>();
  const selectedElementId = useAppSelector((state) => selectSelectedElement(state)?.id);
  const selectionPanel = selectedElementId === undefined ? 'insert' : 'inspector';
  const panel = isLayersOpen ? 'layers' : selectionPanel;
  const textFocusRequestCount = focusRequest?.count ?? 0;
  const [hasPanelChanged, setHasPanelChanged] = useState(false);

  if (!hasPanelChanged && panel !== 'insert') setHasPanelChanged(true);
  if (focusRequest && (isLayersOpen || focusRequest.elementId !== selectedElementId)) setFocusRequest(undefined);

  // It stays subscribed, so that the handlers of the panel's content and of later screens run first.
  useBackHandler(true, () => {
    if (!navigation.isFocused() || panel === 'insert') return false;
    if (isLayersOpen) setIsLayersOpen(false);
    else dispatch(elementSelected(null));
    return true;
  });

  return {
    panel,
    hasPanelChanged,
    textFocusRequestCount,
    toggleLayers: () => setIsLayersOpen(!isLayersOpen),
    editText(elementId) {
      dispatch(elementSelected(elementId));
      setIsLayersOpen(false);
      setFocusRequest({ elementId, count: textFocusRequestCount + 1 });
    },
  };
}
