import { createBackground, createText } from './elements';
import { createTemplateDocument } from './templateDocument';

function buildTemplate(fields = {}) {
  return {
    id: 'jamSeal',
    media: { shape: 'pill', w: 60, h: 20 },
    createElements: (die) => [createBackground(die, '#ff0000'), createText('Fig', [10, 5, 40, 10], { size: 12 })],
    ...fields,
  };
}

function createTestDocument(template, optionFields = {}) {
  let idCount = 0;
  return createTemplateDocument(template, {
    id: 'document-1',
    name: 'Jam',
    now: new Date('2027-03-04T10:00:00Z'),
    unit: 'in',
    paper: 'letter',
    createId: () => `id-${idCount++}`,
    translateLayerName: (name) => name.toUpperCase(),
    ...optionFields,
  });
}

function buildTemplateDocument(templateFields = {}, optionFields = {}) {
  return createTestDocument(buildTemplate(templateFields), optionFields);
}

it("computes a template's elements once", () => {
  const template = buildTemplate({ createElements: jest.fn(() => []) });
  createTestDocument(template);
  createTestDocument(template);
  expect(template.createElements).toHaveBeenCalledTimes(1);
});

it.each([
  ['new ids', [{ id: 'id-0' }, { id: 'id-1' }]],
  ['ascending z values', [{ z: 0 }, { z: 1 }]],
  ['translated names', [{ name: 'BACKGROUND' }, { name: '' }]],
])('gives the elements %s', (_description, expectedElements) => {
  expect(buildTemplateDocument().elements).toMatchObject(expectedElements);
});

it('grids a custom die on the given paper', () => {
  expect(buildTemplateDocument()).toMatchObject({
    stockId: 'custom',
    customStock: { pageW: 215.9, pageH: 279.4, labelW: 60, labelH: 20 },
  });
});

it('takes the die from a built-in stock', () => {
  expect(buildTemplateDocument({ media: { stockId: 'avery-l7160' } })).toMatchObject({
    stockId: 'avery-l7160',
    customStock: null,
    die: { shape: 'rounded', w: 63.5, h: 38.1, radius: 1.76 },
  });
});

it('swaps the sides of a rotated stock', () => {
  const { die } = buildTemplateDocument({ media: { stockId: 'dymo-99010', isRotated: true } });
  expect(die).toMatchObject({ w: 89, h: 28 });
});

it('rejects an unknown stock', () => {
  expect(() => buildTemplateDocument({ media: { stockId: 'avery-0' } })).toThrow('"avery-0" is not a built-in stock');
});

it('creates each spot layer with its kind as its id', () => {
  const { spotLayers } = buildTemplateDocument({ spotLayers: ['foil'] });
  expect(spotLayers).toEqual([{ id: 'foil', kind: 'foil', name: 'FOIL' }]);
});

it('completes a data source that has only a serial', () => {
  const serial = { start: 1, step: 1, pad: 4, prefix: 'A-' };
  const { dataSource } = buildTemplateDocument({ dataSource: { serial, serialCount: 20 } });
  expect(dataSource).toMatchObject({ fileName: '', headers: [], rows: [], serial, serialCount: 20 });
});

it("prefers the template's CJK font to the user's", () => {
  expect(buildTemplateDocument({ cjkFont: 'noto-sans-jp' }, { cjkFont: 'noto-sans-tc' }).cjkFont).toBe('noto-sans-jp');
});
