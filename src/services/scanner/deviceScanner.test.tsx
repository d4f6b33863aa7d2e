import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createDeviceScanner } from './deviceScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { getCameraPermissionsAsync: jest.fn() } }));

const scanner = createDeviceScanner();

function renderCamera() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<scanner.Camera isTorchOn {...handlers} />);
  return handlers;
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await scanner.getPermission()).toBe(expectedPermission);
});

it('passes on a scanned code', () => {
  const { onScan } = renderCamera();
  fireEvent(screen.root, 'barcodeScanned', { data: 'Home', raw: 'WIFI:S:Home;;' });
  expect(onScan).toHaveBeenCalledWith({ data: 'Home', raw: 'WIFI:S:Home;;' });
});

it('reports a camera that does not start', () => {
  const { onError } = renderCamera();
  fireEvent(screen.root, 'mountError', { message: 'Camera could not be started' });
  expect(onError).toHaveBeenCalledTimes(1);
});

it('switches the torch on', () => {
  renderCamera();
  expect(screen.root).toHaveProp('enableTorch', true);
});
