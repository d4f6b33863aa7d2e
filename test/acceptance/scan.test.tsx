import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { flushPromises, launchApp, launchEditor, openTab, press } from '../support/app';
import { buildDocument } from '../support/documents';
import { createTestServices } from '../support/testServices';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const SINGLE_LABEL = { elements: [{ type: 'barcode', payload: '4006381333931' }] };
const TWO_CODE_LABEL = {
  elements: [
    { type: 'barcode', y: 2 },
    { type: 'qr', y: 20 },
  ],
  die: { h: 50 },
};
const MERGED_LABEL = {
  elements: [
    { type: 'text', content: '{{Name}}' },
    { type: 'barcode', payload: '{{EAN}}' },
  ],
  dataSource: {
    headers: ['Name', 'EAN'],
    rows: [
      ['Fig', '2041735013284'],
      ['Plum', '2041735017688'],
    ],
  },
};

const appStateListeners = new Set();

beforeEach(() => {
  notificationAsync.mockClear();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function changeAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function openScanTab(fields, permission = 'granted') {
  const services = createTestServices();
  services.scanner.getPermission.mockResolvedValue(permission);
  await launchApp({ services, documents: [buildDocument(fields)] });
  await openTab('Scan');
  await press('Test label');
  return services;
}

async function scanValue(data) {
  fireEvent(await screen.findByTestId('camera'), 'scan', { data });
  await flushPromises();
}

describe('scanning', () => {
  it('acceptance check 10: a different code shows Mismatch with both values', async () => {
    await openScanTab(SINGLE_LABEL);
    await scanValue('4006381333948');
    expect(screen.getByText('Mismatch')).toBeVisible();
    expect(screen.getByText('The code reads, but 2 digits are different.')).toBeVisible();
    expect(screen.getByLabelText('Expected: 4006381333931, EAN-13')).toHaveTextContent(/4006381333931/);
    expect(screen.getByLabelText('Scanned: 4006381333948')).toHaveTextContent(/4006381333948/);
  });

  it('keeps the first result, with one haptic, while the camera reports more frames', async () => {
    await openScanTab(SINGLE_LABEL);
    for (const data of ['null', '4006381333931', '4006381333931', '4006381333948']) await scanValue(data);
    expect(screen.getByText('Match')).toBeVisible();
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  it('ignores the code that is still in the frame after Scan again', async () => {
    await openScanTab(SINGLE_LABEL);
    await scanValue('4006381333948');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await press('Scan again');
    await scanValue('4006381333948');
    await scanValue('4006381333931');
    clock.mockRestore();
    expect(screen.getByText('Match')).toBeVisible();
  });

  it('names the record that a scanned value belongs to, and opens it in the Editor', async () => {
    await openScanTab(MERGED_LABEL);
    await scanValue('2041735017688');
    expect(screen.getByText('Record 2 · Plum')).toBeVisible();
    await press('Open record 2');
    expect(await screen.findByText('Record 2 of 2')).toBeVisible();
  });

  it('does not call another correct code of the label a mismatch', async () => {
    await openScanTab(TWO_CODE_LABEL);
    await scanValue('https://example.com');
    expect(screen.getByText(/^That is another code on this label/)).toBeVisible();
  });

  it('releases the camera in the background and returns with the torch off', async () => {
    await openScanTab(SINGLE_LABEL);
    await press('Turn on the torch');
    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
    await changeAppState('background');
    expect(screen.queryByTestId('camera')).toBeNull();
    await changeAppState('active');
    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', false);
  });

  it('releases the camera on another tab', async () => {
    await openScanTab(SINGLE_LABEL);
    await screen.findByTestId('camera');
    await openTab('Library');
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });
});

describe('choosing what to check', () => {
  it('offers no label that lacks a code', async () => {
    await launchApp({ documents: [buildDocument()] });
    await openTab('Scan');
    expect(screen.getByText('No barcodes to check yet')).toBeVisible();
  });

  it('changes the record through the pill', async () => {
    await openScanTab(MERGED_LABEL);
    await press('What to check: Test label · Record 1');
    await press('Increase Record');
    await press('Close');
    expect(screen.getByLabelText('Expected: 2041735017688, Record 2 · Plum')).toBeVisible();
  });

  it('starts with the code that is selected in the Editor', async () => {
    await launchEditor(buildDocument(TWO_CODE_LABEL));
    await press('Layers');
    await press(/^QR code,/);
    await press('Edit QR code');
    await press(/^Check a printed copy/);
    expect(await screen.findByLabelText('Expected: https://example.com, QR code')).toBeVisible();
  });

  it('replaces the label in the Editor when a record of another label is opened', async () => {
    const mergedLabel = buildDocument({ ...MERGED_LABEL, id: 'document-2', name: 'Prices' });
    await launchApp({ documents: [buildDocument(SINGLE_LABEL), mergedLabel] });
    for (const name of ['Test label', 'Preview', /^Scan check/, /^What to check/, /Choose another label/, 'Prices']) {
      await press(name);
    }
    await scanValue('2041735017688');
    await press('Open record 2');
    expect(await screen.findByText('Record 2 of 2')).toBeVisible();
  });

  it('asks again when the chosen label was deleted', async () => {
    await openScanTab(SINGLE_LABEL);
    await openTab('Library');
    for (const name of ['More actions for Test label', 'Delete', 'Delete']) await press(name);
    await openTab('Scan');
    expect(await screen.findByText('No barcodes to check yet')).toBeVisible();
  });
});

describe('when scanning cannot start', () => {
  it('says that the label has no barcode when its only code is hidden', async () => {
    await openScanTab({ elements: [{ type: 'qr', hidden: true }] });
    expect(screen.getByText('No barcode on this label')).toBeVisible();
  });

  it('shows an invalid payload, and expects the corrected one after an edit', async () => {
    await openScanTab({ elements: [{ type: 'barcode', payload: '40063' }] });
    expect(screen.getByText('Length must be 13')).toBeVisible();
    await press('Edit label');
    fireEvent.changeText(await screen.findByDisplayValue('40063'), '4006381333931');
    await press('Back');
    expect(await screen.findByLabelText('Expected: 4006381333931, EAN-13')).toBeVisible();
  });

  it('explains the camera before it asks for permission', async () => {
    const { scanner } = await openScanTab(SINGLE_LABEL, 'undetermined');
    expect(scanner.requestPermission).not.toHaveBeenCalled();
    await press('Continue');
    expect(screen.getByText('Ready to scan')).toBeVisible();
  });

  it('links to the system settings after a denial, and checks again on return', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { scanner } = await openScanTab(SINGLE_LABEL, 'denied');
    await press('Open system settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await changeAppState('background');
    scanner.getPermission.mockResolvedValue('granted');
    await changeAppState('active');
    expect(screen.getByText('Ready to scan')).toBeVisible();
  });

  it('starts the camera again after a failure', async () => {
    await openScanTab(SINGLE_LABEL);
    fireEvent(await screen.findByTestId('camera'), 'error');
    expect(screen.getByText('The camera did not start')).toBeVisible();
    await press('Try again');
    expect(screen.getByText('Ready to scan')).toBeVisible();
  });
});
