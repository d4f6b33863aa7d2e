import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fill, flushPromises, launchEditor, press } from '../support/app';
import { tapCanvas } from '../support/canvas';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { buildDocument } from '../support/documents';
import { exportTestFile } from '../support/export';
import { getRunTexts, renderDocument } from '../support/render';
import { waitUntilSaved } from '../support/savedDocument';

const PRODUCTS = {
  headers: ['Name', 'Allergens', 'UPC'],
  rows: [
    ['Almond', 'Nuts', '41234567891'],
    ['Fig', '', '36000291452'],
  ],
};
const FOIL_LAYER = { id: 'foil', kind: 'foil', name: 'Foil' };

/** Opens a label with one element of `fields`, and selects that element. */
async function inspectElement(fields, { isPro = false, ...documentFields } = {}) {
  const document = buildDocument({ elements: [fields], ...documentFields });
  const services = await launchEditor(document, { isPro });
  await screen.findByRole('img', { name: 'Label canvas' });
  const [{ x, y, w, h }] = document.elements;
  await tapCanvas({ x: x + w / 2, y: y + h / 2 });
  return services;
}

function waitForElement(services, expectedFields) {
  return waitUntilSaved(services, { elements: [expectedFields] });
}

/** Types `text` one character at a time, without a pause, and stays in the field. */
async function typeText(label, text) {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
  nowSpy.mockRestore();
  await flushPromises();
}

async function dragSlider(label, values) {
  const slider = within(screen.getByLabelText(label)).getByTestId('slider', { includeHiddenElements: true });
  for (const value of values) fireEvent(slider, 'valueChange', value);
  fireEvent(slider, 'slidingComplete');
  await flushPromises();
}

