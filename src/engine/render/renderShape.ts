import { memoizeByIdentity } from '../boundedCache';
import type { ShapeElement, Stroke, Vector } from '../document/elementSchema';
import { getBoundingBox, type Size } from '../geometry/box';
import { createScale } from '../geometry/matrix';
import {
  createEllipsePath,
  createPolygonPath,
  createPolylinePath,
  createRectanglePath,
  parsePathData,
  transformPath,
  type Path,
} from '../geometry/path';
import type { Paint, PathNode } from './displayList';
import type { ElementDrawing } from './elementRenderer';
import { createPaint, createSolidPaint, createStrokeStyle } from './paints';

/** Millimetres. A line without a stroke is drawn at this width in its fill colour, so that it stays visible. */
const DEFAULT_LINE_WIDTH = 0.3;

const parseVectorPath = memoizeByIdentity(({ data }: Vector['paths'][number]) => parsePathData(data));

/** Spaces one corner per radius evenly around a circle, clockwise from the top, and stretches the result to `size`. */
function createRadialPath(radii: readonly number[], size: Size): Path {
  const corners = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  });
  const bounds = getBoundingBox(corners);
  return createPolygonPath(
    corners.map(({ x, y }) => ({ x: ((x - bounds.x) / bounds.w) * size.w, y: ((y - bounds.y) / bounds.h) * size.h })),
  );
}

function createFill({ filled, fill, w, h }: ShapeElement): Paint | null {
  return filled ? createPaint(fill, { x: 0, y: 0, w, h }) : null;
}

function createShapeNode(element: ShapeElement, path: Path): PathNode {
  return {
    kind: 'path',
    path,
    fillRule: 'nonzero',
    fill: createFill(element),
    stroke: createStrokeStyle(element.stroke),
  };
}

function createLineNode({ w, h, fill, stroke }: ShapeElement): PathNode {
  const { color, cmyk } = fill.stops[0];
  const defaultStroke: Stroke = { color, cmyk, width: DEFAULT_LINE_WIDTH, dash: 'solid' };
  const path = createPolylinePath([
    { x: 0, y: h / 2 },
    { x: w, y: h / 2 },
  ]);
  return { kind: 'path', path, fillRule: 'nonzero', fill: null, stroke: createStrokeStyle(stroke ?? defaultStroke) };
}

function createVectorNodes(element: ShapeElement, vector: Vector): PathNode[] {
  const scale = createScale(element.w / vector.width, element.h / vector.height);
  const elementFill = createFill(element);
  const stroke = createStrokeStyle(element.stroke, 'round');
  return vector.paths.map((vectorPath) => ({
    kind: 'path',
    path: transformPath(scale, parseVectorPath(vectorPath)),
    fillRule: vectorPath.fillRule,
    fill: vectorPath.color === null ? elementFill : createSolidPaint(vectorPath.color),
    stroke,
  }));
}

function createNodes(element: ShapeElement): PathNode[] {
  const { w, h, pointCount, innerRatio } = element;
  const box = { x: 0, y: 0, w, h };
  switch (element.shape) {
    case 'rect':
      return [createShapeNode(element, createRectanglePath(box, element.cornerRadius))];
    case 'ellipse':
      return [createShapeNode(element, createEllipsePath(box))];
    case 'polygon':
      return [createShapeNode(element, createRadialPath(new Array<number>(pointCount).fill(1), box))];
    case 'star': {
      const radii = Array.from({ length: 2 * pointCount }, (_, index) => (index % 2 === 0 ? 1 : innerRatio));
      return [createShapeNode(element, createRadialPath(radii, box))];
    }
    case 'line':
      return [createLineNode(element)];
    case 'path':
      return element.vector ? createVectorNodes(element, element.vector) : [];
  }
}

export function renderShape(element: ShapeElement): ElementDrawing {
  const nodes = createNodes(element).filter((node) => node.path.length > 0 && (node.fill || node.stroke));
  return { nodes, diagnostics: [] };
}
