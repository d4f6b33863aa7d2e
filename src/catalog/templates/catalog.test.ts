import { describeDiagnostics } from '../../../scripts/support/templateDiagnostics';
import { ROLL_TEMPLATE_CASES, TEMPLATE_CASES } from '../../../test/support/templates';
import { getUsedFields } from '../../engine/merge/tokens';
import { LANGUAGES } from '../../i18n/languages';
import { TRANSLATIONS } from '../../i18n/translations';
import { getTemplate, TEMPLATES } from './catalog';

const documents = TEMPLATE_CASES.map(([, document]) => document);

function editTextElements(document, getFields) {
  const elements = document.elements.map((element) =>
    element.type === 'text' ? { ...element, ...getFields(element) } : element,
  );
  return { ...document, elements };
}

function hasProContent({ dataSource, elements, spotLayers }) {
  const hasTable = elements.some((element) => element.type === 'table');
  const hasTokenOrRule = getUsedFields(elements).length > 0;
  return dataSource !== null || spotLayers.length > 0 || hasTable || hasTokenOrRule;
}

/** Returns whether an edge of the element's box lies between the die's edge and the bleed line. */
function doesEndInBleed({ x, y, w, h }, die) {
  return [-x, -y, x + w - die.w, y + h - die.h].some((overhang) => overhang > -0.01 && overhang < die.bleed - 0.01);
}

describe('the catalog', () => {
  it('has nine templates in each free category and 24 in Pro', () => {
    const counts = Object.fromEntries(Object.entries(TEMPLATES).map(([category, { length }]) => [category, length]));
    expect(counts).toEqual({ home: 9, business: 9, shipping: 9, food: 9, events: 9, industrial: 9, pro: 24 });
  });

  it('lists each named template once', () => {
    expect(documents.map(({ id }) => id).sort()).toEqual(Object.keys(TRANSLATIONS.en.templateNames).sort());
  });

  it('finds a template by id', () => {
    expect(getTemplate('parcel').media).toEqual({ stockId: 'zebra-4x6' });
  });

  it('uses a built-in stock for at least half of the templates', () => {
    const builtInCount = documents.filter(({ stockId }) => stockId !== 'custom').length;
    expect(builtInCount / documents.length).toBeGreaterThanOrEqual(0.5);
  });

  it('uses all six die shapes', () => {
    expect(new Set(documents.map(({ die }) => die.shape)).size).toBe(6);
  });
});

describe.each(TEMPLATE_CASES)('%s', (path, document) => {
  it('has a name in every language', () => {
    expect(LANGUAGES.filter((language) => !TRANSLATIONS[language].templateNames[document.id])).toEqual([]);
  });

  it('has Pro content exactly when it is a Pro template', () => {
    expect(hasProContent(document)).toBe(path.startsWith('pro/'));
  });

  it('declares the spot layers that its elements use', () => {
    const layerIds = ['art', ...document.spotLayers.map(({ id }) => id)];
    expect(document.elements.filter(({ layer }) => !layerIds.includes(layer))).toEqual([]);
  });

  it('renders every record without a diagnostic', async () => {
    expect(await describeDiagnostics(document)).toEqual([]);
  });

  it('fits its fixed text at the declared size', async () => {
    const edited = editTextElements(document, (element) => ({ autoShrink: element.content.includes('{{') }));
    expect(await describeDiagnostics(edited)).toEqual([]);
  });

  it('shrinks text that is twice as long to fit', async () => {
    const edited = editTextElements(document, ({ content }) => ({ content: content.replace(/.+/g, '$&$&') }));
    expect(await describeDiagnostics(edited)).toEqual([]);
  });

  it("extends each rectangle that reaches the die's edge to the bleed line", () => {
    const rectangles = document.elements.filter(({ shape, rotation }) => shape === 'rect' && rotation === 0);
    expect(rectangles.filter((element) => doesEndInBleed(element, document.die))).toEqual([]);
  });
});

it.each(ROLL_TEMPLATE_CASES)('%s is black and white for a thermal printer', (_path, document) => {
  const colors = JSON.stringify(document.elements).match(/#[0-9a-f]{6,8}(?=")/gi);
  expect(colors.filter((color) => color !== '#000000' && color !== '#ffffff')).toEqual([]);
});
