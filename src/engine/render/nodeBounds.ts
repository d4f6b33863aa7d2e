import { getPathBounds, uniteBoxes } from '../geometry/bounds';
import { expandBox, type Box } from '../geometry/box';
import { transformBounds } from '../geometry/matrix';
import { measureGlyphs } from '../text/measureGlyphs';
import { getRunTransform } from '../text/runTransform';
import { MITER_LIMIT, type BarcodeNode, type DisplayNode, type GlyphRun, type StrokeStyle } from './displayList';

// These functions return null when nothing is painted.

function getRunBounds(run: GlyphRun): Box | null {
  const { bounds } = measureGlyphs(run.sequences);
  if (!bounds) return null;
  if (run.rotation !== 0) return transformBounds(getRunTransform(run), bounds);
  const { x, y, fontSize } = run;
  return { x: x + bounds.x * fontSize, y: y + bounds.y * fontSize, w: bounds.w * fontSize, h: bounds.h * fontSize };
}

/** Returns the box of the glyph outlines. */
export function getTextBounds(runs: readonly GlyphRun[]): Box | null {
  let bounds: Box | null = null;
  for (const run of runs) {
    const runBounds = getRunBounds(run);
    if (runBounds) bounds = uniteBoxes(bounds, runBounds);
  }
  return bounds;
}

/** Returns the box of the bars or modules, without the quiet zones and the extension of the guard bars. */
export function getSymbolBox(node: BarcodeNode): Box {
  const { x, y, moduleWidth } = node;
  if (node.kind === 'matrix') return { x, y, w: node.columnCount * moduleWidth, h: node.rowCount * moduleWidth };
  let moduleCount = 0;
  for (const width of node.widths) moduleCount += width;
  return { x, y, w: moduleCount * moduleWidth, h: node.height };
}

function addStroke(bounds: Box | null, stroke: StrokeStyle | null): Box | null {
  if (!bounds || !stroke) return bounds;
  return expandBox(bounds, (stroke.width / 2) * (stroke.join === 'miter' ? MITER_LIMIT : 1));
}

function getSingleNodeBounds(node: DisplayNode): Box | null {
  switch (node.kind) {
    case 'path':
      return addStroke(getPathBounds(node.path), node.stroke);
    case 'text':
      return addStroke(getTextBounds(node.runs), node.stroke);
    case 'image':
      return node.clip ?? node.box;
    case 'bars':
      return { ...getSymbolBox(node), h: Math.max(node.height, node.guardHeight) };
    case 'matrix':
      return getSymbolBox(node);
  }
}

/** Returns a box that contains everything that `nodes` paint. */
export function getNodeBounds(nodes: readonly DisplayNode[]): Box | null {
  let bounds: Box | null = null;
  for (const node of nodes) {
    const nodeBounds = getSingleNodeBounds(node);
    if (nodeBounds) bounds = uniteBoxes(bounds, nodeBounds);
  }
  return bounds;
}
