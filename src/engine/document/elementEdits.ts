import type { LabelElement } from './elementSchema';
import type { LabelDocument } from './schema';

// An edit keeps the identity of every element that it does not change, because the renderer caches by identity.

/** Returns the elements from back to front. */
export function sortElements(elements: readonly LabelElement[]): LabelElement[] {
  return [...elements].sort((first, second) => first.z - second.z);
}

/** Adds `element` in front of the others. */
export function addElement(document: LabelDocument, element: LabelElement): LabelDocument {
  const z = Math.max(-1, ...document.elements.map((other) => other.z)) + 1;
  return { ...document, elements: [...document.elements, { ...element, z }] };
}

export function removeElement(document: LabelDocument, elementId: string): LabelDocument {
  return { ...document, elements: document.elements.filter((element) => element.id !== elementId) };
}

/** Applies `changes` to the document's current version of `target`. Returns `document` itself when nothing differs. */
export function changeElement<Target extends LabelElement>(
  document: LabelDocument,
  target: Target,
  changes: Partial<Target>,
): LabelDocument {
  const current: Record<string, unknown> | undefined = document.elements.find((element) => element.id === target.id);
  if (!current || Object.entries(changes).every(([field, value]) => current[field] === value)) return document;
  return {
    ...document,
    elements: document.elements.map((element) => (element.id === target.id ? { ...element, ...changes } : element)),
  };
}

/** Moves an element to `targetIndex` of the back-to-front order. Returns `document` itself when it cannot move. */
export function reorderElement(document: LabelDocument, elementId: string, targetIndex: number): LabelDocument {
  const elements = sortElements(document.elements);
  const sourceIndex = elements.findIndex((element) => element.id === elementId);
  if (sourceIndex < 0 || sourceIndex === targetIndex || !(targetIndex in elements)) return document;

  elements.splice(targetIndex, 0, ...elements.splice(sourceIndex, 1));
  return { ...document, elements: elements.map((element, z) => (element.z === z ? element : { ...element, z })) };
}
