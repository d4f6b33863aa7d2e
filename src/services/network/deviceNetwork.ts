import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './network';

export function createDeviceNetwork(): Network {
  return {
    subscribe(listener) {
      // An unknown state counts as online, so that it never disables a purchase.
      const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
      getNetworkStateAsync().then(reportState, () => listener(true));
      const subscription = addNetworkStateListener(reportState);
      return () => subscription.remove();
    },
  };
}
