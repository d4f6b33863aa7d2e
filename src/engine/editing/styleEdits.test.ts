import { buildDocument, buildSolidFill } from '../../../test/support/documents';
import { changeShapeKind, changeSymbol, parseShadowColor } from './styleEdits';

const { die, elements } = buildDocument({ elements: [{ type: 'shape', fill: buildSolidFill('#8e1230') }] });
const [rectangle] = elements;

it('turns a shape into a flat line of its fill colour', () => {
  expect(changeShapeKind(rectangle, 'line', die)).toMatchObject({ y: 9, h: 2, stroke: { color: '#8e1230' } });
});

it('does not stretch a symbol that replaces a wide shape', () => {
  const symbol = changeSymbol(rectangle, { width: 24, height: 24, paths: [] }, 'Leaf');
  expect(symbol).toMatchObject({ shape: 'path', x: 10, w: 10, h: 10 });
});

it('reads a shadow colour without alpha as opaque', () => {
  expect(parseShadowColor({ color: '#102030' })).toEqual({ hex: '#102030', opacity: 1 });
});
