import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';
import { createBarcodePath } from '../../barcode/barcodePath';
import type { Matrix } from '../../geometry/matrix';
import type { BarcodeNode, DisplayNode, ImageNode, PathNode, TextNode } from '../../render/displayList';
import { withDisposal } from './disposal';
import { drawImage } from './images';
import type { SkiaApi } from './skiaApi';
import { CLIP_OP_INTERSECT, FILL_TYPE_EVEN_ODD, FILL_TYPE_NONZERO } from './skiaEnums';
import { convertToSkiaMatrix, createSkiaPath, createSkiaTextPath } from './skiaGeometry';
import { createFillPaint, createStrokePaint } from './skiaPaints';

/** Draws `path`, then disposes `paint`. */
function paintPath(canvas: SkCanvas, path: SkPath, paint: SkPaint): void {
  withDisposal(paint, () => canvas.drawPath(path, paint));
}

function drawPathNode(skia: SkiaApi, canvas: SkCanvas, { path, fillRule, fill, stroke }: PathNode): void {
  const fillType = fillRule === 'evenodd' ? FILL_TYPE_EVEN_ODD : FILL_TYPE_NONZERO;
  withDisposal(createSkiaPath(skia, path, fillType), (skiaPath) => {
    if (fill) paintPath(canvas, skiaPath, createFillPaint(skia, fill));
    if (stroke) paintPath(canvas, skiaPath, createStrokePaint(skia, stroke));
  });
}

function drawTextNode(skia: SkiaApi, canvas: SkCanvas, { runs, fill, stroke }: TextNode): void {
  withDisposal(createSkiaTextPath(skia, runs), (skiaPath) => {
    if (stroke) paintPath(canvas, skiaPath, createStrokePaint(skia, stroke));
    paintPath(canvas, skiaPath, createFillPaint(skia, fill));
  });
}

/** One path for the whole symbol: separately antialiased modules would leave seams between them. */
function drawBarcodeNode(skia: SkiaApi, canvas: SkCanvas, node: BarcodeNode): void {
  withDisposal(createSkiaPath(skia, createBarcodePath(node), FILL_TYPE_NONZERO), (skiaPath) =>
    paintPath(canvas, skiaPath, createFillPaint(skia, { kind: 'solid', color: node.color })),
  );
}

function drawImageNode(skia: SkiaApi, canvas: SkCanvas, { image, box, clip }: ImageNode): void {
  canvas.save();
  if (clip) canvas.clipRect({ x: clip.x, y: clip.y, width: clip.w, height: clip.h }, CLIP_OP_INTERSECT, true);
  drawImage(skia, canvas, image, box);
  canvas.restore();
}

function drawNode(skia: SkiaApi, canvas: SkCanvas, node: DisplayNode): void {
  switch (node.kind) {
    case 'path':
      return drawPathNode(skia, canvas, node);
    case 'text':
      return drawTextNode(skia, canvas, node);
    case 'image':
      return drawImageNode(skia, canvas, node);
    case 'bars':
    case 'matrix':
      return drawBarcodeNode(skia, canvas, node);
  }
}

/** `transform` maps node coordinates to the canvas's current coordinates. */
export function drawNodes(skia: SkiaApi, canvas: SkCanvas, nodes: readonly DisplayNode[], transform: Matrix): void {
  canvas.save();
  canvas.concat(convertToSkiaMatrix(transform));
  for (const node of nodes) drawNode(skia, canvas, node);
  canvas.restore();
}
