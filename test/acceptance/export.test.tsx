import { fireEvent, screen, within } from '@testing-library/react-native';
import * as recordChecks from '../../src/engine/render/checkRecords';
import { fill, launchApp, launchEditor, press, receiveFile } from '../support/app';
import { decodeBitmap } from '../support/bitmaps';
import * as bottomSheet from '../support/bottomSheetMock';
import { importFile } from '../support/dataScreen';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { buildDocument } from '../support/documents';
import { extractPdfText, getPdfPageSizes, matchLengths, measureInk } from '../support/pdf';
import { createTestServices } from '../support/testServices';

const SOLID_LABEL = buildDocument({
  die: { bleed: 0 },
  elements: [{ type: 'shape', x: 0, y: 0, w: 50, h: 30, ignoreSafeArea: true }],
});
const MISTYPED_LABEL = buildDocument({ elements: [{ type: 'barcode', payload: '4006381333932' }] });

function buildSerialRun(serialCount) {
  const serial = { start: 1, step: 1, pad: 4, prefix: 'A-' };
  return buildDocument({
    elements: [{ type: 'text', content: '{{serial}}' }],
    dataSource: { fileName: '', serial, serialCount },
  });
}

async function launchExport(document, options = {}) {
  const services = await launchEditor(document, options);
  await press('Print');
  return services;
}

async function extractWords(pdfBytes) {
  return (await extractPdfText(pdfBytes)).split(/\s+/);
}

