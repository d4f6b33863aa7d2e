import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createSheetStock } from '../../src/engine/document/customStock';
import { createDocumentRepository } from '../../src/services/documents/documentRepository';
import { fill, launchApp, launchEditor, openTab, press } from '../support/app';
import { buildDocument } from '../support/documents';
import { findEditorTitle, listCardNames } from '../support/library';
import { waitUntilSaved } from '../support/savedDocument';
import { buildPickedFile } from '../support/testServices';

const BACKGROUND = { type: 'shape', x: -1.5, y: -1.5, w: 53, h: 33 };
const TEXT = { type: 'text', x: 3, y: 3, w: 44, h: 8, size: 12 };

/** Presses the button with that name, and returns the only stored document once the Editor shows it. */
async function createLabel({ files, keyValueStore }, buttonName = 'Create label') {
  await press(buttonName);
  await screen.findAllByTestId('canvas-layer');
  const repository = createDocumentRepository(files, keyValueStore);
  const [{ id }] = await repository.listSummaries();
  return (await repository.loadDocument(id)).document;
}

async function openNewLabel(options = {}) {
  const services = await launchApp(options);
  await press('New label');
  return services;
}

async function openLabelSettings(fields = {}) {
  const services = await launchEditor(buildDocument(fields));
  await press(/Name and settings/);
  await press('Label settings');
  return services;
}

describe('New label', () => {
  it('acceptance check 1: a new 50 × 30 mm rectangle has rulers that read 50 and 30 mm, and is in the Library', async () => {
    const services = await openNewLabel();
    await press('Rectangle');
    await fill('Width', '50');
    await fill('Height', '30');
    expect((await createLabel(services)).die).toMatchObject({ shape: 'rect', w: 50, h: 30 });
    expect(within(screen.getByRole('img', { name: 'Label width: 50 mm' })).getByText('50')).toBeVisible();
    expect(within(screen.getByRole('img', { name: 'Label height: 30 mm' })).getByText('30')).toBeVisible();

    await press('Back');
    expect(listCardNames()).toEqual(['My label']);
  });

  it('stores a size typed in fractions of an inch as exact millimetres on Letter', async () => {
    const services = await openNewLabel({ languageTag: 'en-US' });
    await fill('Width', '2 5/8');
    await fill('Height', '¾');
    expect(await createLabel(services)).toMatchObject({
      unit: 'in',
      die: { w: expect.closeTo(66.675, 9), h: expect.closeTo(19.05, 9) },
      customStock: { kind: 'sheet', pageW: 215.9 },
    });
  });

  it('creates a landscape label on an address roll found by its code', async () => {
    const services = await openNewLabel();
    await press('All 17');
    await fill('Search maker, code or size', '30252');
    await press('DYMO 99010');
    expect(await createLabel(services)).toMatchObject({
      stockId: 'dymo-99010',
      customStock: null,
      die: { shape: 'rounded', w: 89, h: 28, radius: 1 },
    });
  });

  it('blocks Create for as long as a field shows a size over the limit', async () => {
    await openNewLabel();
    fireEvent.changeText(screen.getByLabelText('Width'), '1200');
    expect(screen.getByText('Enter 5 to 1000')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create label' })).toBeDisabled();

    await press('Avery L7160');
    expect(screen.getByRole('button', { name: 'Create label' })).toBeEnabled();
  });

  it('says that a size does not fit the paper', async () => {
    await openNewLabel();
    await fill('Width', '300');
    expect(screen.getByText(/^This size does not fit on A4/)).toBeVisible();
  });

  it('leads through "Use a template" to the Editor, and creates no blank label', async () => {
    await openNewLabel();
    await openTab('Use a template');
    await press('Jam seal');
    expect(await screen.findByRole('button', { name: 'Jam seal, Ø 60 mm. Name and settings' })).toBeVisible();

    await press('Back');
    await openTab('Library');
    expect(listCardNames()).toEqual(['Jam seal']);
  });

  it('numbers the default name when a label already has it', async () => {
    await launchApp({ documents: [buildDocument({ name: 'My label' })] });
    await press('New');
    await press('Create label');
    expect(await findEditorTitle('My label 2')).toBeVisible();
  });

  it('gives a label created in Japanese a Japanese name and font', async () => {
    const services = await launchApp({ languageTag: 'ja-JP' });
    await press('新規ラベル');
    expect(await createLabel(services, 'ラベルを作成')).toMatchObject({ name: 'マイラベル', cjkFont: 'noto-sans-jp' });
  });
});

describe('Label settings', () => {
  it('scales the artwork to a new size and keeps its background full bleed', async () => {
    const services = await openLabelSettings({ elements: [BACKGROUND, TEXT] });
    await fill('Width', '120');
    await fill('Height', '60');
    await press('Apply changes');
    await waitUntilSaved(services, {
      elements: [
        { x: -1.5, w: 123 },
        { x: 16, y: 6, w: 88, size: 24 },
      ],
    });
  });

  it('leaves the artwork unchanged when scaling is switched off', async () => {
    const services = await openLabelSettings({ elements: [TEXT] });
    await press('Avery L7163');
    await press('Scale artwork to fit');
    await press('Apply changes');
    await waitUntilSaved(services, { stockId: 'avery-l7163', elements: [TEXT] });
  });

  it('undoes all applied changes in one step', async () => {
    await openLabelSettings({ elements: [TEXT] });
    await fill('Name', 'Fig jam');
    await press('Herma 4477');
    await fill('Bleed', '3');
    await press('Apply changes');
    expect(screen.getByRole('button', { name: 'Fig jam, Ø 60 mm. Name and settings' })).toBeVisible();

    await press('Undo');
    expect(await findEditorTitle('Test label')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('keeps edited margins when the die shape changes', async () => {
    const services = await openLabelSettings({
      customStock: { ...createSheetStock({ w: 50, h: 30 }, 'a4'), marginTop: 9 },
    });
    await press('Swing tag');
    await fill('Hole diameter', '3');
    await press('Apply changes');
    await waitUntilSaved(services, { die: { shape: 'swing', holeDiameter: 3 }, customStock: { marginTop: 9 } });
  });

  it.each([
    ['Apply changes', 'Fig jam'],
    ['Discard changes', 'Test label'],
  ])('asks before closing with a new name, and "%s" leaves the name "%s"', async (answer, expectedName) => {
    await openLabelSettings();
    await fill('Name', 'Fig jam');
    await press('Close');
    expect(screen.getByText('Apply your changes?')).toBeOnTheScreen();

    await press(answer);
    expect(await findEditorTitle(expectedName)).toBeVisible();
  });

  it('does not apply its changes to a label file that opens meanwhile', async () => {
    const { incomingFiles } = await openLabelSettings();
    await fill('Width', '80');
    const file = JSON.stringify(buildDocument({ id: 'plum', name: 'Plum', elements: [TEXT] }));
    act(() => incomingFiles.emit(buildPickedFile('Plum.peelpress', file)));
    expect(await findEditorTitle('Plum')).toBeVisible();

    await press('Back');
    expect(listCardNames()).toEqual(['Plum', 'Test label']);
  });
});
