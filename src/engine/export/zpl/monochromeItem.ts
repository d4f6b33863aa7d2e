import { parseHexColor } from '../../color/hexColor';
import type { Color, DisplayItem, DisplayNode, Paint, StrokeStyle } from '../../render/displayList';
import { getLuma } from './monoBitmap';

const BLACK: Color = { hex: '#000000', cmyk: null };
const WHITE: Color = { hex: '#ffffff', cmyk: null };
const THRESHOLD_LUMA = 128;

export function isPrintedBlack(color: Color): boolean {
  return getLuma(...parseHexColor(color.hex)) < THRESHOLD_LUMA;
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

function convertNode(node: DisplayNode, dotPitch: number): DisplayNode {
  switch (node.kind) {
    case 'path':
      return { ...node, fill: node.fill && convertPaint(node.fill), stroke: convertStroke(node.stroke, dotPitch) };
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
    if (node.kind === 'bars' || node.kind === 'matrix') return isPrintedBlack(node.color);
    const isFillBlack = !node.fill || (node.fill.kind === 'solid' && isPrintedBlack(node.fill.color));
    return isFillBlack && (!node.stroke || isPrintedBlack(node.stroke.color));
  });
}
