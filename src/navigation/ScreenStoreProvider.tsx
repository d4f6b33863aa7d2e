import { useIsFocused } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

function createSnapshotStore(store: Store): Store {
  const state: unknown = store.getState();
  return { ...store, getState: () => state, subscribe: () => () => undefined };
}

/**
 * Keeps a covered screen at the state in which it lost focus, so that it does not render for the edits above it. Its
 * actions still reach the store. `freezeOnBlur` exempts the screen directly under the top one on Fabric, and React 19.2
 * retries two frozen screens in turn without end.
 */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const isFocused = useIsFocused();
  const screenStore = useMemo(() => (isFocused ? store : createSnapshotStore(store)), [store, isFocused]);
  return <Provider store={screenStore}>{children}</Provider>;
}
