import fc from 'fast-check';
import { buildElement } from '../../../test/support/documents';
import { buildScene, matchNumbers } from '../../../test/support/scene';
import { getSidePoint, rotateFrame, scaleFrame, stretchFrame } from './frameEdits';

const side = fc.integer({ min: 1, max: 80 });
const distance = fc.integer({ min: -100, max: 100 });
const sign = fc.constantFrom(-1, 1);
const cornerArbitrary = fc.record({ x: sign, y: sign });
const targetArbitrary = fc
  .record({ x: distance, y: distance, w: side, h: side, rotation: fc.integer({ min: -179, max: 180 }) })
  .map((frame) => ({ frame, element: buildElement({ type: 'shape', ...frame }) }));

function getOppositeCorner(frame, { x, y }) {
  return getSidePoint(frame, { x: -x, y: -y });
}

it('keeps the opposite corner fixed while stretching at any rotation', () => {
  fc.assert(
    fc.property(targetArbitrary, cornerArbitrary, distance, distance, (target, corner, x, y) => {
      const { element } = stretchFrame(target, corner, { x, y });
      expect(getOppositeCorner(element, corner)).toEqual(matchNumbers(getOppositeCorner(target.frame, corner)));
    }),
    { seed: 1 },
  );
});

it('keeps the opposite corner fixed while scaling at any rotation', () => {
  fc.assert(
    fc.property(targetArbitrary, cornerArbitrary, distance, (target, corner, tenths) => {
      const { element } = scaleFrame(target, corner, tenths / 10);
      expect(getOppositeCorner(element, corner)).toEqual(matchNumbers(getOppositeCorner(target.frame, corner)));
    }),
    { seed: 2 },
  );
});

it.each([
  ['scaling', (target) => scaleFrame(target, { x: 1, y: 1 }, 1.5)],
  ['rotating', (target) => rotateFrame(target, 70)],
])('predicts the frame that arc text renders in after %s', async (_name, edit) => {
  const arc = { type: 'text', content: 'HOLLOW LANE PRESERVES', arcRadius: 20, rotation: 10, autoShrink: false };
  const { element, frame } = edit((await buildScene({ elements: [arc] })).scene[0]);
  const { scene } = await buildScene({ elements: [element] });
  expect(scene[0].frame).toEqual(matchNumbers(frame));
});
