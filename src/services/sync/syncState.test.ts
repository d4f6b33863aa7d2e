import { getDisplayedSyncState } from './syncState';

it.each([
  ['synced', 'local', { isSyncEnabled: false, hasCompletedPass: true }],
  ['local', 'pending', { isSyncEnabled: true, hasCompletedPass: true }],
  ['synced', 'pending', { isSyncEnabled: true, hasCompletedPass: false }],
  ['synced', 'synced', { isSyncEnabled: true, hasCompletedPass: true }],
  ['conflict', 'conflict', { isSyncEnabled: true, hasCompletedPass: false }],
])('shows the stored state %s as %s with %j', (storedState, expectedState, syncStatus) => {
  expect(getDisplayedSyncState(storedState, syncStatus)).toBe(expectedState);
});
