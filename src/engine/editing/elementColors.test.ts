import { buildDocument, buildElement, buildSolidFill } from '../../../test/support/documents';
import { listLabelColors, listVectorTargets, parseHexInput, setElementColor } from './elementColors';

const BLUE = { hex: '#0000ff', cmyk: null };

it('keeps the opacity of a recoloured shadow', () => {
  const shape = buildElement({ type: 'shape', shadow: { dx: 1, dy: 1, blur: 1, color: '#00000040' } });
  expect(setElementColor(shape, { kind: 'shadow' }, BLUE).shadow.color).toBe('#0000ff40');
});

it('recolours every vector path that shares a colour', () => {
  const paths = ['#ff0000', '#00ff00', '#ff0000', null].map((color) => ({ data: 'M0 0H1V1Z', color }));
  const symbol = buildElement({ type: 'shape', shape: 'path', vector: { width: 1, height: 1, paths } });
  const { vector } = setElementColor(symbol, listVectorTargets(symbol)[0], BLUE);
  expect(vector.paths.map(({ color }) => color)).toEqual(['#0000ff', '#00ff00', '#0000ff', null]);
});

it('lists each painted colour of a label once', () => {
  const { elements } = buildDocument({
    elements: [
      { type: 'text', fill: buildSolidFill('#8e1230') },
      { type: 'shape', filled: false, fill: buildSolidFill('#123456'), stroke: { color: '#8e1230', width: 1 } },
      { type: 'qr', background: '#fff3e0' },
    ],
  });
  expect(listLabelColors(elements).map(({ hex }) => hex)).toEqual(['#8e1230', '#000000', '#fff3e0']);
});

it.each([
  [' #8E1230 ', '#8e1230'],
  ['f0a', '#ff00aa'],
  ['＃ＦＦ００００', '#ff0000'],
  ['#8e12', null],
  ['red', null],
])('parses the hex input "%s" as %s', (text, expectedHex) => {
  expect(parseHexInput(text)).toBe(expectedHex);
});
