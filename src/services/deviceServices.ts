import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createDeviceBilling } from './billing/deviceBilling';
import { createDeviceDriveProvider } from './drive/deviceDriveProvider';
import { createDeviceFileStore } from './files/deviceFileStore';
import { createDeviceIncomingFiles } from './incomingFiles/deviceIncomingFiles';
import { createDeviceNetwork } from './network/deviceNetwork';
import { createDeviceFilePicker } from './pickers/deviceFilePicker';
import { createDeviceImagePicker } from './pickers/deviceImagePicker';
import { createDevicePrinter } from './printer/devicePrinter';
import { createDeviceGraphics } from './rendering/deviceGraphics';
import { createDeviceScanner } from './scanner/deviceScanner';
import type { Services } from './services';
import { createDeviceSharing } from './sharing/deviceSharing';

export function createDeviceServices(): Services {
  const appVersion = Constants.expoConfig?.version;
  if (!appVersion) throw new Error('The embedded app config has no version');
  return {
    appVersion,
    billing: createDeviceBilling(),
    driveProvider: createDeviceDriveProvider(),
    filePicker: createDeviceFilePicker(),
    files: createDeviceFileStore(),
    graphics: createDeviceGraphics(),
    imagePicker: createDeviceImagePicker(),
    incomingFiles: createDeviceIncomingFiles(),
    keyValueStore: AsyncStorage,
    network: createDeviceNetwork(),
    printer: createDevicePrinter(),
    scanner: createDeviceScanner(),
    sharing: createDeviceSharing(),
  };
}
