import { buildDocument } from '../../../test/support/documents';
import { buildPlan } from '../../../test/support/plans';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { openDocument } from '../../store/editor/session';
import { deliverFile } from './outputActions';

const FILE = { name: 'Labels.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) };
const EARLIER_RANGE = { prefix: 'B-', first: 1, last: 9, step: 1 };
const RUN_RANGE = { prefix: 'A-', first: 11, last: 13, step: 1 };
const DOCUMENT = buildDocument({
  elements: [{ type: 'text', content: '{{serial}}' }],
  dataSource: { serial: { start: 11, step: 1, pad: 4, prefix: 'A-' }, serialCount: 3 },
  outputSerials: [EARLIER_RANGE],
});

async function launchWithOpenDocument() {
  const app = await launchStore({ documents: [DOCUMENT, buildDocument({ id: 'other' })] });
  await app.dispatch(openDocument(DOCUMENT.id));
  return {
    ...app,
    deliverRun: (format) => app.dispatch(deliverFile(FILE, buildPlan(DOCUMENT, { format }))),
    loadStoredRanges: async (id = DOCUMENT.id) => (await app.repository.loadDocument(id)).document.outputSerials,
  };
}

it('stores the serials of a run that was sent to the printer', async () => {
  const app = await launchWithOpenDocument();
  await app.deliverRun('print');
  expect(await app.loadStoredRanges()).toEqual([EARLIER_RANGE, RUN_RANGE]);
});

it('has stored the serials while the share sheet is still open', async () => {
  const app = await launchWithOpenDocument();
  app.services.sharing.shareFile.mockReturnValue(new Promise(() => undefined));
  void app.deliverRun('zpl');
  await advanceTime();
  expect(await app.loadStoredRanges()).toEqual([EARLIER_RANGE, RUN_RANGE]);
});

it('keeps no serials of a cancelled print', async () => {
  const app = await launchWithOpenDocument();
  app.services.printer.printPdf.mockResolvedValue('cancelled');
  await app.deliverRun('print');
  expect(await app.loadStoredRanges()).toEqual([EARLIER_RANGE]);
});

it('keeps no serials of a file that could not be shared', async () => {
  const app = await launchWithOpenDocument();
  app.services.sharing.shareFile.mockRejectedValue(new Error('No space left'));
  await app.deliverRun('zpl');
  expect(await app.loadStoredRanges()).toEqual([EARLIER_RANGE]);
});

it('does not change a document that opened before the print was cancelled', async () => {
  const app = await launchWithOpenDocument();
  app.services.printer.printPdf.mockImplementation(() => app.dispatch(openDocument('other')).then(() => 'cancelled'));
  await app.deliverRun('print');
  expect(await app.loadStoredRanges('other')).toEqual([]);
});

it.each([
  ['print', 'Printing could not start. Try again, or export a PDF and print that.'],
  ['png', 'The file could not be shared. Check that your device has free space, then try again.'],
])('reports a system failure of the %s format', async (format, expectedMessage) => {
  const app = await launchWithOpenDocument();
  app.services.printer.printPdf.mockRejectedValue(new Error('No print service'));
  app.services.sharing.shareFile.mockRejectedValue(new Error('No space left'));
  await app.deliverRun(format);
  expect(app.getMessage()).toBe(expectedMessage);
});
