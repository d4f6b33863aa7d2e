import { AppState } from 'react-native';
import { saveOpenDocument } from './editor/autosave';
import { entitlementChanged } from './entitlementSlice';
import { libraryLoaded } from './library/librarySlice';
import { connectivityChanged } from './networkSlice';
import type { AppThunk } from './store';

/** Connects the store to the device's events. Returns the function that disconnects it. */
export function subscribeToDevice(): AppThunk<() => void> {
  return (dispatch, _getState, { services, repository }) => {
    void repository.listSummaries().then((summaries) => dispatch(libraryLoaded(summaries)));
    const unsubscribeFromBilling = services.billing.subscribe((entitlement) =>
      dispatch(entitlementChanged(entitlement)),
    );
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) => dispatch(connectivityChanged(isOnline)));
    const appStateSubscription = AppState.addEventListener('change', () => void dispatch(saveOpenDocument()));
    return () => {
      unsubscribeFromBilling();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };
}
