import type { Cmyk, SymbologyId } from '../document/elementSchema';
import type { Die, SpotLayer } from '../document/schema';
import type { Box, Point } from '../geometry/box';
import type { Matrix } from '../geometry/matrix';
import type { Path } from '../geometry/path';
import type { Polygon } from '../geometry/polygon';
import type { FontFace } from '../text/fontFace';

// Lengths are in millimetres and y points down. Every value is immutable, so back ends may cache by identity.

export interface Color {
  /** `#rrggbb`. */
  hex: string;
  /** The user's own ink values, which replace the conversion of `hex` in CMYK output. */
  cmyk: Cmyk | null;
}

export const BLACK: Color = { hex: '#000000', cmyk: null };

export interface GradientStop {
  color: Color;
  offset: number;
}

/** Gradient stops ascend from offset 0 to offset 1, and the end colours extend beyond them. */
export type Paint =
  | { kind: 'solid'; color: Color }
  | { kind: 'linear'; start: Point; end: Point; stops: readonly GradientStop[] }
  | { kind: 'radial'; center: Point; radius: number; stops: readonly GradientStop[] };

export const MITER_LIMIT = 4;

export interface StrokeStyle {
  color: Color;
  width: number;
  /** Alternating dash and gap lengths; empty for a solid line. */
  dashes: readonly number[];
  cap: 'butt' | 'round';
  join: 'miter' | 'round';
}

/** Filled first, then stroked. */
export interface PathNode {
  kind: 'path';
  path: Path;
  fillRule: 'nonzero' | 'evenodd';
  fill: Paint | null;
  stroke: StrokeStyle | null;
}

export interface ShapedGlyph {
  id: number;
  /** The characters that the glyph represents, for text extraction. */
  text: string;
  /** Distance to the next glyph in ems, with kerning and letter spacing. */
  advance: number;
  /** Box of the outline in ems, from the glyph's origin; null for a space. */
  bounds: Box | null;
  /** Ems above the baseline. Only a combining mark that has no precomposed form has one. */
  rise?: number;
}

/** Glyphs of one face, typically a word. Equal text gives the same object while it is cached. */
export interface GlyphSequence {
  face: FontFace;
  glyphs: readonly ShapedGlyph[];
  /** Sum of the glyph advances. */
  advance: number;
  /** Box of all outlines in ems, from the first glyph's origin; null when there are only spaces. */
  bounds: Box | null;
}

/** Sequences set one after another on a baseline that starts at `x`, `y`. */
export interface GlyphRun {
  x: number;
  y: number;
  /** Clockwise degrees about `x`, `y`. */
  rotation: number;
  fontSize: number;
  sequences: readonly GlyphSequence[];
}

/** All runs are stroked first and then filled with the nonzero rule, which hides overlapping contours. */
export interface TextNode {
  kind: 'text';
  runs: readonly GlyphRun[];
  fill: Paint;
  stroke: StrokeStyle | null;
}

/** An encoded image that is known to decode. `width` and `height` are in pixels. */
export interface ImageAsset {
  format: 'png' | 'jpeg';
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageNode {
  kind: 'image';
  image: ImageAsset;
  /** Where the whole image is drawn. */
  box: Box;
  /** The visible part of `box`, or null for all of it. */
  clip: Box | null;
  /** A blurred shadow: one colour with varying alpha. */
  isShadow: boolean;
}

interface BaseBarcodeNode {
  /** What a scanner reads, with its check digit. GS1 data has no parentheses and U+001D for each separator. */
  data: string;
  /** Top-left corner of the symbol, inside its quiet zones. */
  x: number;
  y: number;
  moduleWidth: number;
  color: Color;
}

export interface LinearBarcodeNode extends BaseBarcodeNode {
  kind: 'bars';
  symbology: Exclude<SymbologyId, 'datamatrix'>;
  /** Alternating bar and space widths in modules, starting with a bar. */
  widths: readonly number[];
  height: number;
  /** Indexes into `widths` of the EAN and UPC guard bars, whose height is `guardHeight`. */
  guardIndexes: ReadonlySet<number>;
  guardHeight: number;
}

export interface MatrixBarcodeNode extends BaseBarcodeNode {
  kind: 'matrix';
  symbology: 'qr' | 'datamatrix';
  columnCount: number;
  rowCount: number;
  /** Row by row from the top; 1 is a dark module. A function, because a symbol that is only checked is not encoded. */
  getModules(): ArrayLike<number>;
}

export type BarcodeNode = LinearBarcodeNode | MatrixBarcodeNode;
export type DisplayNode = PathNode | TextNode | ImageNode | BarcodeNode;

export function isBarcodeNode(node: DisplayNode): node is BarcodeNode {
  return node.kind === 'bars' || node.kind === 'matrix';
}

/** The drawing of one element. */
export interface DisplayItem {
  elementId: string;
  /** Null for process art. The nodes of a spot item already have the layer's on-screen tint. */
  spotLayer: SpotLayer | null;
  /** Whether the content or the visibility depends on the record. Other items are the same object for every record. */
  isVariable: boolean;
  /** Maps node coordinates to label coordinates. */
  transform: Matrix;
  /** Contains everything that the nodes paint, in label coordinates. */
  bounds: Box;
  nodes: readonly DisplayNode[];
  /** The area that the element occupies, in label coordinates, when that is not its box. */
  quads?: readonly Polygon[];
}

export interface DisplayList {
  die: Die;
  spotLayers: readonly SpotLayer[];
  /** Visible elements from back to front, unclipped. */
  items: readonly DisplayItem[];
}
