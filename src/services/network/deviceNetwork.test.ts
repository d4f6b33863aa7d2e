import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createDeviceNetwork } from './deviceNetwork';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

/** Emits `changedStates` while the query for the initial state is pending. */
async function collectReports(changedStates = []) {
  const reports = [];
  createDeviceNetwork().subscribe((isOnline) => reports.push(isOnline));
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const state of changedStates) emitState(state);
  await new Promise(setImmediate);
  return reports;
}

it('reports the initial state', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  expect(await collectReports()).toEqual([false]);
});

it('reports online when the query fails', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Native failure'));
  expect(await collectReports()).toEqual([true]);
});

it('discards an initial state that arrives after a change', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  expect(await collectReports([{ isConnected: true }])).toEqual([true]);
});
