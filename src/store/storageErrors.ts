import { getErrorCode } from '../services/errorCode';
import { messageShown } from './messageSlice';
import type { AppThunk } from './store';

export type StorageFailure = 'full' | 'failed';

export function getStorageFailure(error: unknown): StorageFailure {
  return getErrorCode(error) === 'diskFull' ? 'full' : 'failed';
}

export function reportStorageError(error: unknown): AppThunk {
  return (dispatch, _getState, { i18n }) => {
    dispatch(messageShown({ tone: 'error', text: i18n.t(`common.storage.${getStorageFailure(error)}`) }));
  };
}
