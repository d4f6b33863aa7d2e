import type { Billing } from './billing/billing';
import type { DriveProvider } from './drive/driveProvider';
import type { FileStore } from './files/fileStore';
import type { KeyValueStore } from './files/keyValueStore';
import type { IncomingFiles } from './incomingFiles/incomingFiles';
import type { Network } from './network/network';
import type { FilePicker, ImagePicker } from './pickers/pickers';
import type { Printer } from './printer/printer';
import type { Graphics } from './rendering/graphics';
import type { Scanner } from './scanner/scanner';
import type { Sharing } from './sharing/sharing';

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
  appVersion: string;
  billing: Billing;
  driveProvider: DriveProvider;
  filePicker: FilePicker;
  files: FileStore;
  graphics: Graphics;
  imagePicker: ImagePicker;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  network: Network;
  printer: Printer;
  scanner: Scanner;
  sharing: Sharing;
}
