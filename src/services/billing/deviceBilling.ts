import { getNetworkStateAsync } from 'expo-network';
import { getStoreBillingModule } from '../../../modules/store-billing';
import type { Billing } from './billing';
import { createStoreBilling } from './storeBilling';

export function createDeviceBilling(): Billing {
  return createStoreBilling(
    getStoreBillingModule,
    async () => (await getNetworkStateAsync()).isInternetReachable === true,
  );
}
