import { prepareEdit } from '../../../test/support/editing';
import { convertToArcRadius, convertToCurvature, followDieEdge } from './arcEdits';

const CIRCLE = { shape: 'circle', w: 60, h: 60 };
const TEXT = { type: 'text', content: 'Épicerie du jardin', size: 16, rotation: 20 };

describe('curvature', () => {
  it.each([
    [40, 25],
    [-100, -10],
    [0, null],
  ])('of %i is a radius of %s', (curvature, arcRadius) => {
    expect(convertToArcRadius(curvature, CIRCLE)).toBe(arcRadius);
    expect(convertToCurvature(arcRadius, CIRCLE)).toBe(curvature);
  });

  it('is straight near 0', () => {
    expect(convertToArcRadius(-4, CIRCLE)).toBeNull();
  });
});

describe.each(['top', 'bottom'])('text that follows the %s edge', (edge) => {
  it('is concentric with the die', async () => {
    const { element, context } = await prepareEdit(TEXT, CIRCLE);
    const { x, y, w, h, arcRadius } = followDieEdge(element, edge, context);
    expect([x + w / 2, y + h / 2 + arcRadius]).toEqual([expect.closeTo(30), expect.closeTo(30)]);
  });

  it.each(['roboto', 'playfair-display', 'great-vibes', 'oswald', 'caveat'])(
    'stays in the safe area in %s',
    async (font) => {
      const { element, context, renderEdit } = await prepareEdit({ ...TEXT, font }, CIRCLE);
      expect(renderEdit(followDieEdge(element, edge, context)).codes).toEqual([]);
    },
  );
});
