import type { KeyValueStore } from '../services/files/keyValueStore';
import { storedEntitlementSchema } from './entitlementSlice';
import { storedExportSettingsSchema } from './exportSettingsSlice';
import { storedSettingsSchema } from './settingsSlice';
import { reportStorageError } from './storageErrors';
import type { RootState, StartListening } from './store';
import { storedSyncSettingsSchema } from './sync/syncSettingsSlice';

const PERSISTED_SLICES = ['settings', 'entitlement', 'syncSettings', 'exportSettings'] as const;
type PersistedSliceName = (typeof PERSISTED_SLICES)[number];
type PersistedState = Pick<RootState, PersistedSliceName>;

/** Returns null for a missing or unreadable entry, which the slice's schema replaces with its defaults. */
async function readSlice(keyValueStore: KeyValueStore, sliceName: PersistedSliceName): Promise<unknown> {
  try {
    return JSON.parse((await keyValueStore.getItem(sliceName)) ?? 'null');
  } catch {
    return null;
  }
}

export async function loadPersistedState(keyValueStore: KeyValueStore): Promise<PersistedState> {
  const [settings, entitlement, syncSettings, exportSettings] = await Promise.all(
    PERSISTED_SLICES.map((name) => readSlice(keyValueStore, name)),
  );
  return {
    settings: storedSettingsSchema.parse(settings),
    entitlement: storedEntitlementSchema.parse(entitlement),
    syncSettings: storedSyncSettingsSchema.parse(syncSettings),
    exportSettings: storedExportSettingsSchema.parse(exportSettings),
  };
}

export function startPersistence(startListening: StartListening): void {
  for (const sliceName of PERSISTED_SLICES) {
    startListening({
      predicate: (_action, state, previousState) => state[sliceName] !== previousState[sliceName],
      effect: (_action, { dispatch, getState, extra }) =>
        extra.services.keyValueStore
          .setItem(sliceName, JSON.stringify(getState()[sliceName]))
          .catch((error: unknown) => dispatch(reportStorageError(error))),
    });
  }
}
