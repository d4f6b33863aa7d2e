import type { SkPaint, SkShader } from '@shopify/react-native-skia';
import { MITER_LIMIT, type Paint, type StrokeStyle } from '../../render/displayList';
import { withDisposal } from './disposal';
import type { SkiaApi } from './skiaApi';
import { PAINT_STYLE_STROKE, STROKE_CAPS, STROKE_JOINS, TILE_MODE_CLAMP } from './skiaEnums';

// A paint keeps its own reference to a shader or path effect. The caller disposes the paint.

function createGradientShader(skia: SkiaApi, gradient: Exclude<Paint, { kind: 'solid' }>): SkShader {
  const colors = gradient.stops.map((stop) => skia.Color(stop.color.hex));
  const offsets = gradient.stops.map((stop) => stop.offset);
  return gradient.kind === 'linear'
    ? skia.Shader.MakeLinearGradient(gradient.start, gradient.end, colors, offsets, TILE_MODE_CLAMP)
    : skia.Shader.MakeRadialGradient(gradient.center, gradient.radius, colors, offsets, TILE_MODE_CLAMP);
}

export function createFillPaint(skia: SkiaApi, fill: Paint): SkPaint {
  const paint = skia.Paint();
  if (fill.kind === 'solid') paint.setColor(skia.Color(fill.color.hex));
  else withDisposal(createGradientShader(skia, fill), (shader) => paint.setShader(shader));
  return paint;
}

export function createStrokePaint(skia: SkiaApi, stroke: StrokeStyle): SkPaint {
  const paint = skia.Paint();
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setColor(skia.Color(stroke.color.hex));
  paint.setStrokeWidth(stroke.width);
  paint.setStrokeCap(STROKE_CAPS[stroke.cap]);
  paint.setStrokeJoin(STROKE_JOINS[stroke.join]);
  paint.setStrokeMiter(MITER_LIMIT);
  if (stroke.dashes.length > 0) {
    withDisposal(skia.PathEffect.MakeDash([...stroke.dashes]), (effect) => paint.setPathEffect(effect));
  }
  return paint;
}
