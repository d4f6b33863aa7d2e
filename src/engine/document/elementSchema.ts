import { z } from 'zod';
import { expandHexColor } from '../color/hexColor';

export const CJK_FONT_IDS = ['noto-sans-sc', 'noto-sans-tc', 'noto-sans-jp'] as const;
export const FONT_IDS = [
  'roboto',
  'playfair-display',
  'great-vibes',
  'oswald',
  'caveat',
  'lora',
  'libre-franklin',
  'roboto-condensed',
  'roboto-slab',
  'ibm-plex-mono',
  ...CJK_FONT_IDS,
] as const;
export const SYMBOLOGY_IDS = [
  'ean13',
  'upca',
  'code128',
  'itf14',
  'gs1-128',
  'ean8',
  'upce',
  'code39',
  'code93',
  'codabar',
  'datamatrix',
] as const;

/** The `layer` of an element that prints in process colours. Any other value is the id of a spot layer. */
export const ART_LAYER = 'art';

const hexColorSchema = z
  .string()
  .overwrite(expandHexColor)
  .regex(/^#[0-9a-f]{6}$/i);
const fractionSchema = z.number().min(0).max(1);
const percentageSchema = z.number().min(0).max(100);
const cmykSchema = z.tuple([percentageSchema, percentageSchema, percentageSchema, percentageSchema]);
const alignmentSchema = z.enum(['left', 'center', 'right']);
const fontIdSchema = z.enum(FONT_IDS);

const fillStopSchema = z.object({
  color: hexColorSchema,
  cmyk: cmykSchema.nullable().default(null),
  pos: fractionSchema,
});

const fillSchema = z.object({
  kind: z.enum(['solid', 'linear', 'radial']),
  stops: z.array(fillStopSchema).min(1),
  /** Direction of a linear gradient in clockwise degrees: 0 runs left to right, 90 top to bottom. */
  angle: z.number().default(90),
});

const strokeSchema = z.object({
  color: hexColorSchema,
  width: z.number().min(0),
  cmyk: cmykSchema.nullable().default(null),
  dash: z.enum(['solid', 'dashed', 'dotted']).default('solid'),
});

const shadowSchema = z.object({
  dx: z.number(),
  dy: z.number(),
  blur: z.number().min(0),
  /** `#rrggbb` or `#rrggbbaa`. */
  color: z
    .string()
    .overwrite(expandHexColor)
    .regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i),
});

const ruleSchema = z.object({
  field: z.string(),
  op: z.enum(['notEmpty', 'empty', 'equals', 'contains']),
  value: z.string().default(''),
  action: z.enum(['show', 'hide']),
});

/** Artwork in its own `width` × `height` coordinate space, stretched to the element's box. */
const vectorSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  paths: z.array(
    z.object({
      /** SVG path data. */
      data: z.string(),
      /** A fixed colour, or null for the element's fill. */
      color: hexColorSchema.nullable().default(null),
      fillRule: z.enum(['nonzero', 'evenodd']).default('nonzero'),
    }),
  ),
});

const baseElementSchema = z.object({
  id: z.string().min(1),
  /** Top-left corner of the unrotated box, in millimetres from the die's top-left corner. */
  x: z.number(),
  y: z.number(),
  w: z.number().min(0),
  h: z.number().min(0),
  /** Clockwise degrees about the box's centre. */
  rotation: z.number().default(0),
  z: z.int(),
  fill: fillSchema.prefault({ kind: 'solid', stops: [{ color: '#000000', pos: 0 }] }),
  stroke: strokeSchema.nullable().default(null),
  shadow: shadowSchema.nullable().default(null),
  layer: z.string().default(ART_LAYER),
  rules: z.array(ruleSchema).default([]),
  name: z.string().default(''),
  locked: z.boolean().default(false),
  hidden: z.boolean().default(false),
});

const textElementSchema = baseElementSchema.extend({
  type: z.literal('text'),
  content: z.string(),
  font: fontIdSchema.default('roboto'),
  /** Points. */
  size: z.number().positive(),
  align: alignmentSchema.default('left'),
  /**
   * Radius of the circle that runs through the box's centre and the middle of the capital letters.
   * A positive value arches upward. The box's width is the longest chord that the text may span.
   */
  arcRadius: z.number().nullable().default(null),
  /** Overrides `arcRadius`. `align` then positions the block of columns, and `verticalAlign` the text in each column. */
  vertical: z.boolean().default(false),
  autoShrink: z.boolean().default(true),
  weight: z.literal([400, 700, 900]).default(400),
  italic: z.boolean().default(false),
  /** Fraction of the font size. */
  letterSpacing: z.number().default(0),
  /** Multiple of the font size. Capital letters are centred in each line. */
  lineHeight: z.number().positive().default(1.2),
  verticalAlign: z.enum(['top', 'middle', 'bottom']).default('top'),
});

