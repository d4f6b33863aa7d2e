import type { LabelElement } from '../../../engine/document/elementSchema';
import type { ColorTarget } from '../../../engine/editing/elementColors';
import type { RenderContext } from '../../../engine/render/elementRenderer';
import type { ChangeHandler } from '../../../hooks/useInteraction';
import { updateElement } from '../../../store/editor/edits';
import { useAppDispatch } from '../../../store/hooks';

export interface PanelProps<Target extends LabelElement = LabelElement> {
  element: Target;
  /** What the canvas renders `element` with. */
  context: RenderContext;
}

export interface StylePanelProps extends PanelProps {
  onEditColor: (target: ColorTarget) => void;
}

export function useElementUpdate<Target extends LabelElement>(element: Target): ChangeHandler<Partial<Target>> {
  const dispatch = useAppDispatch();
  return (changes, interactionId) => dispatch(updateElement(element, changes, interactionId));
}