describe('errors', () => {
  it('acceptance check 3: typing 4006381333932 shows "Check digit should be 1" and blocks Export', async () => {
    await launchEditor(buildDocument());
    await press('Barcode');
    await fill('Barcode value', '4006381333932');
    expect(screen.getByText('Check digit should be 1')).toBeVisible();

    await press(/^Print/);
    await press('PDF');
    expect(await screen.findByText('Check digit should be 1')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('blocks Export while an image file is missing', async () => {
    await launchExport(buildDocument({ elements: [{ type: 'image' }] }));
    await press('PDF');
    expect(await screen.findByRole('button', { name: 'Export PDF', disabled: true })).toBeVisible();
  });

  it('outputs the right check digit after the override', async () => {
    const { sharing } = await launchExport(MISTYPED_LABEL);
    await press('PNG');
    await press('Export anyway');
    const png = await receiveFile(sharing.shareFile, 'Print as 4006381333931');
    expect(await decodeBarcodes(decodeBitmap(png))).toMatchObject([{ text: '4006381333931' }]);
  });

  it('offers first to skip the failing records of a run', async () => {
    const document = buildDocument({
      elements: [
        { type: 'text', content: '{{Name}}' },
        { type: 'barcode', payload: '{{EAN}}', showText: false },
      ],
      dataSource: {
        headers: ['Name', 'EAN'],
        rows: [
          ['Fig', '4006381333931'],
          ['Plum', '4006381333932'],
          ['Pear', '2001234567893'],
        ],
      },
    });
    const { printer } = await launchExport(document, { isPro: true });
    await press('Print anyway');
    const [firstChoice] = within(screen.getByLabelText('1 record has an error')).getAllByRole('button');
    expect(firstChoice).toHaveAccessibleName('Skip 1 and print the rest');
    expect(await extractWords(await receiveFile(printer.printPdf, 'Skip 1 and print the rest'))).toEqual([
      'Fig',
      'Pear',
    ]);
  });

  it('asks about an error when Print is pressed before the check has finished', async () => {
    const checkSpy = jest.spyOn(recordChecks, 'checkRecords').mockReturnValue(new Promise(() => undefined));
    await launchExport(MISTYPED_LABEL);
    await press('Print');
    checkSpy.mockRestore();
    expect(await screen.findByRole('button', { name: 'Print as 4006381333931' })).toBeVisible();
  });

  it('blocks only the resolution at which a barcode does not fit', async () => {
    await launchExport(buildDocument({ elements: [{ type: 'barcode', w: 32 }] }));
    await press('PNG');
    await screen.findByText('True size, no problems');
    await press('150');
    expect(await screen.findByText(/^It does not fit at this resolution\. Make it at least 38\.27 ×/)).toBeVisible();
  });
});

describe('sheets', () => {
  it('gives the printer an A4 page with the label at its cell and true size', async () => {
    const { printer } = await launchExport(SOLID_LABEL);
    const pdf = await receiveFile(printer.printPdf, 'Print');
    expect(await getPdfPageSizes(pdf)).toEqual([{ w: 210, h: 297 }]);
    expect(await measureInk(pdf)).toEqual(matchLengths({ x: 27, y: 18, w: 50, h: 30 }));
  });

  it('applies the printer calibration', async () => {
    const services = createTestServices();
    const printerCalibration = { offsetX: 2, offsetY: -1, scaleX: 1, scaleY: 1 };
    await services.keyValueStore.setItem('settings', JSON.stringify({ printerCalibration }));
    await launchExport(SOLID_LABEL, { services });
    const pdf = await receiveFile(services.printer.printPdf, 'Print');
    expect(await measureInk(pdf)).toMatchObject(matchLengths({ x: 29, y: 17 }));
  });

  it('acceptance check 8: 20 rows after 5 skipped cells of 3 × 7 take 2 pages from column 3, row 2', async () => {
    const document = buildDocument({
      die: { w: 63.5, h: 38.1, bleed: 0 },
      elements: [
        { type: 'shape', x: 0, y: 0, w: 63.5, h: 4 },
        { type: 'text', content: '{{Name}}' },
      ],
    });
    const services = await launchEditor(document, { isPro: true });
    for (const name of [/Name and settings/, 'Label settings', 'Avery L7160', 'Apply changes', 'Data'])
      await press(name);
    await importFile(services, `Name\n${'Fig\n'.repeat(20)}`);
    for (const name of ['Back', 'Print', 'Batch PDF', /Start position/]) await press(name);
    await press('Skip used labels');
    await fill('Skip used labels', '5');
    await press('Done');
    await press('Done');

    const pdf = await receiveFile(services.sharing.shareFile, 'Export batch PDF');
    const secondRowBottom = 91;
    expect(await getPdfPageSizes(pdf)).toHaveLength(2);
    expect(await measureInk(pdf, { maxY: secondRowBottom })).toMatchObject(
      matchLengths({ x: 139.29, y: 53.25, w: 63.5 }),
    );
  });
});

describe('free limits', () => {
  it('prints only the current record', async () => {
    const { printer } = await launchExport(buildSerialRun(3));
    await press('Next record');
    expect(await extractWords(await receiveFile(printer.printPdf, 'Print'))).toEqual(['A-0002']);
  });

  it('locks the Pro formats and options', async () => {
    await launchExport(buildSerialRun(3));
    const listLocks = () =>
      screen
        .getAllByHintText('Needs Peelpress Pro')
        .map((control) => within(control).getAllByText(/./)[0].props.children);
    expect(listLocks()).toEqual(['Batch PDF', 'Separations', 'SVG', 'ZPL', 'All', 'Range', 'Copies']);
    await press('PDF');
    expect(listLocks()).toEqual(['Batch PDF', 'Separations', 'SVG', 'ZPL', '600', '1200', 'CMYK']);
  });

  it('opens the Paywall from a locked format', async () => {
    await launchExport(SOLID_LABEL);
    await press('ZPL');
    expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeVisible();
  });
});

describe('runs', () => {
  it.each([
    ['Continue from A-0004', ['A-0004', 'A-0005', 'A-0006']],
    ['Reprint the same numbers', ['A-0001', 'A-0002', 'A-0003']],
  ])('offers "%s" for serials that were output before a restart', async (choice, expectedSerials) => {
    const services = await launchExport(buildSerialRun(3), { isPro: true });
    await receiveFile(services.printer.printPdf, 'Print');
    screen.unmount();

    await launchApp({ services });
    await press('Test label');
    await press('Print');
    await press('Batch PDF');
    await press('Export batch PDF');
    expect(await extractWords(await receiveFile(services.sharing.shareFile, choice))).toEqual(expectedSerials);
  });

  it('outputs nothing of a cancelled run', async () => {
    const { printer } = await launchExport(buildSerialRun(100_000), { isPro: true });
    fireEvent.press(screen.getByRole('button', { name: 'Print' }));
    await screen.findByText(/^Label [\d,]{2,} of 100,000$/);
    await press('Cancel');

    await press('Range');
    await fill('To', '2');
    expect(await extractWords(await receiveFile(printer.printPdf, 'Print'))).toEqual(['A-0001', 'A-0002']);
  });

  it('does not print while the range ends after the last record', async () => {
    await launchExport(buildSerialRun(3), { isPro: true });
    await press('Range');
    fireEvent.changeText(screen.getByLabelText('To'), '4');
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });

  it('lets the user leave a range after the run has shrunk to one record', async () => {
    const document = buildDocument({
      elements: [{ type: 'barcode', payload: '{{EAN}}' }],
      dataSource: {
        headers: ['EAN', 'Qty'],
        rows: [
          ['4006381333931', '1'],
          ['4006381333932', '1'],
        ],
        quantityColumn: 'Qty',
      },
    });
    await launchExport(document, { isPro: true });
    for (const name of ['Range', 'Fix', 'Fix row 2']) await press(name);
    await fill('Qty', '0');
    for (const name of ['Save', 'Print / Export', 'All']) await press(name);
    expect(await screen.findByRole('button', { name: 'Print', disabled: false })).toBeVisible();
  });

  it('prints when the progress sheet never reports that it has opened', async () => {
    const { BottomSheetModal } = bottomSheet;
    const sheetSpy = jest
      .spyOn(bottomSheet, 'BottomSheetModal')
      .mockImplementation((props) => <BottomSheetModal {...props} onChange={() => undefined} />);
    const { printer } = await launchExport(SOLID_LABEL);
    const pdf = await receiveFile(printer.printPdf, 'Print');
    screen.unmount();
    sheetSpy.mockRestore();
    expect(await getPdfPageSizes(pdf)).toHaveLength(1);
  });

  it('cannot be closed while the print dialog is open', async () => {
    const { printer } = await launchExport(SOLID_LABEL);
    printer.printPdf.mockReturnValue(new Promise(() => undefined));
    await receiveFile(printer.printPdf, 'Print');
    await press('Close');
    expect(screen.getByRole('heading', { name: 'Print / Export' })).toBeVisible();
  });
});
