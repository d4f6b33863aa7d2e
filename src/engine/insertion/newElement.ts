import { elementSchema, type ElementInput, type LabelElement } from '../document/elementSchema';
import type { LabelDocument } from '../document/schema';
import type { DisplayList } from '../render/displayList';
import type { RenderResources } from '../render/resources';

/** The rendered label to which an element is added. */
export interface InsertionTarget {
  document: LabelDocument;
  displayList: DisplayList;
  resources: RenderResources;
}

type WithoutIdentity<Input> = Input extends unknown ? Omit<Input, 'id' | 'z'> : never;

/** An element that is sized and positioned for its label, but is not part of it yet. */
export type NewElement = WithoutIdentity<ElementInput>;

/** Fills in the defaults. `addElement` sets `z`. */
export function completeElement(newElement: NewElement, id: string): LabelElement {
  return elementSchema.parse({ ...newElement, id, z: 0 });
}
