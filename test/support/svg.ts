import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { readFileSync } from 'node:fs';
import { SaxesParser } from 'saxes';
import { getRasterSize } from '../../src/engine/export/raster/rasterSize';
import { createItemSvg } from '../../src/engine/export/svg/svgTree';
import { serializeXml } from '../../src/engine/export/svg/xml';
import { MILLIMETERS_PER_INCH } from '../../src/engine/geometry/units';
import { decodeBitmap } from './bitmaps';

let initialization;

/** Draws `svg` with resvg. `dpi` converts its physical units to pixels. */
export async function rasterizeSvg(svg, { dpi }) {
  initialization ??= initWasm(readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  await initialization;
  return decodeBitmap(new Resvg(svg, { dpi }).render().asPng());
}

/** Draws the tree that the canvas gives to react-native-svg, over the die's box and without paper. */
export function rasterizeCanvasSvg({ die, items }, { dpi }) {
  const { width, height } = getRasterSize(die, dpi, false);
  const viewBox = [0, 0, width, height].map((pixels) => (pixels * MILLIMETERS_PER_INCH) / dpi).join(' ');
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    'xmlns:xlink': 'http://www.w3.org/1999/xlink',
    width,
    height,
    viewBox,
  };
  const children = items.map((item) => createItemSvg(item, 'canvas'));
  return rasterizeSvg(serializeXml({ tag: 'svg', attributes, children }), { dpi });
}

/** Returns `{ name, attributes }` of every element in document order. Throws unless `xml` is well formed. */
export function parseXmlElements(xml) {
  const elements = [];
  const parser = new SaxesParser();
  parser.on('opentag', (element) => elements.push(element));
  parser.write(xml).close();
  return elements;
}
