import { buildScene } from '../../../test/support/scene';
import { findElementAtPoint } from './hitTest';

const BACKGROUND = { type: 'shape', name: 'background', x: -5, y: -5, w: 70, h: 70, ignoreSafeArea: true };
const SQUARE = { type: 'shape', name: 'square', x: 10, y: 10, w: 20, h: 20 };
const LINE = { type: 'shape', shape: 'line', name: 'line', x: 10, y: 20, w: 40, h: 0 };
const FRAME = {
  ...SQUARE,
  name: 'frame',
  x: 3,
  y: 3,
  w: 54,
  h: 54,
  filled: false,
  stroke: { color: '#000000', width: 0.3 },
};
const TEXT = { type: 'text', name: 'text', x: 10, y: 15, w: 45, h: 5, content: 'Fig jam' };
const ARC = {
  ...TEXT,
  name: 'arc',
  x: 5,
  y: 2,
  w: 50,
  h: 6,
  arcRadius: 25,
  align: 'center',
  content: 'HOLLOW LANE PRESERVES AND JAMS',
};

async function findName(elements, x, y, scale = 6) {
  const { document, scene } = await buildScene({ die: { w: 60, h: 60 }, elements });
  return findElementAtPoint(scene, document.die, { x, y }, scale)?.element.name;
}

it.each([
  ['the topmost of two elements', [BACKGROUND, SQUARE], [20, 20], 'square'],
  ['what lies behind a locked element', [BACKGROUND, { ...SQUARE, locked: true }], [20, 20], 'background'],
  ['what lies behind a hidden element', [BACKGROUND, { ...SQUARE, hidden: true }], [20, 20], 'background'],
  ['nothing on empty paper', [SQUARE], [50, 50], undefined],
  ['a hairline on a background from 2 mm away', [BACKGROUND, LINE], [30, 22], 'line'],
  ['a 1 mm dot on a background from 2 mm away', [BACKGROUND, { ...SQUARE, w: 1, h: 1 }], [13, 10.5], 'square'],
  ['a rotated line where it is drawn', [BACKGROUND, { ...LINE, rotation: 90 }], [30, 38], 'line'],
  [
    'the background where a rotated line would lie unrotated',
    [BACKGROUND, { ...LINE, rotation: 90 }],
    [12, 20],
    'background',
  ],
  ['text, not the line just below it', [TEXT, LINE], [14, 18], 'text'],
  ['a covering shape, not the line behind it', [LINE, SQUARE], [20, 20], 'square'],
  ['what lies inside an unfilled frame', [SQUARE, FRAME], [20, 20], 'square'],
  ['nothing in the empty middle of an unfilled frame', [FRAME], [30, 30], undefined],
  ['an unfilled frame by its outline', [BACKGROUND, FRAME], [4, 30], 'frame'],
  ['arc text by a glyph far from its box', [BACKGROUND, ARC], [8, 18], 'arc'],
  ['what lies inside an arc of text', [SQUARE, ARC], [28, 18], 'square'],
  ['what shows through the empty part of a text box', [BACKGROUND, TEXT], [50, 17], 'background'],
  ['text by the empty part of its box when nothing else is there', [TEXT], [50, 17], 'text'],
  ['text that renders empty by its box', [BACKGROUND, { ...TEXT, content: '{{Unknown}}' }], [50, 17], 'text'],
  ['nothing where a background is cut off beyond the bleed', [BACKGROUND], [-4, 30], undefined],
  ['an element that was dragged off the label', [{ ...SQUARE, x: -40 }], [-30, 20], 'square'],
])('finds %s', async (_name, elements, [x, y], expected) => {
  expect(await findName(elements, x, y)).toBe(expected);
});

it('allows a smaller miss when zoomed in', async () => {
  expect(await findName([BACKGROUND, LINE], 30, 22, 24)).toBe('background');
});
