import type { Feature } from '../features';
import { addElement, reorderElement, sortElements } from './elementEdits';
import { ART_LAYER, type LabelElement } from './elementSchema';
import type { LabelDocument } from './schema';

/** The offset of a copy, as a fraction of the die's shorter side. */
const COPY_OFFSET_RATIO = 0.05;

/** Returns the feature that creating an element like this one needs. */
export function getElementFeature(element: LabelElement): Feature {
  if (element.type === 'table') return 'tables';
  if (element.rules.length > 0) return 'rules';
  return element.layer === ART_LAYER ? 'singleLabel' : 'spotLayers';
}

/** Adds an unlocked copy directly in front of `element`, offset so that both show. */
export function duplicateElement(document: LabelDocument, element: LabelElement, copyId: string): LabelDocument {
  const offset = Math.min(document.die.w, document.die.h) * COPY_OFFSET_RATIO;
  const copy = { ...element, id: copyId, x: element.x + offset, y: element.y + offset, locked: false };
  const index = sortElements(document.elements).findIndex(({ id }) => id === element.id);
  return reorderElement(addElement(document, copy), copyId, index + 1);
}
