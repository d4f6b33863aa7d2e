import { memoizeSkiaObjects, withDisposal } from './disposal';

const SKIA = {};

function createCache() {
  return memoizeSkiaObjects({ create: () => ({ dispose: jest.fn() }), getCost: (key) => key.cost, maxTotalCost: 10 });
}

describe('withDisposal', () => {
  it('disposes the object when the callback throws', () => {
    const object = { dispose: jest.fn() };
    const throwError = () => {
      throw new Error('Draw failed');
    };

    expect(() => withDisposal(object, throwError)).toThrow('Draw failed');
    expect(object.dispose).toHaveBeenCalledTimes(1);
  });
});

describe('memoizeSkiaObjects', () => {
  it('keeps an entry while the total cost is within the limit', () => {
    const getObject = createCache();
    const key = { cost: 6 };
    const object = getObject(SKIA, key);
    getObject(SKIA, { cost: 4 });

    expect(getObject(SKIA, key)).toBe(object);
    expect(object.dispose).not.toHaveBeenCalled();
  });

  it('disposes and forgets an entry when the total cost exceeds the limit', () => {
    const getObject = createCache();
    const key = { cost: 6 };
    const object = getObject(SKIA, key);
    getObject(SKIA, { cost: 5 });

    expect(getObject(SKIA, key)).not.toBe(object);
    expect(object.dispose).toHaveBeenCalledTimes(1);
  });

  it('does not share an entry between Skia instances', () => {
    const getObject = createCache();
    const key = { cost: 1 };

    expect(getObject({}, key)).not.toBe(getObject({}, key));
  });
});
