import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { createDocumentRepository } from '../../src/services/documents/documentRepository';
import { createTestServices } from './testServices';

const CONTROL_ROLE = /^(button|tab|radio|switch|checkbox)$/;
const TAB_TRANSITION_MS = 100;

/** Starts the whole app on a 390 × 844 phone. Passing the returned `services` again simulates a restart. */
export async function launchApp({
  services = createTestServices(),
  documents = [],
  isPro = false,
  languageTag = 'en-GB',
} = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  useLocales.mockReturnValue([{ languageTag, regionCode: languageTag.split('-').at(-1), currencyCode: 'EUR' }]);
  const repository = createDocumentRepository(services.files, services.keyValueStore);
  for (const document of documents) await repository.saveDocument(document);
  if (isPro) services.billing.approvePurchase();

  render(<App services={services} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await flushPromises();
  return services;
}

/** Starts the app with `document` in its library, and opens it in the Editor. */
export async function launchEditor(document, options = {}) {
  const services = await launchApp({ ...options, documents: [document] });
  await press(document.name);
  return services;
}

export function waitForDelay(delayMs) {
  return act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

export function flushPromises() {
  return waitForDelay(0);
}

/** Presses the topmost enabled control with that accessible name, once it appears. */
export async function press(name) {
  const controls = await screen.findAllByRole(CONTROL_ROLE, { name, disabled: false });
  fireEvent.press(controls.at(-1));
  await flushPromises();
}

/** Presses a tab of the tab bar, and waits for the state update with which the navigator ends the transition. */
export async function openTab(name) {
  await press(name);
  await waitForDelay(TAB_TRANSITION_MS);
}

/** Replaces the text of the field with that label, and leaves the field. */
export async function fill(label, text) {
  const field = await waitFor(() => {
    const input = screen.getAllByLabelText(label).findLast((element) => element.type === 'TextInput');
    if (!input) throw new Error(`No text field has the label "${label}"`);
    return input;
  });
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await flushPromises();
}

/** Presses a control, and returns the bytes of the file that `serviceMock` then receives. */
export async function receiveFile(serviceMock, controlName) {
  serviceMock.mockClear();
  await press(controlName);
  await waitFor(() => expect(serviceMock).toHaveBeenCalledTimes(1));
  await flushPromises();
  return serviceMock.mock.lastCall[0].bytes;
}
