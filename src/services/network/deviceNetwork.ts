import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './network';

/** An unknown state counts as online, so that it never disables a purchase. */
function isStateOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

/** An Android release build has no INTERNET permission, and sees a network only through patches/expo-network+*.patch. */
export function createDeviceNetwork(): Network {
  return {
    subscribe(listener) {
      let hasReportedChange = false;
      const subscription = addNetworkStateListener((state) => {
        hasReportedChange = true;
        listener(isStateOnline(state));
      });

      async function reportInitialState(): Promise<void> {
        const isOnline = await getNetworkStateAsync().then(isStateOnline, () => true);
        if (!hasReportedChange) listener(isOnline);
      }

      void reportInitialState();
      return () => subscription.remove();
    },
  };
}
