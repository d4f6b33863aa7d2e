import { registerDevMenuItems } from 'expo-dev-client';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { createFakeServices } from './fakeServices';

/** The device's own services, with the fake store and drive. Their switches appear in the development build's menu. */
export function setUpPhoneServices(): Services {
  const deviceServices = createDeviceServices();
  const { commands, ...fakeServices } = createFakeServices(deviceServices.network);
  void registerDevMenuItems(
    Object.entries(commands).map(([name, callback]) => ({ name, callback, shouldCollapse: true })),
  );
  return { ...deviceServices, ...fakeServices };
}
