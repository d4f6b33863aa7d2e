import { appendStop, changeFillKind } from './fillEdits';

function buildFill(kind, ...stops) {
  return { kind, angle: 90, stops: stops.map(([color, pos]) => ({ color, cmyk: null, pos })) };
}

it.each([
  ['#000080', '#8080c0'],
  ['#ffff00', '#808000'],
])('ends a new gradient from %s in %s', (startColor, endColor) => {
  expect(changeFillKind(buildFill('solid', [startColor, 0]), 'linear')).toEqual(
    buildFill('linear', [startColor, 0], [endColor, 1]),
  );
});

it('restores the stops of a gradient that was solid in between', () => {
  const gradient = buildFill('radial', ['#ff0000', 0.2], ['#0000ff', 0.9]);
  expect(changeFillKind(changeFillKind(gradient, 'solid'), 'radial')).toEqual(gradient);
});

it('adds a stop in the widest gap of unsorted stops', () => {
  const gradient = buildFill('linear', ['#ffffff', 0], ['#0000fe', 1], ['#fe0000', 0.2]);
  expect(appendStop(gradient).stops[3]).toEqual({ color: '#7f007f', cmyk: null, pos: 0.6 });
});
