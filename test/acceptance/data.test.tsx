import { act, fireEvent, screen } from '@testing-library/react-native';
import { fill, press } from '../support/app';
import { decodeBitmap, getDifferenceRatio } from '../support/bitmaps';
import { buildWorkbook } from '../support/dataFiles';
import { buildRollLabel, exportRunLines, importFile, launchData, waitUntilImported } from '../support/dataScreen';
import { exportTestFile } from '../support/export';
import { readProof } from '../support/proof';
import { waitUntilSaved } from '../support/savedDocument';
import { buildPickedFile } from '../support/testServices';

const FRUIT = {
  headers: ['Name', 'Qty'],
  rows: [
    ['Fig', '2'],
    ['Plum', '0'],
    ['Pear', '1'],
  ],
};

function buildNameLabel(dataSource = undefined) {
  return buildRollLabel({ elements: [{ type: 'text', content: '{{Name}}' }], dataSource });
}

async function chooseSetting(settingName, optionName) {
  await press(settingName);
  await press(optionName);
  await waitUntilImported();
}

/** Draws the label's only text with each of `names` typed in place of its token, at the proof's resolution. */
function drawNames({ elements: [text] }, names) {
  return Promise.all(
    names.map(async (name) => {
      const document = buildRollLabel({ elements: [{ ...text, content: name }] });
      return { name, bitmap: decodeBitmap(await exportTestFile(document, { format: 'png', dpi: 600 })) };
    }),
  );
}

it('acceptance check 6: the Preview stepper shows the three names of a CSV with a placed Name field', async () => {
  const services = await launchData(buildRollLabel());
  await importFile(services, 'Name\nFig\nPlum\nPear\n');
  await press('Add field');
  await press('Name');
  await press('New text');
  const document = await waitUntilSaved(services, { elements: [{ content: '{{Name}}' }] });
  const references = await act(() => drawNames(document, ['Pear', 'Plum', 'Fig']));

  const shownNames = [];
  for (const controlNames of [['Back', 'Preview'], ['Next record'], ['Next record']]) {
    for (const controlName of controlNames) await press(controlName);
    const proof = await readProof();
    shownNames.push(references.find(({ bitmap }) => getDifferenceRatio(bitmap, proof) === 0)?.name);
  }
  expect(shownNames).toEqual(['Fig', 'Plum', 'Pear']);
});

it('acceptance check 9: a serial with prefix A- and padding 4 numbers three labels', async () => {
  const services = await launchData(buildRollLabel());
  await press('Serial numbers only');
  const settings = { Start: '1', Step: '1', Padding: '4', Prefix: 'A-', 'Number of labels': '3' };
  for (const [label, text] of Object.entries(settings)) await fill(label, text);
  await press('Add it');
  await press('New text');
  expect(await exportRunLines(services)).toEqual(['A-0001', 'A-0002', 'A-0003']);
});

describe('importing', () => {
  it('shows its progress before it reads the file', async () => {
    const services = await launchData(buildNameLabel());
    const progressCounts = [];
    await importFile(services, '', {
      readBytes() {
        progressCounts.push(screen.queryAllByText('Reading your file…').length);
        return buildPickedFile('products.csv', 'Name\nFig').readBytes();
      },
    });
    expect(progressCounts).toEqual([1]);
  });

  it('names the cause of a refusal and keeps the previous data', async () => {
    const services = await launchData(buildNameLabel(FRUIT));
    await importFile(services, 'Name,Qty\n');
    expect(screen.getByText('There are column names, but no rows under them.')).toBeVisible();
    await press('Close');
    expect(await exportRunLines(services)).toEqual(['Fig', 'Plum', 'Pear']);
  });

  it('reads the file again as Shift_JIS', async () => {
    const services = await launchData(buildNameLabel());
    await importFile(services, [...Buffer.from('Name\n'), 0x94, 0x7e]);
    await chooseSetting('Encoding', 'Japanese (Shift_JIS)');
    expect(await exportRunLines(services)).toEqual(['梅']);
  });

  it('asks for the file again to change the format of a reopened label', async () => {
    const services = await launchData(buildNameLabel(FRUIT));
    await press('File format');
    expect(screen.getByText(/choose the file again/)).toBeVisible();
    await importFile(services, 'Fruit\nName\nQuince');
    await chooseSetting('Header row', 'Row 2');
    expect(await exportRunLines(services)).toEqual(['Quince']);
  });

  it.each([
    ['Keep my edits', ['Fig', 'Plum', 'Pear']],
    ['Discard and import', ['Quince']],
  ])('applies the answer "%s" when a file would replace edited cells', async (answer, expectedLines) => {
    const services = await launchData(buildNameLabel({ ...FRUIT, hasEditedCells: true }));
    await importFile(services, 'Name\nQuince');
    await press(answer);
    expect(await exportRunLines(services)).toEqual(expectedLines);
  });

  it('lists an error cell of a workbook until it is edited', async () => {
    const services = await launchData(buildNameLabel());
    await importFile(services, buildWorkbook([{ rows: [['Name'], ['Fig'], [{ t: 'e', v: 42 }]] }]));
    await press('A3');
    await fill('Name', 'Plum');
    await press('Save');
    expect(screen.getByRole('row', { name: 'Row 2 · Plum' })).toBeVisible();
    expect(screen.queryByText(/shows an error/)).toBeNull();
  });
});

