import { act, screen, within } from '@testing-library/react-native';
import { launchApp, launchEditor, press, receiveFile } from '../support/app';
import { buildRollLabel } from '../support/dataScreen';
import { buildDocument } from '../support/documents';
import { getPdfPageSizes } from '../support/pdf';

const TEXT_LABEL = buildDocument({ elements: [{ type: 'text' }] });

describe('the last format and options', () => {
  function listCheckedOptions() {
    return screen
      .getAllByRole('radio', { checked: true })
      .map((radio) => within(radio).getAllByText(/./)[0].props.children);
  }

  async function chooseCmykPdf() {
    const services = await launchApp({
      documents: [TEXT_LABEL, buildDocument({ id: 'plum', name: 'Plum' })],
      isPro: true,
    });
    for (const name of ['Test label', 'Print', 'PDF', '600', 'CMYK']) await press(name);
    return services;
  }

  it.each([
    ['return with their label after a restart', 'Test label', ['PDF', '600', 'CMYK']],
    ['do not apply to another label', 'Plum', ['Print']],
  ])('%s', async (_name, labelName, expectedOptions) => {
    const services = await chooseCmykPdf();
    screen.unmount();
    await launchApp({ services });
    await press(labelName);
    await press('Print');
    expect(listCheckedOptions()).toEqual(expectedOptions);
  });

  it('give way to the free ones after a refund', async () => {
    const { billing } = await chooseCmykPdf();
    await press('Print');
    await act(async () => billing.refundPurchase());
    await press('PDF');
    expect(listCheckedOptions()).toEqual(['PDF', '300', 'RGB']);
  });
});

describe('page options', () => {
  it('adds the bleed to each side of a PDF', async () => {
    const { sharing } = await launchEditor(TEXT_LABEL);
    await press('Print');
    await press('PDF');
    await press('Include bleed');
    expect(await getPdfPageSizes(await receiveFile(sharing.shareFile, 'Export PDF'))).toEqual([{ w: 53, h: 33 }]);
  });

  it('prints a roll design on plain A4 paper', async () => {
    const { printer } = await launchEditor(buildRollLabel({ elements: [{ type: 'text' }] }));
    await press('Print');
    await press('Plain paper');
    expect(await getPdfPageSizes(await receiveFile(printer.printPdf, /^Print/))).toEqual([{ w: 210, h: 297 }]);
  });
});
