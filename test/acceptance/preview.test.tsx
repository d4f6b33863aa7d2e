import { act, screen } from '@testing-library/react-native';
import * as recordChecks from '../../src/engine/render/checkRecords';
import { fill, launchEditor, press } from '../support/app';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { buildDocument } from '../support/documents';
import { readProof } from '../support/proof';

const VALID_ROW = ['2001234567893', '1'];
const MISTYPED_ROW = ['4006381333932', '1'];

async function launchPreview(rows, { symbology = 'ean13', quantityColumn = null } = {}) {
  const dataSource = { headers: ['Code', 'Qty'], rows, quantityColumn };
  await launchEditor(buildDocument({ elements: [{ type: 'barcode', symbology, payload: '{{Code}}' }], dataSource }), {
    isPro: true,
  });
  await press('Preview');
}

async function scanProof() {
  const bitmap = await readProof();
  // An autosave can finish meanwhile.
  const [{ text }] = await act(() => decodeBarcodes(bitmap));
  return text;
}

it('returns to the Editor with the element of a problem selected', async () => {
  await launchEditor(buildDocument({ elements: [{ type: 'text', x: 0, content: 'Plum' }] }));
  await press('Preview');
  await press(/Outside safe area/);
  expect(await screen.findByDisplayValue('Plum')).toBeVisible();
});

it('rasterises the record that the stepper shows', async () => {
  await launchPreview([VALID_ROW, ['4006381333931', '1']]);
  await screen.findByText('Ready to print');
  await press('Next record');
  expect(await scanProof()).toBe('4006381333931');
});

it('jumps to the record of a chip', async () => {
  await launchPreview([VALID_ROW, VALID_ROW, MISTYPED_ROW]);
  await press('Record 3');
  expect(screen.getByText('Record 3 of 3')).toBeVisible();
});

it('leaves a skipped record out of the run', async () => {
  await launchPreview([MISTYPED_ROW, VALID_ROW, VALID_ROW]);
  await press('Skip record');
  expect(await screen.findByText('Ready to print')).toBeVisible();
  expect(screen.getByText('2 labels')).toBeVisible();
});

it('checks again after a failing record is edited', async () => {
  await launchPreview([VALID_ROW, MISTYPED_ROW]);
  await press('Fix record 2');
  await fill('Code', '4006381333931');
  await press('Save');
  expect(await screen.findByText('Ready to print')).toBeVisible();
});

it.each([
  ['Restore leading zeros', '0041234567891'],
  ['Add check digits', '0412345678910'],
])('solves a short UPC-A with "%s"', async (fix, expectedScan) => {
  await launchPreview([['41234567891', '1']], { symbology: 'upca' });
  await press(fix);
  expect(await scanProof()).toBe(expectedScan);
});

it('lists the rows that have a bad quantity', async () => {
  await launchPreview([VALID_ROW, ['2001234567893', '-1'], ['2001234567893', 'x']], { quantityColumn: 'Qty' });
  await screen.findByText('Invalid quantity');
  expect(screen.getAllByText(/^Row \d$/).map((chip) => chip.props.children)).toEqual(['Row 2', 'Row 3']);
});

describe('with a quantity column', () => {
  beforeEach(() =>
    launchPreview(
      [
        ['2001234567893', '4'],
        ['4006381333932', '30'],
        ['4006381333933', '2'],
      ],
      { quantityColumn: 'Qty' },
    ),
  );

  it('counts an error once for its row', async () => {
    expect(await screen.findByText('Problems in 2 rows')).toBeVisible();
    expect(screen.getByText('2 errors')).toBeVisible();
  });

  it('jumps to the first record of the row of a chip', async () => {
    await press('Row 3');
    expect(screen.getByText('Record 35 of 36')).toBeVisible();
  });

  it('skips every label of the failing rows', async () => {
    await press('Skip all 2');
    expect(await screen.findByText('4 labels')).toBeVisible();
  });

  it('names the row that blocks Print / Export', async () => {
    await press('Continue anyway');
    expect(await screen.findByText('EAN-13 in row 2')).toBeVisible();
  });
});

it('mounts only the first chips of thousands of failing records', async () => {
  await launchPreview([VALID_ROW, ...Array(3000).fill(MISTYPED_ROW)]);
  await screen.findByText('Skip all 3,000');
  expect(screen.getAllByText(/^#\d+$/)).toHaveLength(10);
});

it('aborts the check when the user leaves', async () => {
  const checkSpy = jest.spyOn(recordChecks, 'checkRecords').mockReturnValueOnce(new Promise(() => undefined));
  await launchPreview([VALID_ROW, VALID_ROW]);
  await screen.findByRole('progressbar', { name: 'Checking 2 labels…' });
  await press('Back');
  expect(checkSpy.mock.lastCall[0].signal.aborted).toBe(true);
});
