import { dieSchema } from '../../src/engine/document/schema';
import { createRectanglePath } from '../../src/engine/geometry/path';
import { buildBitmap, encodePng } from './bitmaps';

// Builders for tests of a back end alone, without `renderLabel`.

export function buildColor(hex) {
  return { hex, cmyk: null };
}

export function buildSolidPaint(hex) {
  return { kind: 'solid', color: buildColor(hex) };
}

export function buildGradientStops(startHex, endHex) {
  return [
    { color: buildColor(startHex), offset: 0 },
    { color: buildColor(endHex), offset: 1 },
  ];
}

export function buildStrokeStyle(fields = {}) {
  return { color: buildColor('#000000'), width: 1, dashes: [], cap: 'butt', join: 'miter', ...fields };
}

/** Filled in black unless `fields` says otherwise. */
export function buildPathNode(path, fields = {}) {
  return { kind: 'path', path, fillRule: 'nonzero', fill: buildSolidPaint('#000000'), stroke: null, ...fields };
}

export function buildRectangleNode(box, fields = {}) {
  return buildPathNode(createRectanglePath(box), fields);
}

/** One run in a font whose every glyph is a square of half an em, standing on the baseline. */
export function buildTextNode({ glyphs = [{}], ...run }, fields = {}) {
  const glyphPath = createRectanglePath({ x: 0, y: -0.5, w: 0.5, h: 0.5 });
  const sequence = {
    face: { getGlyphPath: () => glyphPath },
    glyphs: glyphs.map((glyph) => ({ id: 1, text: '■', advance: 1, ...glyph })),
  };
  const runs = [{ rotation: 0, sequences: [sequence], ...run }];
  return { kind: 'text', runs, fill: buildSolidPaint('#000000'), stroke: null, ...fields };
}

export function buildImageAsset(width, height, getColor) {
  return { format: 'png', bytes: encodePng(buildBitmap(width, height, getColor)), width, height };
}

export function buildImageNode(image, box, clip = null) {
  return { kind: 'image', image, box, clip, isShadow: false };
}

export function buildItem(nodes, fields = {}) {
  return {
    elementId: 'element-0',
    spotLayer: null,
    isVariable: false,
    transform: [1, 0, 0, 1, 0, 0],
    bounds: { x: -10, y: -10, w: 70, h: 50 },
    nodes,
    ...fields,
  };
}

/** The default die is a 50 × 30 mm rectangle with 1.5 mm of bleed. */
export function buildDisplayList(items, { die = {}, spotLayers = [] } = {}) {
  return { die: dieSchema.parse({ shape: 'rect', w: 50, h: 30, ...die }), spotLayers, items };
}
