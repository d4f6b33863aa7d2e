import type { ImageElement } from '../document/elementSchema';
import { getBoxCorners, getFitScale, type Box } from '../geometry/box';
import { createPolylinePath, createRectanglePath } from '../geometry/path';
import { MILLIMETERS_PER_INCH } from '../geometry/units';
import type { DisplayNode, PathNode } from './displayList';
import type { ElementDrawing, RenderContext } from './elementRenderer';
import { createSolidPaint, createStrokeStyle } from './paints';

export const MIN_IMAGE_DPI = 150;
const PLACEHOLDER_FILL = createSolidPaint('#eeeeee');
const PLACEHOLDER_STROKE = createStrokeStyle({ color: '#a8a8a8', cmyk: null, width: 0.2, dash: 'solid' }, 'round');

/** A grey box with both diagonals. */
function createPlaceholder(box: Box): PathNode {
  const [topLeft, topRight, bottomRight, bottomLeft] = getBoxCorners(box);
  const path = [
    ...createRectanglePath(box),
    ...createPolylinePath([topLeft, bottomRight]),
    ...createPolylinePath([topRight, bottomLeft]),
  ];
  return { kind: 'path', path, fillRule: 'nonzero', fill: PLACEHOLDER_FILL, stroke: PLACEHOLDER_STROKE };
}

export function renderImage(element: ImageElement, { resources }: RenderContext): ElementDrawing {
  const { id: elementId, w, h, fit } = element;
  const elementBox = { x: 0, y: 0, w, h };
  const image = resources.images.get(element.assetPath);
  if (!image) return { nodes: [createPlaceholder(elementBox)], diagnostics: [{ elementId, code: 'imageMissing' }] };
  if (w === 0 || h === 0) return { nodes: [], diagnostics: [] };

  const pixelPitch =
    fit === 'contain'
      ? getFitScale({ w: image.width, h: image.height }, element)
      : Math.max(w / image.width, h / image.height);
  const size = { w: image.width * pixelPitch, h: image.height * pixelPitch };
  const box = { x: (w - size.w) / 2, y: (h - size.h) / 2, ...size };
  const clip = fit === 'cover' ? elementBox : null;

  const nodes: DisplayNode[] = [{ kind: 'image', image, box, clip, isShadow: false }];
  const stroke = createStrokeStyle(element.stroke);
  if (stroke)
    nodes.push({ kind: 'path', path: createRectanglePath(clip ?? box), fillRule: 'nonzero', fill: null, stroke });

  const dpi = Math.round(MILLIMETERS_PER_INCH / pixelPitch);
  return { nodes, diagnostics: dpi < MIN_IMAGE_DPI ? [{ elementId, code: 'lowResolution', dpi }] : [] };
}
