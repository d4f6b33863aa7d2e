import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FillType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  PathVerb,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

// Importing the enums as values would load the native module. Each annotation makes the compiler check its number.

export const ALPHA_TYPE_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const BLEND_MODE_SOURCE: BlendMode.Src = 1;
export const CLIP_OP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_TYPE_RGBA: ColorType.RGBA_8888 = 4;
export const FILL_TYPE_EVEN_ODD: FillType.EvenOdd = 1;
export const FILL_TYPE_NONZERO: FillType.Winding = 0;
export const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_MODE_LINEAR: MipmapMode.Linear = 2;
export const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;

export const IMAGE_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = { jpeg: 3, png: 4 };
export const STROKE_CAPS: { butt: StrokeCap.Butt; round: StrokeCap.Round } = { butt: 0, round: 1 };
export const STROKE_JOINS: { miter: StrokeJoin.Miter; round: StrokeJoin.Round } = { miter: 0, round: 1 };
export const PATH_VERBS: { M: PathVerb.Move; L: PathVerb.Line; C: PathVerb.Cubic; Z: PathVerb.Close } = {
  M: 0,
  L: 1,
  C: 4,
  Z: 5,
};
