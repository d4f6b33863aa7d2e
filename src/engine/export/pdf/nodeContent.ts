import { formatCoordinate } from '../../geometry/path';
import {
  MITER_LIMIT,
  type DisplayNode,
  type GlyphRun,
  type PathNode,
  type StrokeStyle,
  type TextNode,
} from '../../render/displayList';
import { formatBars, formatMatrixCode, type BarFiller } from './barcodeContent';
import type { ColorSpace } from './colorSpaces';
import type { ImageWriter } from './imageWriter';
import { formatOperands, formatPath, isolateState } from './operators';
import type { GradientFormatter } from './shadings';
import type { TextWriter } from './textWriter';

const LINE_CAPS: Record<StrokeStyle['cap'], number> = { butt: 0, round: 1 };
const LINE_JOINS: Record<StrokeStyle['join'], number> = { miter: 0, round: 1 };
const FILL_RULE_SUFFIXES: Record<PathNode['fillRule'], string> = { nonzero: '', evenodd: '*' };
const STROKE_TEXT_MODE = '1 Tr\n';
const CLIP_TEXT_MODE = '7 Tr\n';

export interface NodeContext {
  colorSpace: ColorSpace;
  /** Whether the node's item depends on the record. */
  isVariable: boolean;
  textWriter: TextWriter;
  imageWriter: ImageWriter;
  formatGradient: GradientFormatter;
  fillBars: BarFiller;
}

function formatStrokeStyle({ color, width, dashes, cap, join }: StrokeStyle, colorSpace: ColorSpace): string {
  const lineStyle = `${formatCoordinate(width)} w ${LINE_CAPS[cap]} J ${LINE_JOINS[join]} j ${MITER_LIMIT} M`;
  return `${colorSpace.formatStrokeColor(color)}${lineStyle} [${formatOperands(dashes)}] 0 d\n`;
}

function formatPathNode({ path, fillRule, fill, stroke }: PathNode, context: NodeContext): string {
  // An empty path sets no clip, so a gradient would cover the whole label.
  if (path.length === 0) return '';

  const { colorSpace, formatGradient } = context;
  const outline = formatPath(path);
  const ruleSuffix = FILL_RULE_SUFFIXES[fillRule];
  const strokeContent = stroke ? `${formatStrokeStyle(stroke, colorSpace)}${outline}S\n` : '';
  if (!fill) return strokeContent;
  if (fill.kind === 'solid')
    return `${colorSpace.formatFillColor(fill.color)}${outline}f${ruleSuffix}\n${strokeContent}`;
  return isolateState(`${outline}W${ruleSuffix} n\n${formatGradient(fill, colorSpace)}`) + strokeContent;
}

function hasGlyphOutline(run: GlyphRun): boolean {
  return run.sequences.some((sequence) => sequence.bounds !== null);
}

function formatTextNode({ runs, fill, stroke }: TextNode, context: NodeContext): string {
  const { colorSpace, textWriter, formatGradient } = context;
  const text = textWriter.formatRuns(runs);
  const strokeContent = stroke ? isolateState(formatStrokeStyle(stroke, colorSpace) + STROKE_TEXT_MODE + text) : '';
  if (fill.kind === 'solid') return strokeContent + colorSpace.formatFillColor(fill.color) + text;
  // Text without an outline sets no clip either.
  if (!runs.some(hasGlyphOutline)) return '';
  return strokeContent + isolateState(CLIP_TEXT_MODE + text + formatGradient(fill, colorSpace));
}

export function formatNode(node: DisplayNode, context: NodeContext): string {
  switch (node.kind) {
    case 'path':
      return formatPathNode(node, context);
    case 'text':
      return formatTextNode(node, context);
    case 'image':
      return context.imageWriter.formatImage(node, context.colorSpace, context.isVariable);
    case 'bars':
      return context.colorSpace.formatFillColor(node.color) + formatBars(node, context.fillBars);
    case 'matrix':
      return context.colorSpace.formatFillColor(node.color) + formatMatrixCode(node);
  }
}
