import type { ElementInput, ElementType, SymbologyId, TableElement } from '../../engine/document/elementSchema';
import type { Die, SpotLayer } from '../../engine/document/schema';
import { getBoundingBox, type Box } from '../../engine/geometry/box';
import { roundCoordinate } from '../../engine/geometry/path';
import { MILLIMETERS_PER_POINT } from '../../engine/geometry/units';
import type { SymbolId } from '../symbols/symbolIds';
import { getSymbolVector } from '../symbols/symbolVectors';
import { resolveFill, type FillStyle } from './fills';
import { flattenPathData } from './pathOutline';
import { positionPath } from './pathTransforms';
import type { BoxTuple, LayerName, PointTuple, TemplateElement } from './template';

type CommonField = 'id' | 'z' | 'name' | 'type' | 'fill' | 'layer' | keyof Box;

/** The schema's fields of an element type, without those that the builder takes as parameters. */
type Style<Type extends ElementType, ParameterField extends string> = Omit<
  Extract<ElementInput, { type: Type }>,
  CommonField | ParameterField
> & { fill?: FillStyle; layer?: SpotLayer['kind'] };

type TextStyle = Style<'text', 'content' | 'arcRadius'>;
type ShapeStyle = Style<'shape', never>;
type LineStyle = ShapeStyle & { stroke: NonNullable<ShapeStyle['stroke']> };

/** A colour and the SVG path data that it fills, in label millimetres. Each string is one path with the nonzero rule. */
export type DecorationPart = readonly [color: string, ...pathData: string[]];

interface Arc {
  center: PointTuple;
  /** To the middle of the capital letters. Positive runs above `center`, negative below it. */
  radius: number;
  /** The width that the text may span before it shrinks. */
  chord: number;
}

function createBox(box: BoxTuple): Box {
  const [x, y, w, h] = box.map(roundCoordinate);
  return { x, y, w, h };
}

/** Returns a box whose omitted edges lie on the bleed line: `{ bottom: 8 }` is a header band 8 mm deep. */
export function getBleedBox(die: Die, edges: Partial<Record<'left' | 'top' | 'right' | 'bottom', number>>): BoxTuple {
  const { left = -die.bleed, top = -die.bleed, right = die.w + die.bleed, bottom = die.h + die.bleed } = edges;
  return [left, top, right - left, bottom - top];
}

/** The text is centred vertically in `box` and shrinks to fit it. */
export function createText(content: string, box: BoxTuple, style: TextStyle): TemplateElement {
  return { type: 'text', content, ...createBox(box), verticalAlign: 'middle', ...style, fill: resolveFill(style.fill) };
}

export function createArcText(content: string, { center, radius, chord }: Arc, style: TextStyle): TemplateElement {
  const height = 1.5 * style.size * MILLIMETERS_PER_POINT;
  const box = createBox([center[0] - chord / 2, center[1] - radius - height / 2, chord, height]);
  return { type: 'text', content, ...box, arcRadius: radius, align: 'center', ...style, fill: resolveFill(style.fill) };
}

/**
 * A rectangle unless `style.shape` is set, and unfilled without `style.fill`. It is locked and exempt from the
 * safe area, so that taps reach the text; pass `locked: false` for one that the user is likely to move.
 */
export function createShape(name: LayerName, box: BoxTuple, style: ShapeStyle): TemplateElement {
  const { locked = true, fill } = style;
  const defaults = { locked, ignoreSafeArea: locked, filled: fill !== undefined };
  return { type: 'shape', name, ...createBox(box), ...defaults, ...style, fill: resolveFill(fill) };
}

export function createBackground(die: Die, fill: FillStyle): TemplateElement {
  return createShape('background', getBleedBox(die, {}), { fill });
}

export function createCircle(name: LayerName, [x, y]: PointTuple, radius: number, style: ShapeStyle): TemplateElement {
  return createShape(name, [x - radius, y - radius, 2 * radius, 2 * radius], { shape: 'ellipse', ...style });
}

export function createLine(name: LayerName, start: PointTuple, end: PointTuple, style: LineStyle): TemplateElement {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const length = Math.hypot(deltaX, deltaY);
  const { width } = style.stroke;
  const box: BoxTuple = [start[0] + (deltaX - length) / 2, start[1] + (deltaY - width) / 2, length, width];
  return createShape(name, box, { shape: 'line', rotation: (Math.atan2(deltaY, deltaX) * 180) / Math.PI, ...style });
}

/** An unlocked symbol from the picker. */
export function createSymbol(
  name: LayerName,
  symbolId: SymbolId,
  [x, y, size]: readonly [x: number, y: number, size: number],
  style: ShapeStyle = {},
): TemplateElement {
  const vector = getSymbolVector(symbolId);
  const fill = resolveFill(style.fill);
  return createShape(name, [x, y, size, size], { shape: 'path', vector, locked: false, ...style, fill });
}

function createVectorShape(
  name: LayerName,
  labelPaths: readonly { data: string; color: string | null }[],
  style: ShapeStyle,
): TemplateElement {
  const { x, y, w, h } = getBoundingBox(labelPaths.flatMap(({ data }) => flattenPathData(data).flat()));
  const paths = labelPaths.map(({ data, color }) => ({ data: positionPath(data, [-x, -y]), color }));
  const vector = { width: roundCoordinate(w), height: roundCoordinate(h), paths };
  return createShape(name, [x, y, w, h], { shape: 'path', vector, ...style });
}

/** Merges path data in label millimetres into one locked element with one fill, which may be a gradient. */
export function createPathShape(name: LayerName, pathData: readonly string[], style: ShapeStyle): TemplateElement {
  const paths = pathData.map((data) => ({ data, color: null }));
  return createVectorShape(name, paths, style);
}

/** Merges `parts`, from back to front, into one locked element. Its editable fill is the colour of the first part. */
export function createDecoration(
  name: LayerName,
  parts: readonly DecorationPart[],
  style: ShapeStyle = {},
): TemplateElement {
  const [[fill]] = parts;
  const paths = parts.flatMap(([color, ...pathData]) =>
    pathData.map((data) => ({ data, color: color === fill ? null : color })),
  );
  return createVectorShape(name, paths, { fill, ...style });
}

/** `box` includes the quiet zones and the human-readable text. */
export function createBarcode(
  symbology: SymbologyId,
  payload: string,
  box: BoxTuple,
  style: Style<'barcode', 'symbology' | 'payload'> = {},
): TemplateElement {
  const fill = resolveFill(style.fill);
  return { type: 'barcode', name: 'barcode', symbology, payload, ...createBox(box), ...style, fill };
}

/** `size` includes the quiet zones. */
export function createQrCode(
  payload: string,
  [x, y, size]: readonly [x: number, y: number, size: number],
  style: Style<'qr', 'payload'> = {},
): TemplateElement {
  const fill = resolveFill(style.fill);
  return { type: 'qr', name: 'qrCode', payload, ...createBox([x, y, size, size]), ...style, fill };
}

/** The table is as wide as the sum of `style.columns`. */
export function createTable(
  rows: TableElement['rows'],
  [x, y, h]: readonly [x: number, y: number, h: number],
  style: Style<'table', 'rows'>,
): TemplateElement {
  const w = style.columns.reduce((sum, column) => sum + column.width, 0);
  return { type: 'table', name: 'table', rows, ...createBox([x, y, w, h]), ...style, fill: resolveFill(style.fill) };
}
