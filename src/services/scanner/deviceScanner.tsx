import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPermission, CameraProps, Scanner } from './scanner';

/** The types that a label can hold; GS1-128 reads as Code 128. The default would also read a courier's PDF417. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'itf14',
    'code39',
    'code93',
    'codabar',
    'datamatrix',
    'qr',
  ],
};

/**
 * The main camera of a recent iPhone cannot focus closer than about 20 cm, and expo-camera does not switch to the macro
 * lens. Zooming lets a small code fill the frame from that far. iOS magnifies by `maxZoom ** CAMERA_ZOOM`, about 2×,
 * and Android by `maxZoom * CAMERA_ZOOM`, about 1 to 1.4×.
 */
const CAMERA_ZOOM = 0.14;

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** `autofocus` keeps its default of "off", which focuses continuously; "on" focuses once and locks. */
function DeviceCamera({ isTorchOn, onScan, onError }: CameraProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={BARCODE_SETTINGS}
      zoom={CAMERA_ZOOM}
      enableTorch={isTorchOn}
      onBarcodeScanned={onScan}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceScanner(): Scanner {
  return {
    getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
    Camera: DeviceCamera,
  };
}
