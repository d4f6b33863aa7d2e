import { act, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSheetStock } from '../../src/engine/document/customStock';
import { fill, flushPromises, launchEditor, press, receiveFile } from '../support/app';
import { getInkBounds } from '../support/bitmaps';
import { buildDocument } from '../support/documents';
import { rasterizePdf } from '../support/pdf';
import { waitUntilSaved } from '../support/savedDocument';

/** Screen points per millimetre of an A4 sheet on the test phone. */
const A4_SCALE = 1.364;
const AVERY_L7160 = { stockId: 'avery-l7160', die: { w: 63.5, h: 38.1 } };
const DYMO_11354 = { stockId: 'dymo-11354', die: { w: 57, h: 32 } };
const SQUARE = { type: 'shape', x: 5, y: 5, w: 10, h: 10 };

async function openLayout(fields, options = {}) {
  const services = await launchEditor(buildDocument({ elements: [SQUARE], ...fields }), options);
  await press('Layout');
  await screen.findAllByTestId('page-image');
  return services;
}

/** `x` and `y` are millimetres from the top-left corner of an A4 sheet. */
function tapSheet({ x, y }) {
  const event = { state: State.ACTIVE, x: x * A4_SCALE, y: y * A4_SCALE };
  return act(async () => fireGestureHandler(getByGestureTestId('page-tap'), [event]));
}

describe('the start position', () => {
  it('prints the one label of a free user on the tapped cell', async () => {
    const { printer } = await openLayout(AVERY_L7160);
    await tapSheet({ x: 105, y: 110 });
    expect(screen.getByText('Starts at column 2, row 3')).toBeVisible();

    await press('Preview');
    await press('Print / Export');
    await press('Print');
    await waitFor(() => expect(printer.printPdf).toHaveBeenCalled());
    await flushPromises();
    const page = await rasterizePdf(printer.printPdf.mock.lastCall[0].bytes, { dpi: 25.4 });
    expect(getInkBounds(page)).toMatchObject({ x: 78, y: 96 });
  });

  it('adds a sheet when the stepper skips a cell that the run needs', async () => {
    const dataSource = { serial: { start: 1, step: 1, pad: 0, prefix: '' }, serialCount: 21 };
    await openLayout({ ...AVERY_L7160, dataSource }, { isPro: true });
    expect(screen.getByText('21 labels, 1 sheet')).toBeVisible();

    await press('Increase Skip used labels');
    await press('Sheet 2 of 2');
    expect(screen.getByRole('img', { name: 'Sheet 2 of 2' })).toHaveProp('accessibilityHint', '1 label');
  });
});

describe('Fill the sheet', () => {
  it('opens the Paywall for a free user', async () => {
    await openLayout(AVERY_L7160);
    await press('Fill the sheet');
    expect(await screen.findByText('Fill the whole sheet in one print.')).toBeVisible();
  });

  it('follows the start position, and gives Print / Export the same copies', async () => {
    await openLayout(AVERY_L7160, { isPro: true });
    await press('Fill the sheet');
    await tapSheet({ x: 170, y: 70 });
    expect(screen.getByText('16 labels, 1 sheet')).toBeVisible();

    await press('Back');
    await press('Print');
    expect(await screen.findByRole('button', { name: 'Copies' })).toHaveTextContent('16');
  });
});

it('draws the 80 labels on a sheet of a 10,000-record run as one image', async () => {
  const dataSource = { serial: { start: 1, step: 1, pad: 0, prefix: '' }, serialCount: 10_000 };
  await openLayout({ stockId: 'avery-5167', die: { w: 44.45, h: 12.7 }, dataSource }, { isPro: true });
  const sheet = within(screen.getByRole('img', { name: 'Sheet 1 of 125' }));
  expect(await sheet.findAllByTestId('page-image')).toHaveLength(1);
});

it('draws only the range of records that Print / Export has', async () => {
  const dataSource = { serial: { start: 1, step: 1, pad: 0, prefix: '' }, serialCount: 50 };
  await openLayout({ ...AVERY_L7160, dataSource }, { isPro: true });
  for (const name of ['Back', 'Print', 'Range']) await press(name);
  await fill('To', '3');
  await press(/Start position/);
  expect(await screen.findByText('3 labels, 1 sheet')).toBeVisible();
});

describe('a roll design on plain paper', () => {
  it('is drawn on a sheet when Print / Export has that option', async () => {
    await openLayout(DYMO_11354);
    for (const name of ['Back', 'Print', 'Plain paper', /Start position/]) await press(name);
    expect(await screen.findByRole('img', { name: 'Sheet 1 of 1' })).toBeVisible();
  });

  it('skips a cell of the sheet through the stepper', async () => {
    await openLayout(DYMO_11354);
    await press('Plain paper');
    await press('Increase Skip used labels');
    expect(screen.getByText('Starts at column 2, row 1')).toBeVisible();
  });

  it('prints on the tapped cell', async () => {
    const { printer } = await openLayout(DYMO_11354);
    await press('Plain paper');
    await tapSheet({ x: 105, y: 60 });
    for (const name of ['Back', 'Print']) await press(name);
    const page = await rasterizePdf(await receiveFile(printer.printPdf, 'Print'), { dpi: 254 });
    expect(getInkBounds(page)).toMatchObject({ x: 815, y: 500 });
  });
});

describe('a custom stock', () => {
  it('saves an edited grid', async () => {
    const services = await openLayout({});
    await press(/Edit grid/);
    await fill('Columns', '4');
    await fill('Left margin', '3,5');
    await fill('Pitch across', '51');
    await press('Cut lines');
    await press('Apply changes');
    await waitUntilSaved(services, { customStock: { cols: 4, rows: 8, marginLeft: 3.5, pitchX: 51, cutLines: true } });
  });

  it('refuses a grid that leaves the page, and gives the reason', async () => {
    await openLayout({});
    await press(/Edit grid/);
    await fill('Columns', '4');
    expect(screen.getByText('The last column runs 26 mm off the right of the page.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply changes' })).toBeDisabled();
  });

  it('resets an edited grid to the automatic one', async () => {
    const services = await openLayout({
      customStock: { ...createSheetStock({ w: 50, h: 30 }, 'a4'), cols: 2, marginTop: 9 },
    });
    await press(/Edit grid/);
    await press('Reset to automatic');
    await press('Apply changes');
    await waitUntilSaved(services, { customStock: { cols: 3, marginTop: 18 } });
  });
});
