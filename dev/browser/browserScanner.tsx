import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraPermission, CameraProps, Scanner } from '../../src/services/scanner/scanner';
import type { DevCommands } from '../fakeServices';

const PERMISSIONS: readonly CameraPermission[] = ['undetermined', 'granted', 'denied'];
const BACKDROP_COLORS = { unlit: '#3a3340', lit: '#6f6670' };

/** A camera that shows a plain backdrop and scans what is typed. The app reads a changed permission on its next focus. */
export function createBrowserScanner(): { scanner: Scanner; commands: DevCommands } {
  let permission: CameraPermission = 'undetermined';
  const mountedCameras = new Set<CameraProps>();

  function BrowserCamera(props: CameraProps): ReactElement {
    useEffect(() => {
      mountedCameras.add(props);
      return () => void mountedCameras.delete(props);
    }, [props]);
    return (
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: BACKDROP_COLORS[props.isTorchOn ? 'lit' : 'unlit'] }]}
      />
    );
  }

  function scanTypedValue(): void {
    const data = window.prompt('Scanned value');
    if (data) mountedCameras.forEach((camera) => camera.onScan({ data }));
  }

  async function requestPermission(): Promise<CameraPermission> {
    if (permission === 'undetermined') permission = 'granted';
    return permission;
  }

  const commands: DevCommands = {
    'Camera: scan a value': scanTypedValue,
    'Camera: fail': () => mountedCameras.forEach((camera) => camera.onError()),
  };
  for (const value of PERMISSIONS) commands[`Camera permission: ${value}`] = () => (permission = value);

  return { commands, scanner: { getPermission: async () => permission, requestPermission, Camera: BrowserCamera } };
}
