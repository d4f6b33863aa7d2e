import { act, fireEvent, screen } from '@testing-library/react-native';
import { fill, flushPromises, launchEditor, press } from '../support/app';
import { buildBitmap, encodePng } from '../support/bitmaps';
import { buildDocument } from '../support/documents';

const TITLE = { type: 'text', content: 'Fig' };
const PANEL = { type: 'shape', name: 'Panel' };
const FOIL_LABEL = {
  spotLayers: [{ id: 'foil', kind: 'foil', name: 'Foil' }],
  elements: [{ ...TITLE, layer: 'foil' }],
};
const PHOTO = {
  format: 'png',
  width: 200,
  height: 100,
  bytes: encodePng(buildBitmap(200, 100, () => [200, 30, 60, 255])),
};

/** Returns the rows of the open Layers panel, from front to back. */
function getRows() {
  return screen.queryAllByRole('button').filter(({ props }) => props.accessibilityActions?.[0].name === 'moveForward');
}

function listRowLabels() {
  return getRows().map(({ props }) => props.accessibilityLabel);
}

async function pressInOrder(...names) {
  for (const name of names) await press(name);
}

async function openLayers(fields, options = {}) {
  await launchEditor(buildDocument(fields), options);
  await press('Layers');
  await screen.findByText('Elements · front to back');
}

describe('the insert bar', () => {
  it('adds each type of element without a problem, and a background at the back', async () => {
    const { imagePicker } = await launchEditor(buildDocument({ die: { w: 100, h: 220 } }), { isPro: true });
    imagePicker.pickImage.mockResolvedValue(PHOTO);
    const buttonSequences = [
      ['Text'],
      ['Barcode'],
      ['QR'],
      ['Table'],
      ['Image', /^Photos/],
      ['Shape', 'Star'],
      ['Shape', /^Background/],
    ];
    for (const names of buttonSequences) await pressInOrder(...names, 'Done');

    await press('Layers');
    expect(listRowLabels()).toEqual([
      'Star, Shape',
      'Image, Image',
      'Table, Table',
      'QR code, QR',
      'EAN-13, Barcode',
      'Your text, Text · 36 pt',
      'Background, Shape · locked',
    ]);
  });

  it('selects the existing background instead of adding a second one', async () => {
    await launchEditor(buildDocument());
    await pressInOrder('Shape', /^Background/, 'Done', 'Shape', /^Background/, 'Layers');
    expect(listRowLabels()).toEqual(['Background, Shape · locked']);
    expect(getRows()[0]).toBeSelected();
  });

  it('finds a symbol of any category by name', async () => {
    await launchEditor(buildDocument());
    await pressInOrder('Shape', /^Symbols/);
    await fill('Search symbols', 'flamm');
    await pressInOrder('Flammable (GHS02)', 'Layers');
    expect(listRowLabels()).toEqual(['Flammable (GHS02), Shape']);
  });

  it('is busy while an image is read, and adds nothing when it is damaged', async () => {
    const { imagePicker } = await launchEditor(buildDocument());
    let rejectImage;
    imagePicker.pickImage.mockReturnValue(new Promise((_resolve, reject) => (rejectImage = reject)));
    await pressInOrder('Image', /^Files/);
    expect(screen.getByRole('button', { name: 'Image' })).toBeBusy();

    await act(async () => rejectImage(new Error('Loading bitmap failed')));
    expect(screen.getByText(/^That image could not be read/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('refuses an image that would take the label file over its limit', async () => {
    const { imagePicker } = await launchEditor(buildDocument());
    imagePicker.pickImage.mockResolvedValue({ ...PHOTO, bytes: new Uint8Array(80_000_000) });
    await pressInOrder('Image', /^Files/);
    expect(screen.getByText(/would be larger than 100 MB/)).toBeVisible();
  });

  it('opens the Paywall for a table without Pro', async () => {
    await launchEditor(buildDocument());
    await press('Table');
    expect(await screen.findByText('Add tables that stay aligned as text changes.')).toBeVisible();
  });
});

describe('the element list', () => {
  it('names the most severe problem of an element', async () => {
    await openLayers({ elements: [{ type: 'barcode', x: 0, payload: '4006381333932' }] });
    expect(listRowLabels()).toEqual(['EAN-13, Barcode, Invalid barcode']);
  });

  it('reorders through an accessibility action', async () => {
    await openLayers({ elements: [PANEL, TITLE] });
    fireEvent(getRows()[1], 'accessibilityAction', { nativeEvent: { actionName: 'moveForward' } });
    await flushPromises();
    expect(listRowLabels()).toEqual(['Panel, Shape', 'Fig, Text · 12 pt']);
  });

  it('hides, renames and locks an element', async () => {
    await openLayers({ elements: [PANEL] });
    await pressInOrder('Hide Panel', /^Panel,/, 'More for Panel', 'Rename');
    await fill('Name', 'Band');
    await pressInOrder('Save', 'More for Band', 'Lock');
    expect(listRowLabels()).toEqual(['Band, Shape · hidden · locked']);
  });

  it('shows and unlocks an element', async () => {
    await openLayers({ elements: [{ ...PANEL, hidden: true, locked: true }] });
    await pressInOrder('Show Panel', 'Unlock Panel');
    expect(listRowLabels()).toEqual(['Panel, Shape']);
  });

  it('leads to the inspector of a hidden and locked element', async () => {
    await openLayers({ elements: [{ ...TITLE, hidden: true, locked: true }] });
    await pressInOrder(/^Fig,/, 'Edit Fig');
    expect(screen.getByDisplayValue('Fig')).toBeVisible();
  });
});

describe('spot layers', () => {
  it('open the Paywall without Pro', async () => {
    await openLayers({});
    await press('Foil');
    expect(await screen.findByText('Add foil, varnish, white ink and a die line.')).toBeVisible();
  });

  it('take a white ink copy behind its original', async () => {
    await openLayers({ elements: [TITLE] }, { isPro: true });
    await pressInOrder(/^Fig,/, 'White ink', /^Copy “Fig” here/);
    expect(listRowLabels()).toEqual(['Fig, Text · 12 pt', 'Fig, Text · 12 pt, White ink']);
  });

  it('give an element back to the artwork', async () => {
    await openLayers(FOIL_LABEL, { isPro: true });
    await pressInOrder(/^Fig,/, 'Foil', /^Move “Fig” to the artwork/);
    expect(listRowLabels()).toEqual(['Fig, Text · 12 pt']);
  });

  it('accept only an unused name for a second foil', async () => {
    await openLayers(FOIL_LABEL, { isPro: true });
    await pressInOrder('Foil', 'Add another layer like this', 'Foil 2', /^Rename/);
    await fill('Name', 'foil');
    expect(screen.getByText('Another layer has this name')).toBeVisible();
    await fill('Name', 'Silver');
    await press('Save');
    expect(screen.getByRole('button', { name: 'Silver' })).toBeVisible();
  });

  it('ask what to do with their elements on removal', async () => {
    await openLayers(FOIL_LABEL, { isPro: true });
    await pressInOrder('Foil', 'Remove layer', 'Move it to the artwork');
    expect(listRowLabels()).toEqual(['Fig, Text · 12 pt']);
  });
});
