import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, TextInput } from 'react-native';
import packageJson from '../../package.json';
import type { Services } from '../../src/services/services';
import { createFakeServices } from '../fakeServices';
import { downloadFile } from './browserFiles';
import { createBrowserFileStore } from './browserFileStore';
import { browserGraphics } from './browserGraphics';
import { browserIncomingFiles, sendIncomingFile } from './browserIncomingFiles';
import { showBrowserMenu } from './browserMenu';
import { browserNetwork } from './browserNetwork';
import { browserFilePicker, browserImagePicker } from './browserPickers';
import { createBrowserScanner } from './browserScanner';

/** Removes the differences between react-native-web and a phone that the app's components would expose. */
function alignWithPhoneBehavior(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  const style = Object.assign(document.createElement('style'), {
    textContent: 'input, textarea { outline: none; field-sizing: content }',
  });
  document.head.append(style);
}

/** Stand-ins for the device, with their switches in a menu on the page. Printing and sharing download the file. */
export function setUpBrowserServices(): Services {
  const { scanner, commands: scannerCommands } = createBrowserScanner();
  const { commands, ...fakeServices } = createFakeServices(browserNetwork);
  showBrowserMenu({ ...commands, ...scannerCommands, 'Open a label file': sendIncomingFile });
  alignWithPhoneBehavior();
  return {
    ...fakeServices,
    appVersion: packageJson.version,
    filePicker: browserFilePicker,
    files: createBrowserFileStore(),
    graphics: browserGraphics,
    imagePicker: browserImagePicker,
    incomingFiles: browserIncomingFiles,
    keyValueStore: AsyncStorage,
    network: browserNetwork,
    printer: {
      async printPdf(file) {
        downloadFile(file);
        return 'sent';
      },
    },
    scanner,
    sharing: { shareFile: async (file) => downloadFile(file) },
  };
}