it('maps an unknown field to a column, and keeps that mapping for the next file', async () => {
  const services = await launchData(buildNameLabel({ headers: ['Price', 'Product name'], rows: [['4.50', 'Fig']] }));
  await press('Name, unknown field');
  await press('Suggested');
  await importFile(services, 'Product name,Price\nQuince,3.20');
  expect(await exportRunLines(services)).toEqual(['Quince']);
});

it('previews only the first 50 rows of a file', async () => {
  await launchData(buildNameLabel({ headers: ['Name'], rows: Array(51).fill(['Fig']) }));
  fireEvent.scroll(screen.getByRole('row', { name: 'Row 1 · Fig' }), {
    nativeEvent: { contentOffset: { x: 0, y: 2500 } },
  });
  expect(await screen.findByRole('row', { name: 'Row 50 · Fig' })).toBeVisible();
  expect(screen.queryByRole('row', { name: 'Row 51 · Fig' })).toBeNull();
  expect(screen.getByText('First 50 of 51 rows')).toBeVisible();
});

describe('a field with an empty cell', () => {
  beforeEach(() => launchData(buildNameLabel({ headers: ['Name'], rows: [['Fig'], ['']] })));

  it('gives a warning in Preview', async () => {
    for (const name of ['Back', 'Preview']) await press(name);
    expect(await screen.findByText('1 warning')).toBeVisible();
  });

  it('gives no warning once it is marked Optional', async () => {
    for (const name of [/^Name/, 'Optional', 'Close', 'Back', 'Preview']) await press(name);
    expect(await screen.findByText('Ready to print')).toBeVisible();
  });
});

describe('quantities', () => {
  it('repeats each row by its quantity', async () => {
    const services = await launchData(buildNameLabel(FRUIT));
    await chooseSetting('Quantity column', 'Qty');
    expect(await exportRunLines(services)).toEqual(['Fig', 'Fig', 'Pear']);
  });

  it('reports a bad quantity with its row', async () => {
    await launchData(
      buildNameLabel({
        ...FRUIT,
        rows: [
          ['Fig', '2'],
          ['Plum', 'x'],
        ],
        quantityColumn: 'Qty',
      }),
    );
    expect(screen.getByText(/^The quantity in row 2 is “x”/)).toBeVisible();
  });
});

it('lists the serials that were already output', async () => {
  const dataSource = { serial: { start: 4, step: 1, pad: 4, prefix: 'A-' } };
  await launchData(buildRollLabel({ dataSource, outputSerials: [{ prefix: 'A-', first: 1, last: 3, step: 1 }] }));
  expect(screen.getByText('A-0001 – A-0003')).toBeVisible();
});

it('leaves nothing to edit when Pro is refunded while a sheet is open', async () => {
  const { billing } = await launchData(buildNameLabel(FRUIT));
  await press('Quantity column');
  await act(async () => billing.refundPurchase());
  const controls = screen.getAllByRole(/^(button|radio|switch|checkbox)$/);
  expect(controls.map((control) => control.props.accessibilityLabel)).toEqual(['Back', 'Unlock Pro']);
});
