import { AppState } from 'react-native';
import { editDocument } from '../../src/store/editor/edits';
import { selectSummaries } from '../../src/store/library/librarySlice';
import { createRuntime } from '../../src/store/runtime';
import { createStore } from '../../src/store/store';
import { subscribeToDevice } from '../../src/store/subscriptions';
import { selectSyncState } from '../../src/store/sync/selectors';
import { createTestServices } from './testServices';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) } }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-04T12:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

/** Runs the timers that are due within `milliseconds`, and every promise callback. */
export function advanceTime(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

/** Starts the app's store on Node, under fake timers. Passing the returned `services` again simulates a restart. */
export async function launchStore({ services = createTestServices(), documents = [] } = {}) {
  const renderer = { loadResources: jest.fn(), createThumbnail: jest.fn(async () => Uint8Array.of(1, 2, 3)) };
  const runtime = { ...createRuntime(services), loadRenderer: async () => renderer };
  const { repository } = runtime;
  for (const document of documents) await repository.saveDocument(document);

  const store = await createStore(runtime);
  const { dispatch, getState } = store;
  const unsubscribe = subscribeToDevice(store, services);
  await advanceTime();

  return {
    dispatch,
    getState,
    services,
    repository,
    renderer,
    unsubscribe,
    changeAppState: AppState.addEventListener.mock.lastCall[1],
    renameOpenDocument: (name, interactionId) =>
      dispatch(editDocument((document) => ({ ...document, name }), interactionId)),
    loadStoredName: async (id = 'document-1') => (await repository.loadDocument(id)).document?.name,
    getMessage: () => getState().message?.text,
    /** Returns the sorted lines `NAME: SYNC_STATE`. */
    listCards: () =>
      selectSummaries(getState())
        .map((summary) => `${summary.name}: ${selectSyncState(getState(), summary)}`)
        .sort(),
  };
}
