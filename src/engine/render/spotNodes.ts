import type { LabelElement } from '../document/elementSchema';
import type { SpotLayer } from '../document/schema';
import type { Color, DisplayNode, Paint } from './displayList';
import { SPOT_TINTS } from './spotTints';

/** A spot layer has one ink, in which a background would merge with what lies on it. */
export function removeBackgrounds(element: LabelElement): LabelElement {
  switch (element.type) {
    case 'barcode':
    case 'qr':
      return { ...element, background: null };
    case 'table':
      return { ...element, headerColor: null };
    case 'shape': {
      if (!element.vector) return element;
      const paths = element.vector.paths.filter((path) => path.color?.toLowerCase() !== '#ffffff');
      return { ...element, vector: { ...element.vector, paths } };
    }
    case 'text':
    case 'image':
      return element;
  }
}

/** An image keeps its pixels, from which the PDF back end derives the plate. */
export function applySpotTint(nodes: readonly DisplayNode[], layer: SpotLayer): DisplayNode[] {
  const color: Color = { hex: SPOT_TINTS[layer.kind], cmyk: null };
  const paint: Paint = { kind: 'solid', color };
  return nodes.map((node) => {
    switch (node.kind) {
      case 'path':
        return { ...node, fill: node.fill && paint, stroke: node.stroke && { ...node.stroke, color } };
      case 'text':
        return { ...node, fill: paint, stroke: node.stroke && { ...node.stroke, color } };
      case 'bars':
      case 'matrix':
        return { ...node, color };
      case 'image':
        return node;
    }
  });
}
