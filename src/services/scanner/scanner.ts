import type { ComponentType } from 'react';

/** `denied` means that only the system settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface ScannedCode {
  type: string;
  data: string;
  raw?: string;
}

export interface CameraProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a code. */
  onScan: (code: ScannedCode) => void;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Camera: ComponentType<CameraProps>;
}
