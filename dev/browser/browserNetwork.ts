import type { Network } from '../../src/services/network/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    listener(navigator.onLine);
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};
