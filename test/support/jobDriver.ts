import { screen } from '@testing-library/react-native';
import type { JobDriver } from '../../e2e/jobs/jobDriver';
import { createI18n } from '../../src/i18n/createI18n';
import { fill, launchApp, openTab, press, receiveFile, waitForDelay } from './app';
import { decodeBitmap } from './bitmaps';
import { waitUntilImported } from './dataScreen';
import { buildPickedFile } from './testServices';

const AUTOSAVE_WAIT_MS = 1000;

/** Starts the app with an empty library and without Pro. */
export async function launchJobDriver(): Promise<JobDriver> {
  const services = await launchApp();
  const { filePicker, imagePicker, printer, sharing } = services;
  return {
    t: createI18n().getFixedT('en'),
    press: (name) => (name === 'Browse templates' ? openTab(name) : press(name)),
    fill,
    capture: async () => undefined,
    waitForText: async (text) => void (await screen.findAllByText(text)),
    async pickFile(controlName, { name, content }) {
      const file = buildPickedFile(name, content);
      const bytes = await file.readBytes();
      filePicker.pickFile.mockResolvedValue(file);
      imagePicker.pickImage.mockImplementation(async () => {
        const { width, height } = decodeBitmap(bytes);
        return { format: 'jpeg', width, height, bytes };
      });
      await press(controlName);
      await waitUntilImported();
    },
    async receiveFile(controlName) {
      const serviceMock = controlName === 'Print' ? printer.printPdf : sharing.shareFile;
      await receiveFile(serviceMock, controlName);
      return serviceMock.mock.lastCall[0];
    },
    async restart() {
      await waitForDelay(AUTOSAVE_WAIT_MS);
      screen.unmount();
      await launchApp({ services });
    },
  };
}
