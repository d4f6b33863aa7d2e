import type { DriveLocation } from '../../services/drive/driveProvider';
import { messageShown } from '../messageSlice';
import type { AppThunk } from '../store';
import { syncLocationChanged, syncToggled } from './syncSettingsSlice';

/** Turns sync on at a location of that kind. A cancelled directory picker changes nothing. */
export function chooseSyncLocation(kind: DriveLocation['kind']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, i18n }) => {
    try {
      const location = kind === 'icloud' ? { kind } : await services.driveProvider.pickDirectory();
      if (location) dispatch(syncLocationChanged(location));
    } catch {
      dispatch(messageShown({ tone: 'error', text: i18n.t('sync.location.pickFailed') }));
    }
  };
}

/** The first time, sync starts at the platform's default kind of location. */
export function setSyncEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().syncSettings.location) dispatch(syncToggled(isEnabled));
    else if (isEnabled) await dispatch(chooseSyncLocation(services.driveProvider.locationKinds[0]));
  };
}
