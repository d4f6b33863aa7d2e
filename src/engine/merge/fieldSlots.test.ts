import { buildRecord } from '../../../test/support/dataFiles';
import { buildDocument, buildElement } from '../../../test/support/documents';
import { renderDocument } from '../../../test/support/render';
import { addElement } from '../document/elementEdits';
import { createFieldElement, insertFieldInSlot, listFieldSlots, placeField } from './fieldSlots';

const document = buildDocument({ dataSource: { headers: ['SKU'], rows: [['AB-12']] } });
const context = { document, record: buildRecord({ SKU: 'AB-12' }) };
const ADDRESS = { type: 'text', content: 'Ann Lee\n\nYork' };
const CARTON_CODE = { type: 'barcode', symbology: 'gs1-128', payload: '(01)09521234000013(10)A1' };

function listSlotTexts(...elements) {
  return listFieldSlots(elements.map(buildElement)).map((slot) => slot.text);
}

function insertSku(fields, slotIndex, operation) {
  return insertFieldInSlot(listFieldSlots([buildElement(fields)])[slotIndex], 'SKU', operation, context);
}

describe('listFieldSlots', () => {
  it('offers a text as a whole and line by line', () => {
    expect(listSlotTexts(ADDRESS)).toEqual(['Ann Lee\n\nYork', 'Ann Lee', 'York']);
  });

  it('offers each AI of a GS1-128 barcode', () => {
    expect(listSlotTexts(CARTON_CODE)).toEqual(['(01)09521234000013', '(10)A1']);
  });

  it('lists the largest element first', () => {
    expect(listSlotTexts({ type: 'text', content: 'Small', w: 5 }, { type: 'qr', payload: 'Large' })).toEqual([
      'Large',
      'Small',
    ]);
  });

  it('leaves out shapes, and locked and hidden elements', () => {
    expect(listSlotTexts({ type: 'shape' }, { type: 'text', locked: true }, { type: 'qr', hidden: true })).toEqual([]);
  });
});

describe('insertFieldInSlot', () => {
  it.each([
    ['replace', 0, '{{SKU}}'],
    ['replace', 1, '{{SKU}}\n\nYork'],
    ['append', 1, 'Ann Lee {{SKU}}\n\nYork'],
  ])('applies %s to text slot %i', (operation, slotIndex, expectedContent) => {
    expect(insertSku(ADDRESS, slotIndex, operation).content).toBe(expectedContent);
  });

  it('appends to a payload without a space', () => {
    expect(insertSku({ type: 'qr', payload: 'https://example.com/' }, 0, 'append').payload).toBe(
      'https://example.com/{{SKU}}',
    );
  });

  it('keeps the AIs of a GS1-128 payload', () => {
    expect(insertSku(CARTON_CODE, 1, 'replace').payload).toBe('(01)09521234000013(10){{SKU}}');
  });

  it('changes the symbology to suit the column, within the same box', () => {
    expect(insertSku({ type: 'barcode' }, 0, 'replace')).toMatchObject({ symbology: 'code128', w: 44, h: 16 });
  });

  it('clears the short-value fix of the previous column', () => {
    expect(insertSku({ type: 'barcode', shortValueFix: 'addCheckDigits' }, 0, 'replace').shortValueFix).toBeNull();
  });
});

describe('a text that spells out the value of a code', () => {
  const captionedDocument = buildDocument({ elements: [CARTON_CODE, { type: 'text', content: 'A1' }] });

  it('has no slot of its own', () => {
    expect(listSlotTexts(...captionedDocument.elements)).toEqual(['(01)09521234000013', '(10)A1']);
  });

  it.each([
    ['replace', '{{SKU}}'],
    ['append', 'A1{{SKU}}'],
  ])('follows the code through %s', (operation, expectedValue) => {
    const [, slot] = listFieldSlots(captionedDocument.elements);
    expect(placeField(slot, 'SKU', operation, { ...context, document: captionedDocument }).elements).toMatchObject([
      { payload: `(01)09521234000013(10)${expectedValue}` },
      { content: expectedValue },
    ]);
  });
});

it.each(['text', 'barcode', 'qr'])(
  'creates a %s element for a field that renders without a diagnostic',
  async (type) => {
    const element = createFieldElement(type, 'SKU', 'new', { ...context, ...(await renderDocument(document)) });
    const { diagnostics } = await renderDocument(addElement(document, element));
    expect([element.type, element.content ?? element.payload, diagnostics]).toEqual([type, '{{SKU}}', []]);
  },
);