const shapeElementSchema = baseElementSchema.extend({
  type: z.literal('shape'),
  /** A line runs through the box's centre, from its left edge to its right edge, and is drawn by `stroke`. */
  shape: z.enum(['rect', 'ellipse', 'line', 'polygon', 'star', 'path']).default('rect'),
  filled: z.boolean().default(true),
  cornerRadius: z.number().min(0).default(0),
  /** Corners of a polygon, or points of a star. The first points up, and the shape is stretched to fill the box. */
  pointCount: z.int().min(3).max(100).default(5),
  /** Inner radius of a star, as a fraction of its outer radius. */
  innerRatio: fractionSchema.default(0.5),
  vector: vectorSchema.nullable().default(null),
  ignoreSafeArea: z.boolean().default(false),
});

const imageElementSchema = baseElementSchema.extend({
  type: z.literal('image'),
  /** Relative to the document's directory. No segment starts with a dot, so the path cannot leave that directory. */
  assetPath: z.string().regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/),
  fit: z.enum(['contain', 'cover']).default('contain'),
  ignoreSafeArea: z.boolean().default(false),
});

const codeElementSchema = baseElementSchema.extend({
  payload: z.string(),
  /** Colour painted over the whole box, quiet zones included, or null for none. */
  background: hexColorSchema.nullable().default(null),
});

const barcodeElementSchema = codeElementSchema.extend({
  type: z.literal('barcode'),
  symbology: z.enum(SYMBOLOGY_IDS),
  showText: z.boolean().default(true),
  moduleWidth: z.number().positive().default(0.33),
  /** The user's choice for merged GTINs that are too short, or null while none was needed. */
  shortValueFix: z.enum(['restoreLeadingZeros', 'addCheckDigits']).nullable().default(null),
});

const qrElementSchema = codeElementSchema.extend({
  type: z.literal('qr'),
  ecLevel: z.enum(['L', 'M', 'Q', 'H']).default('M'),
});

/** `fill` colours the text of a table, and `stroke` draws its grid. */
const tableElementSchema = baseElementSchema.extend({
  type: z.literal('table'),
  columns: z.array(z.object({ width: z.number().positive(), align: alignmentSchema })).min(1),
  rows: z.array(z.array(z.string())),
  /** `fixed` divides the box's height evenly; `auto` gives each row the height of its tallest cell. */
  rowHeightMode: z.enum(['fixed', 'auto']).default('auto'),
  font: fontIdSchema.default('roboto'),
  size: z.number().positive().default(7),
  cellPadding: z.number().min(0).default(0.6),
  /** Sets the first row in bold, on `headerColor` when that is not null. */
  headerRow: z.boolean().default(false),
  headerColor: hexColorSchema.nullable().default(null),
  /** `rows` draws only the lines between rows. */
  gridLines: z.enum(['all', 'rows']).default('all'),
});

export const elementSchema = z.discriminatedUnion('type', [
  textElementSchema,
  shapeElementSchema,
  imageElementSchema,
  barcodeElementSchema,
  qrElementSchema,
  tableElementSchema,
]);

export type LabelElement = z.infer<typeof elementSchema>;
/** An element in which every field that has a default is optional. */
export type ElementInput = z.input<typeof elementSchema>;
export type ElementType = LabelElement['type'];
export type TextElement = z.infer<typeof textElementSchema>;
export type ShapeElement = z.infer<typeof shapeElementSchema>;
export type ImageElement = z.infer<typeof imageElementSchema>;
export type BarcodeElement = z.infer<typeof barcodeElementSchema>;
export type QrElement = z.infer<typeof qrElementSchema>;
export type TableElement = z.infer<typeof tableElementSchema>;
export type Fill = z.infer<typeof fillSchema>;
export type FillStop = z.infer<typeof fillStopSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type Shadow = z.infer<typeof shadowSchema>;
export type Rule = z.infer<typeof ruleSchema>;
export type Vector = z.infer<typeof vectorSchema>;
/** Ink percentages from 0 to 100. */
export type Cmyk = z.infer<typeof cmykSchema>;
export type Alignment = z.infer<typeof alignmentSchema>;
export type FontId = (typeof FONT_IDS)[number];
export type CjkFontId = (typeof CJK_FONT_IDS)[number];
export type SymbologyId = (typeof SYMBOLOGY_IDS)[number];
