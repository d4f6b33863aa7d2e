import type { ComponentType } from 'react';
import type { ScanResult } from '../../engine/barcode/compareScan';

/** `denied` means that only the system settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a code. */
  onScan: (result: ScanResult) => void;
  /** Called when the camera cannot start, or stops. */
  onError: () => void;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Camera: ComponentType<CameraProps>;
}
