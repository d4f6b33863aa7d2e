import { act, screen, waitFor } from '@testing-library/react-native';
import { flushPromises, launchEditor, press } from './app';
import { buildDocument } from './documents';
import { extractPdfText } from './pdf';
import { buildPickedFile } from './testServices';

/** Opens the Data screen of `document` as a Pro user. */
export async function launchData(document) {
  const services = await launchEditor(document, { isPro: true });
  await press('Data');
  return services;
}

/** Polls inside `act`, because `waitFor` would return while the new table still has a render scheduled. */
export async function waitUntilImported() {
  while (screen.queryByText('Reading your file…')) await flushPromises();
}

/** Presses the control that imports or replaces the data file, and picks a file with `content`. */
export async function importFile({ filePicker }, content, fields = {}) {
  filePicker.pickFile.mockResolvedValueOnce({ ...buildPickedFile('products.csv', content), ...fields });
  await press(/^(Import a CSV or Excel file|Replace|Choose file)$/);
  await waitUntilImported();
}

/** Goes back to the Editor, exports the batch PDF, and returns the lines of text that PDFium reads in it. */
export async function exportRunLines({ sharing }) {
  while (screen.queryByRole('heading', { name: /^(Data|Rows|Preview)$/ })) await press('Back');
  await press('Print');
  await press('Batch PDF');
  await press('Export batch PDF');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  // The autosave timer can fire while PDFium loads.
  const text = await act(() => extractPdfText(sharing.shareFile.mock.lastCall[0].bytes));
  return text.split('\n');
}

/** A roll has one label per page, so each label's text is on lines of its own. */
export function buildRollLabel(fields) {
  return buildDocument({ stockId: 'dymo-11354', die: { w: 57, h: 32 }, ...fields });
}
