import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { saveOpenDocument, startAutosave } from './editor/autosave';
import { entitlementChanged } from './entitlementSlice';
import { loadLibrary } from './library/loading';
import { connectivityChanged } from './networkSlice';
import type { AppStore } from './store';
import { startSyncScheduler, syncRequested } from './sync/syncScheduler';

/** Loads the library, and starts autosave, sync and the device listeners. Returns the function that stops them. */
export function subscribeToDevice({ dispatch, startListening }: AppStore, services: Services): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS can end an app from the app switcher, where it is only inactive.
    void dispatch(saveOpenDocument());
    if (appState !== 'inactive') dispatch(syncRequested());
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    services.billing.subscribe((entitlement) => dispatch(entitlementChanged(entitlement))),
    services.network.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    startAutosave(startListening),
    startSyncScheduler(startListening),
  ];
  void dispatch(loadLibrary());
  dispatch(syncRequested());

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    void dispatch(saveOpenDocument());
  };
}
