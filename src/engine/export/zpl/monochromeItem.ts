import { parseHexColor } from '../../color/hexColor';
import { getPathBounds } from '../../geometry/bounds';
import {
  BLACK,
  isBarcodeNode,
  type Color,
  type DisplayItem,
  type DisplayNode,
  type Paint,
  type PathNode,
  type StrokeStyle,
} from '../../render/displayList';
import { isBelowLumaThreshold } from '../../render/luminance';

const WHITE: Color = { hex: '#ffffff', cmyk: null };

export function isPrintedBlack(color: Color): boolean {
  return isBelowLumaThreshold(parseHexColor(color.hex));
}

function convertColor(color: Color): Color {
  return isPrintedBlack(color) ? BLACK : WHITE;
}

function convertPaint(paint: Paint): Paint {
  return paint.kind === 'solid' ? { kind: 'solid', color: convertColor(paint.color) } : paint;
}

/** A line thinner than a dot could fall between two rows of dots and vanish. */
function convertStroke(stroke: StrokeStyle | null, dotPitch: number): StrokeStyle | null {
  return stroke && { ...stroke, color: convertColor(stroke.color), width: Math.max(stroke.width, dotPitch) };
}

/** Returns the stroke that widens a filled shape, such as a rule drawn as a rectangle, to one dot; null when it is wider. */
function createWideningStroke({ path, fill }: PathNode, dotPitch: number): StrokeStyle | null {
  const bounds = getPathBounds(path);
  const thickness = bounds ? Math.min(bounds.w, bounds.h) : 0;
  if (fill?.kind !== 'solid' || thickness === 0 || thickness >= dotPitch) return null;
  return { color: convertColor(fill.color), width: dotPitch - thickness, dashes: [], cap: 'butt', join: 'round' };
}

function convertNode(node: DisplayNode, dotPitch: number): DisplayNode {
  switch (node.kind) {
    case 'path':
      return {
        ...node,
        fill: node.fill && convertPaint(node.fill),
        stroke: convertStroke(node.stroke, dotPitch) ?? createWideningStroke(node, dotPitch),
      };
    case 'text':
      return { ...node, fill: convertPaint(node.fill), stroke: convertStroke(node.stroke, dotPitch) };
    case 'bars':
    case 'matrix':
      return { ...node, color: convertColor(node.color) };
    case 'image':
      return node;
  }
}

/** Thresholds every solid colour to black or white, so that dithering affects only images and gradients. */
export function convertToMonochrome(item: DisplayItem, dotPitch: number): DisplayItem {
  return { ...item, nodes: item.nodes.map((node) => convertNode(node, dotPitch)) };
}

/** Returns whether the item never turns a dot beneath it white. */
export function doesPaintOnlyBlack(item: DisplayItem): boolean {
  return item.nodes.every((node) => {
    if (node.kind === 'image') return false;
    if (isBarcodeNode(node)) return isPrintedBlack(node.color);
    const isFillBlack = !node.fill || (node.fill.kind === 'solid' && isPrintedBlack(node.fill.color));
    return isFillBlack && (!node.stroke || isPrintedBlack(node.stroke.color));
  });
}
