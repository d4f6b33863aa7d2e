import { getBoundingBox } from '../../engine/geometry/box';
import { parsePathData } from '../../engine/geometry/path';
import { flattenPath } from '../../engine/geometry/polygon';
import { LANGUAGES } from '../../i18n/languages';
import { TRANSLATIONS } from '../../i18n/translations';
import { SYMBOL_CATEGORIES, SYMBOL_IDS } from './symbolIds';
import { getSymbolVector } from './symbolVectors';

const symbolIds = Object.values(SYMBOL_IDS).flat();

function isDrawnInsideBox({ width, height, paths }) {
  return paths.every(({ data }) => {
    const { x, y, w, h } = getBoundingBox(flattenPath(parsePathData(data)).flat());
    return w > 0 && x > -0.1 && y > -0.1 && x + w < width + 0.1 && y + h < height + 0.1;
  });
}

it('draws every path of every symbol inside its box', () => {
  expect(symbolIds.filter((id) => !isDrawnInsideBox(getSymbolVector(id)))).toEqual([]);
});

it("fills an icon with the element's fill", () => {
  expect(getSymbolVector('leaf')).toMatchObject({ width: 24, height: 24, paths: [{ color: null }] });
});

it.each(SYMBOL_IDS.hazard)('draws %s in black on white inside a red frame', (id) => {
  const colors = getSymbolVector(id).paths.map((path) => path.color);
  expect([...new Set(colors)]).toEqual(['#ff0000', '#ffffff', '#000000']);
});

describe.each(LANGUAGES)('the %s translation', (language) => {
  const { categories, names } = TRANSLATIONS[language].symbols;

  it('names every category', () => {
    expect(Object.keys(categories)).toEqual(SYMBOL_CATEGORIES);
  });

  it('names every symbol', () => {
    expect(Object.keys(names).sort()).toEqual([...symbolIds].sort());
  });
});
