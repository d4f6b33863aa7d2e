import { addElement, reorderElement, sortElements } from './elementEdits';
import { ART_LAYER, type LabelElement } from './elementSchema';
import type { LabelDocument, SpotLayer } from './schema';
import { findUnusedInkName } from './spotLayerNames';

export function countLayerElements({ elements }: LabelDocument, layerId: string): number {
  return elements.filter((element) => element.layer === layerId).length;
}

/** Appends a number to the name when another layer has it. */
export function addSpotLayer(document: LabelDocument, layer: SpotLayer): LabelDocument {
  const usedNames = document.spotLayers.map(({ name }) => name);
  return {
    ...document,
    spotLayers: [...document.spotLayers, { ...layer, name: findUnusedInkName(layer.name, usedNames) }],
  };
}

export function renameSpotLayer(document: LabelDocument, layerId: string, name: string): LabelDocument {
  if (!document.spotLayers.some((layer) => layer.id === layerId && layer.name !== name)) return document;
  return {
    ...document,
    spotLayers: document.spotLayers.map((layer) => (layer.id === layerId ? { ...layer, name } : layer)),
  };
}

/** Moves the layer's elements to the artwork. */
export function removeSpotLayer(document: LabelDocument, layerId: string): LabelDocument {
  return {
    ...document,
    spotLayers: document.spotLayers.filter((layer) => layer.id !== layerId),
    elements: document.elements.map((element) =>
      element.layer === layerId ? { ...element, layer: ART_LAYER } : element,
    ),
  };
}

export function removeSpotLayerWithElements(document: LabelDocument, layerId: string): LabelDocument {
  const elements = document.elements.filter((element) => element.layer !== layerId);
  return removeSpotLayer({ ...document, elements }, layerId);
}

/** Adds a copy in register with `element`. White ink prints first, so a copy on it goes behind; any other, in front. */
export function copyElementToLayer(
  document: LabelDocument,
  element: LabelElement,
  copyFields: Pick<LabelElement, 'id' | 'layer'>,
): LabelDocument {
  const isWhiteInk = document.spotLayers.some(({ id, kind }) => id === copyFields.layer && kind === 'white');
  const index = sortElements(document.elements).findIndex(({ id }) => id === element.id);
  return reorderElement(
    addElement(document, { ...element, ...copyFields }),
    copyFields.id,
    isWhiteInk ? index : index + 1,
  );
}
