import { roundCoordinate } from '../../geometry/path';
import { MITER_LIMIT, type GradientStop, type Paint, type StrokeStyle } from '../../render/displayList';
import type { StrokeAttributes, SvgNode } from './svgNode';

function createStopSvg({ offset, color }: GradientStop): SvgNode {
  return { tag: 'stop', attributes: { offset: roundCoordinate(offset), stopColor: color.hex }, children: [] };
}

export function createGradientSvg(gradient: Exclude<Paint, { kind: 'solid' }>, id: string): SvgNode {
  const children = gradient.stops.map(createStopSvg);
  if (gradient.kind === 'linear') {
    const [x1, y1, x2, y2] = [gradient.start.x, gradient.start.y, gradient.end.x, gradient.end.y].map(roundCoordinate);
    return { tag: 'linearGradient', attributes: { id, gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 }, children };
  }
  const [cx, cy, r] = [gradient.center.x, gradient.center.y, gradient.radius].map(roundCoordinate);
  return { tag: 'radialGradient', attributes: { id, gradientUnits: 'userSpaceOnUse', cx, cy, r }, children };
}

export function createStrokeAttributes(stroke: StrokeStyle): StrokeAttributes {
  return {
    stroke: stroke.color.hex,
    strokeWidth: roundCoordinate(stroke.width),
    strokeLinecap: stroke.cap,
    strokeLinejoin: stroke.join,
    strokeMiterlimit: MITER_LIMIT,
    strokeDasharray: stroke.dashes.length > 0 ? stroke.dashes.map(roundCoordinate).join(' ') : undefined,
  };
}
