import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';
import { createBarcodePath } from '../../barcode/barcodePath';
import { transformPoint, type Matrix } from '../../geometry/matrix';
import type { BarcodeNode, DisplayNode, ImageNode, PathNode, TextNode } from '../../render/displayList';
import { withDisposal } from './disposal';
import { drawImage } from './images';
import type { SkiaApi } from './skiaApi';
import { CLIP_OP_INTERSECT, FILL_TYPE_EVEN_ODD, FILL_TYPE_NONZERO } from './skiaEnums';
import { convertToSkiaMatrix, copyCachedPath, createSkiaPath, createSkiaTextPath } from './skiaGeometry';
import { createFillPaint, createStrokePaint } from './skiaPaints';

const PIXEL_GRID_TOLERANCE = 0.001;

export interface DrawContext {
  skia: SkiaApi;
  canvas: SkCanvas;
  antiAlias: boolean;
}

/** Draws `path`, then disposes `paint`. */
function paintPath({ canvas, antiAlias }: DrawContext, path: SkPath, paint: SkPaint): void {
  withDisposal(paint, () => {
    paint.setAntiAlias(antiAlias);
    canvas.drawPath(path, paint);
  });
}

function drawPathNode(context: DrawContext, { path, fillRule, fill, stroke }: PathNode): void {
  const { skia } = context;
  const fillType = fillRule === 'evenodd' ? FILL_TYPE_EVEN_ODD : FILL_TYPE_NONZERO;
  withDisposal(copyCachedPath(skia, path, fillType), (skiaPath) => {
    if (fill) paintPath(context, skiaPath, createFillPaint(skia, fill));
    if (stroke) paintPath(context, skiaPath, createStrokePaint(skia, stroke));
  });
}

function drawTextNode(context: DrawContext, { runs, fill, stroke }: TextNode): void {
  const { skia } = context;
  withDisposal(createSkiaTextPath(skia, runs), (skiaPath) => {
    if (stroke) paintPath(context, skiaPath, createStrokePaint(skia, stroke));
    paintPath(context, skiaPath, createFillPaint(skia, fill));
  });
}

function isOnPixelGrid({ x, y, moduleWidth }: BarcodeNode, transform: Matrix): boolean {
  const start = transformPoint(transform, { x, y });
  const end = transformPoint(transform, { x: x + moduleWidth, y });
  return [start.x, start.y, end.x, end.y].every((value) => Math.abs(value - Math.round(value)) < PIXEL_GRID_TOLERANCE);
}

function drawBarcodeNode(context: DrawContext, node: BarcodeNode, transform: Matrix): void {
  const { skia } = context;
  // On the grid, antialiasing would only turn single-precision rounding errors into grey pixels.
  const antiAlias = context.antiAlias && !isOnPixelGrid(node, transform);
  withDisposal(createSkiaPath(skia, createBarcodePath(node), FILL_TYPE_NONZERO), (skiaPath) =>
    paintPath({ ...context, antiAlias }, skiaPath, createFillPaint(skia, { kind: 'solid', color: node.color })),
  );
}

function drawImageNode({ skia, canvas, antiAlias }: DrawContext, { image, box, clip }: ImageNode): void {
  canvas.save();
  if (clip) canvas.clipRect({ x: clip.x, y: clip.y, width: clip.w, height: clip.h }, CLIP_OP_INTERSECT, antiAlias);
  withDisposal(skia.Paint(), (paint) => {
    paint.setAntiAlias(antiAlias);
    drawImage(skia, canvas, image, box, paint);
  });
  canvas.restore();
}

function drawNode(context: DrawContext, node: DisplayNode, transform: Matrix): void {
  switch (node.kind) {
    case 'path':
      return drawPathNode(context, node);
    case 'text':
      return drawTextNode(context, node);
    case 'image':
      return drawImageNode(context, node);
    case 'bars':
    case 'matrix':
      return drawBarcodeNode(context, node, transform);
  }
}

/** `transform` maps node coordinates to pixels. */
export function drawNodes(context: DrawContext, nodes: readonly DisplayNode[], transform: Matrix): void {
  const { canvas } = context;
  canvas.save();
  canvas.concat(convertToSkiaMatrix(transform));
  for (const node of nodes) drawNode(context, node, transform);
  canvas.restore();
}
