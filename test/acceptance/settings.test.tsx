import { screen } from '@testing-library/react-native';
import { fill, launchApp, openTab, press } from '../support/app';
import { extractPdfText } from '../support/pdf';

async function openSettings(options = {}) {
  const services = await launchApp(options);
  await openTab('Settings');
  return services;
}

async function restartInSettings(services) {
  screen.unmount();
  await openSettings({ services });
}

describe('after a restart', () => {
  it('keeps the default unit', async () => {
    const services = await openSettings();
    await press('in');
    await restartInSettings(services);
    expect(screen.getByRole('radio', { name: 'in' })).toBeChecked();
  });

  it('keeps the language', async () => {
    const services = await openSettings();
    await press(/^Language/);
    await press('Français');
    screen.unmount();
    await launchApp({ services });
    expect(screen.getByRole('tab', { name: 'Réglages' })).toBeVisible();
  });

  it('keeps the dark appearance', async () => {
    const services = await openSettings();
    await press(/^Appearance/);
    await press('Dark');
    await restartInSettings(services);
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#fff6e9' });
  });

  it('keeps the calibration of the 1:1 view', async () => {
    const services = await openSettings();
    await press('Calibrate 1:1 view');
    await press('Screen density');
    await fill('Screen density', '420');
    await restartInSettings(services);
    await press('Calibrate 1:1 view');
    expect(screen.getByText('420 ppi')).toBeVisible();
  });
});

describe('the printer calibration', () => {
  let printer;

  beforeEach(async () => {
    ({ printer } = await openSettings());
    await press('Calibrate printer');
  });

  it('prints the test page on the chosen paper', async () => {
    await press('Letter');
    await press('Print test page');
    await screen.findByRole('button', { name: 'Print test page', busy: false });
    const [{ bytes }, pageSize] = printer.printPdf.mock.lastCall;
    expect(pageSize).toEqual({ w: 215.9, h: 279.4 });
    expect(await extractPdfText(bytes)).toContain('C = 150 mm');
  });

  it('reports a print service that fails', async () => {
    printer.printPdf.mockRejectedValue(new Error('No print service'));
    await press('Print test page');
    expect(await screen.findByText('The test page could not be printed. Try again.')).toBeVisible();
  });

  it('derives the correction from the measurements', async () => {
    await fill('A · Left margin', '33');
    await fill('C · Frame width', '144');
    await fill('B · Top margin', '31,5');
    expect(screen.getByLabelText('Move right')).toHaveDisplayValue('0');
    expect(screen.getByLabelText('Move down')).toHaveDisplayValue('-1.5');
    expect(screen.getByLabelText('Scale width')).toHaveDisplayValue('104.17');
  });

  it('does not save implausible measurements', async () => {
    await fill('D · Frame height', '160');
    expect(screen.getByText(/^These lengths are too far off/)).toBeVisible();
    expect(screen.getByLabelText('Scale height')).toHaveDisplayValue('100');
  });

  it('removes the correction on Reset', async () => {
    await fill('Move right', '2');
    await press('Reset');
    expect(screen.getByLabelText('Move right')).toHaveDisplayValue('0');
  });
});

it('shows the copyright and licence text of a bundled font', async () => {
  await openSettings();
  await press('Licences');
  await press('Caveat');
  expect(screen.getByText(/^Copyright 2014 The Caveat Project Authors/)).toBeVisible();
  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeVisible();
});
