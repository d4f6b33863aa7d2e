import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPermission, CameraProps, Scanner } from './scanner';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function DeviceCamera({ isTorchOn, onScan }: CameraProps): ReactElement {
  return <CameraView enableTorch={isTorchOn} onBarcodeScanned={onScan} style={StyleSheet.absoluteFill} />;
}

export function createDeviceScanner(): Scanner {
  return {
    getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
    Camera: DeviceCamera,
  };
}