describe('the payload field', () => {
  it('acceptance check 3: 4006381333932 shows "Check digit should be 1", which Fix corrects', async () => {
    await inspectElement({ type: 'barcode', payload: '2001234567893' });
    await fill('Barcode value', '4006381333932');
    expect(screen.getByText('Check digit should be 1')).toBeVisible();

    await press('Fix');
    expect(screen.getByLabelText('Barcode value')).toHaveDisplayValue('4006381333931');
  });

  it('acceptance check 4: 400638133393 gets the check digit 1, and the barcode renders', async () => {
    const services = await inspectElement({ type: 'barcode', payload: '2001234567893' });
    await fill('Barcode value', '400638133393');
    expect(screen.getByLabelText('Barcode value')).toHaveDisplayValue('4006381333931');

    const document = await waitForElement(services, { payload: '4006381333931' });
    const image = await exportTestFile(document, { format: 'png' });
    expect(await decodeBarcodes(image)).toMatchObject([{ text: '4006381333931' }]);
  });

  it('leaves the 13th digit to a user who is still typing', async () => {
    await inspectElement({ type: 'barcode' });
    await typeText('Barcode value', '400638133393');
    expect(screen.getByLabelText('Barcode value')).toHaveDisplayValue('400638133393');
    expect(screen.getByText('Check digit 1 added')).toBeVisible();
  });

  it.each([
    ['Invalid character', { type: 'barcode', symbology: 'code128' }, 'Barcode value', '{{\ud83d\u0000🍒'],
    ['Length must be 13', { type: 'barcode' }, 'Barcode value', '9'.repeat(100_000)],
    ['Too much text for this kind of code', { type: 'qr' }, 'Link or text', 'é'.repeat(100_000)],
  ])('answers a wrong or huge payload with "%s"', async (expectedMessage, fields, label, payload) => {
    await inspectElement(fields);
    await fill(label, payload);
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('keeps a QR payload when the inspector closes right after the last key', async () => {
    const payload = `https://example.com/${'a'.repeat(60)}`;
    const services = await inspectElement({ type: 'qr' });
    fireEvent.changeText(screen.getByLabelText('Link or text'), payload);
    fireEvent.press(screen.getByLabelText('Done'));
    await waitForElement(services, { payload });
  });

  it('restores the leading zeros of a merged column', async () => {
    await inspectElement(
      { type: 'barcode', symbology: 'upca', payload: '{{UPC}}' },
      { isPro: true, dataSource: PRODUCTS },
    );
    await press(/Restore leading zeros/);
    expect(screen.queryByText(/was probably/)).toBeNull();
    expect(screen.getByText('Scans as 041234567891')).toBeVisible();
  });
});

describe('undo', () => {
  it('reverts a burst of typing in one step', async () => {
    await inspectElement({ type: 'text', content: 'Fig' });
    await typeText('Text content', 'Plum');
    await press('Undo');
    expect(screen.getByLabelText('Text content')).toHaveDisplayValue('Fig');
  });

  it('reverts each slider drag in one step', async () => {
    const services = await inspectElement({ type: 'text' });
    await dragSlider('Letter spacing', [0.1, 0.2]);
    await dragSlider('Letter spacing', [0.3, 0.4, 0.5]);
    await press('Undo');
    await waitForElement(services, { letterSpacing: 0.2 });
  });
});

describe('with a screen reader', () => {
  it('adjusts a slider past its dead zone, and reads its value', async () => {
    await inspectElement({ type: 'text' });

    fireEvent(screen.getByRole('adjustable', { name: 'Arc' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable', { name: 'Arc' })).toHaveAccessibilityValue({ text: '83.33 mm' });
  });

  it('hides a sheet for as long as a dialog covers it', async () => {
    await inspectElement({ type: 'text' }, { isPro: true });
    await press('Insert a field');

    await press('Days after printing');
    expect(screen.queryByRole('heading', { name: 'Insert a field' })).toBeNull();

    await press('Done');
    expect(screen.getByRole('heading', { name: 'Insert a field' })).toBeVisible();
  });

  if (Platform.OS === 'ios') {
    it('announces a wrong check digit', async () => {
      await inspectElement({ type: 'barcode', payload: '2001234567893' });

      await fill('Barcode value', '4006381333932');

      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
        'Check digit should be 1',
        {
          queue: true,
        },
      );
    });
  }
});

it('keeps the precision of an untouched length field', async () => {
  const services = await inspectElement({ type: 'shape', x: 5.12345 }, { unit: 'in' });
  await press('Position');
  fireEvent(screen.getByLabelText('X position'), 'focus');
  fireEvent(screen.getByLabelText('X position'), 'blur');
  await fill('Width', '5/8');
  await waitForElement(services, { x: 5.12345, w: 15.875 });
});

it('stores the CMYK values of a gradient stop', async () => {
  const services = await inspectElement({ type: 'shape' }, { isPro: true });
  for (const name of ['Style', 'Linear', 'Custom colour', 'CMYK']) await press(name);
  await fill('Cyan', '60');
  await waitForElement(services, { fill: { kind: 'linear', stops: [{ cmyk: [60, 0, 0, 100] }, { cmyk: null }] } });
});

describe('Pro content', () => {
  it('acceptance check 7: a record with empty Allergens renders without the allergen line', async () => {
    const services = await inspectElement(
      { type: 'text', content: 'Allergy advice' },
      { isPro: true, dataSource: PRODUCTS },
    );
    for (const name of ['Rules', 'Add a rule', 'Field', 'Allergens', 'Next record']) await press(name);
    expect(screen.getByText('Hidden for record 2')).toBeVisible();

    const document = await waitForElement(services, {
      rules: [{ field: 'Allergens', op: 'notEmpty', action: 'show' }],
    });
    const labels = await Promise.all([0, 1].map((recordIndex) => renderDocument(document, { recordIndex })));
    expect(labels.map(({ displayList }) => displayList.items.flatMap(getRunTexts))).toEqual([['Allergy advice'], []]);
  });

  it('inserts a picked field at the cursor', async () => {
    await inspectElement({ type: 'text', content: 'Our  jam' }, { isPro: true, dataSource: PRODUCTS });
    fireEvent(screen.getByLabelText('Text content'), 'selectionChange', {
      nativeEvent: { selection: { start: 4, end: 4 } },
    });
    await press('Insert a field');
    await press(/Almond/);
    expect(screen.getByLabelText('Text content')).toHaveDisplayValue('Our {{Name}} jam');
  });

  it('edits the cells, rows and columns of a table', async () => {
    const services = await inspectElement({ type: 'table', rows: [['Fat'], ['Salt']] }, { isPro: true });
    for (const name of ['New column', 'New row', 'Remove row 1', 'Align right']) await press(name);
    await fill('Row 1, column 2', '1 g');
    await fill('Column 2 width', '10');
    await waitForElement(services, {
      w: 32,
      columns: [
        { width: 22, align: 'left' },
        { width: 10, align: 'right' },
      ],
      rows: [
        ['Salt', '1 g'],
        ['', ''],
      ],
    });
  });

  it.each([
    ['a table', { type: 'table' }, [/Edit this table/]],
    ['the style of a table', { type: 'table' }, ['Style', /Edit this table/]],
    ['text on a spot layer', { type: 'text', layer: 'foil' }, [/Edit this element/]],
    ['the style of a shape on a spot layer', { type: 'shape', layer: 'foil' }, ['Style', /Edit this element/]],
    ['merged text', { type: 'text', content: '{{Name}}' }, ['Text content']],
    ['rules', { type: 'shape' }, ['Rules']],
  ])('opens the Paywall when a free user edits %s', async (_, fields, controlNames) => {
    await inspectElement(fields, { dataSource: PRODUCTS, spotLayers: [FOIL_LAYER] });
    for (const name of controlNames) await press(name);
    expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeVisible();
  });

  it('gives a free user no field for text on a spot layer', async () => {
    await inspectElement({ type: 'text', layer: 'foil' }, { spotLayers: [FOIL_LAYER] });
    expect(screen.queryByLabelText('Text content')).toBeNull();
  });

  it('lets a free user move a table', async () => {
    const services = await inspectElement({ type: 'table' });
    await press('Position');
    await fill('X position', '4');
    await waitForElement(services, { x: 4 });
  });
});

describe('single controls', () => {
  it.each([
    ['Vertical', { type: 'text' }, { vertical: true }],
    ['Human-readable text', { type: 'barcode' }, { showText: false }],
    [/^H\b/, { type: 'qr' }, { ecLevel: 'H' }],
    ['Allow it', { type: 'shape', x: 0 }, { ignoreSafeArea: true }],
  ])('%s changes the element', async (controlName, fields, expectedFields) => {
    const services = await inspectElement(fields);
    await press(controlName);
    await waitForElement(services, expectedFields);
  });

  it('rotates the element by a typed angle', async () => {
    const services = await inspectElement({ type: 'shape' });
    await press('Position');
    await fill('Rotation', '30');
    await waitForElement(services, { rotation: 30 });
  });
});
