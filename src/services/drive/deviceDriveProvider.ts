import { Platform } from 'react-native';
import { getCloudDriveModule } from '../../../modules/cloud-drive';
import { createDeviceFileStore } from '../files/deviceFileStore';
import { createDirectoryDrive } from './directoryDrive';
import type { DriveProvider } from './driveProvider';
import { throwDriveError } from './nativeErrors';

export function createDeviceDriveProvider(): DriveProvider {
  return {
    locationKinds: Platform.OS === 'ios' ? ['icloud', 'directory'] : ['directory'],
    async pickDirectory() {
      const directory = await getCloudDriveModule().pickDirectory().catch(throwDriveError);
      return directory && { kind: 'directory', ...directory };
    },
    openDrive: (location) =>
      createDirectoryDrive({
        cloudDrive: getCloudDriveModule(),
        bookmark: location.kind === 'directory' ? location.bookmark : null,
        files: createDeviceFileStore(),
      }),
  };
}
