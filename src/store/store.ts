import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { editorSlice } from './editor/editorSlice';
import { historyReducer } from './editor/history';
import { saveSlice } from './editor/saveSlice';
import { entitlementSlice } from './entitlementSlice';
import { exportSettingsSlice } from './exportSettingsSlice';
import { librarySlice } from './library/librarySlice';
import { messageSlice } from './messageSlice';
import { networkSlice } from './networkSlice';
import { loadPersistedState, startPersistence } from './persistence';
import { purchaseSlice } from './purchase/purchaseSlice';
import type { AppRuntime } from './runtime';
import { settingsSlice } from './settingsSlice';
import { syncSettingsSlice } from './sync/syncSettingsSlice';
import { syncSlice } from './sync/syncSlice';

const rootReducer = combineReducers({
  editor: editorSlice.reducer,
  entitlement: entitlementSlice.reducer,
  exportSettings: exportSettingsSlice.reducer,
  history: historyReducer,
  library: librarySlice.reducer,
  message: messageSlice.reducer,
  network: networkSlice.reducer,
  purchase: purchaseSlice.reducer,
  save: saveSlice.reducer,
  settings: settingsSlice.reducer,
  sync: syncSlice.reducer,
  syncSettings: syncSettingsSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppRuntime, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch; startListening: StartListening };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppRuntime, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppRuntime>;

/** The store starts with the persisted settings and entitlement, so the first frame has the right language and locks. */
export async function createStore(runtime: AppRuntime): Promise<AppStore> {
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppRuntime>({ extra: runtime });
  startPersistence(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await loadPersistedState(runtime.services.keyValueStore),
    middleware: (getDefaultMiddleware) =>
      // The two checks would traverse every data row of every undo step on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return { ...store, startListening: listeners.startListening };
}
