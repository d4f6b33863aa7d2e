import { View } from 'react-native';
import { createFakeBilling } from '../../dev/billing.fake';
import { loadNodeSkia, readNodeFontFile } from '../../scripts/support/nodeGraphics';
import { createFakeDriveProvider, createFakeDriveSync } from '../driveSync.fake';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

/** A service whose subscribers get each value passed to `emit`, starting with the latest one. */
function createEventSource(latestValue = undefined) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (latestValue !== undefined) listener(latestValue);
      return () => listeners.delete(listener);
    },
    emit(value) {
      latestValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** The `Services` of one simulated device. `drive` is the fake behind its `driveProvider`. */
export function createTestServices({ drive = createFakeDriveSync() } = {}) {
  return {
    drive,
    appVersion: '1.0.0',
    billing: createFakeBilling('ok'),
    driveProvider: createFakeDriveProvider(drive),
    filePicker: { pickFile: jest.fn(async () => null) },
    files: createMemoryFileStore(),
    graphics: { loadSkia: loadNodeSkia, readFontFile: jest.fn(readNodeFontFile) },
    imagePicker: { pickImage: jest.fn(async () => null) },
    incomingFiles: createEventSource(),
    keyValueStore: createMemoryKeyValueStore(),
    network: createEventSource(true),
    printer: { printPdf: jest.fn(async () => 'sent') },
    scanner: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      Camera: (props) => <View testID="camera" {...props} />,
    },
    sharing: { shareFile: jest.fn(async () => undefined) },
  };
}

export function buildPickedFile(name, content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, size: bytes.length, readBytes: async () => bytes };
}
