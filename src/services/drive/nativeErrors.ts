import type { CloudDriveErrorCode } from '../../../modules/cloud-drive';
import { getErrorCode } from '../errorCode';
import { DriveError, type DriveErrorCode } from './driveSync';

export function hasNativeCode(error: unknown, code: CloudDriveErrorCode): boolean {
  return getErrorCode(error) === code;
}

function getDriveErrorCode(error: unknown): DriveErrorCode {
  if (hasNativeCode(error, 'ERR_DRIVE_SIGNED_OUT')) return 'signedOut';
  if (hasNativeCode(error, 'ERR_DRIVE_INACCESSIBLE')) return 'inaccessible';
  return hasNativeCode(error, 'ERR_DRIVE_FULL') ? 'full' : 'refused';
}

export function throwDriveError(cause: unknown): never {
  throw new DriveError(getDriveErrorCode(cause), { cause });
}
