import type { Rgb } from '../color/hexColor';
import type { SkiaApi } from '../export/raster/skiaApi';
import { clamp, expandBox, getBoxCenter, type Box, type Point } from '../geometry/box';
import { invertMatrix, multiplyMatrices, transformCorners, transformPoint, type Matrix } from '../geometry/matrix';
import { transformPath } from '../geometry/path';
import {
  clipEdge,
  flattenPath,
  getDistanceToEdge,
  getPolygonEdges,
  getWindingNumber,
  interpolateEdge,
  type Edge,
  type Polygon,
} from '../geometry/polygon';
import { getRunTransform } from '../text/runTransform';
import type { DisplayNode, PathNode, StrokeStyle, TextNode } from './displayList';
import { getSymbolBox } from './nodeBounds';
import { getRgb, sampleImage, samplePaint } from './sampleColors';

type ColorSampler = (point: Point, backdrop: Rgb) => Rgb;

/** What one fill, stroke or image paints inside an inspected area. */
export interface PaintedRegion {
  containsPoint(point: Point): boolean;
  getColor: ColorSampler;
  /** Points of the area along the region's edges. They catch details that a grid of samples would miss. */
  edgePoints: Point[];
}

/** Millimetres between an edge and the sample points on either side of it. */
const EDGE_POINT_DISTANCE = 0.005;

function getPointsBesideEdge(edge: Edge): Point[] {
  const { x, y } = interpolateEdge(edge, 0.5);
  const angle = Math.atan2(edge.end.y - edge.start.y, edge.end.x - edge.start.x);
  const normalX = -Math.sin(angle) * EDGE_POINT_DISTANCE;
  const normalY = Math.cos(angle) * EDGE_POINT_DISTANCE;
  return [
    { x: x + normalX, y: y + normalY },
    { x: x - normalX, y: y - normalY },
  ];
}

function findFillRegions(
  polygons: readonly Polygon[],
  area: Box,
  getColor: ColorSampler,
  fillRule: PathNode['fillRule'] = 'nonzero',
): PaintedRegion[] {
  // An edge wholly above or below the area adds nothing to the winding number of a point in it.
  const edges = polygons
    .flatMap(getPolygonEdges)
    .filter(({ start, end }) => Math.max(start.y, end.y) >= area.y && Math.min(start.y, end.y) <= area.y + area.h);
  const containsPoint = (point: Point): boolean => {
    const windingNumber = getWindingNumber(edges, point);
    return (fillRule === 'evenodd' ? windingNumber % 2 : windingNumber) !== 0;
  };
  const edgePoints = edges
    .flatMap((edge) => clipEdge(edge, area) ?? [])
    .flatMap(getPointsBesideEdge)
    .map((point) => clampPoint(point, area));
  if (edgePoints.length > 0) return [{ containsPoint, getColor, edgePoints }];
  // No edge crosses the area, so it is either wholly inside the fill or wholly outside.
  return containsPoint(getBoxCenter(area)) ? [{ containsPoint: () => true, getColor, edgePoints }] : [];
}

function clampPoint({ x, y }: Point, area: Box): Point {
  return { x: clamp(x, area.x, area.x + area.w), y: clamp(y, area.y, area.y + area.h) };
}

/** A dashed stroke counts as solid. */
function findStrokeRegions(polylines: readonly Polygon[], area: Box, { width, color }: StrokeStyle): PaintedRegion[] {
  const expandedArea = expandBox(area, width / 2);
  const edges = polylines
    .flatMap((polyline) => getPolygonEdges(polyline).slice(0, -1))
    .flatMap((edge) => clipEdge(edge, expandedArea) ?? []);
  if (edges.length === 0) return [];
  return [
    {
      containsPoint: (point) => edges.some((edge) => getDistanceToEdge(edge, point) <= width / 2),
      getColor: () => getRgb(color),
      edgePoints: edges.map((edge) => clampPoint(interpolateEdge(edge, 0.5), area)),
    },
  ];
}

/** Text counts as the boxes of its words' outlines, which costs far less per record than the outlines. */
function getWordQuads({ runs, stroke }: TextNode, transform: Matrix): Polygon[] {
  return runs.flatMap((run) => {
    const runTransform = multiplyMatrices(transform, getRunTransform(run));
    const outlineWidth = (stroke?.width ?? 0) / 2 / run.fontSize;
    const quads: Polygon[] = [];
    let offset = 0;
    for (const { bounds, advance } of run.sequences) {
      if (bounds)
        quads.push(transformCorners(runTransform, expandBox({ ...bounds, x: offset + bounds.x }, outlineWidth)));
      offset += advance;
    }
    return quads;
  });
}

/**
 * Returns what `node` paints inside `area`, from back to front. `transform` maps the node's coordinates to those of
 * `area`. Shadows are left out.
 */
export function findPaintedRegions(node: DisplayNode, transform: Matrix, area: Box, skia: SkiaApi): PaintedRegion[] {
  const inverse = invertMatrix(transform);
  const convertToNodePoint = (point: Point): Point => transformPoint(inverse, point);
  switch (node.kind) {
    case 'path': {
      const { fill, fillRule, stroke } = node;
      const polylines = flattenPath(transformPath(transform, node.path));
      return [
        ...(fill
          ? findFillRegions(polylines, area, (point) => samplePaint(fill, convertToNodePoint(point)), fillRule)
          : []),
        ...(stroke ? findStrokeRegions(polylines, area, stroke) : []),
      ];
    }
    case 'text':
      return findFillRegions(getWordQuads(node, transform), area, (point) =>
        node.stroke ? getRgb(node.stroke.color) : samplePaint(node.fill, convertToNodePoint(point)),
      );
    case 'image':
      if (node.isShadow) return [];
      return findFillRegions([transformCorners(transform, node.clip ?? node.box)], area, (point, backdrop) =>
        sampleImage(skia, node, convertToNodePoint(point), backdrop),
      );
    case 'bars':
    case 'matrix':
      return findFillRegions([transformCorners(transform, getSymbolBox(node))], area, () => getRgb(node.color));
  }
}
