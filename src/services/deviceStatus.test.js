import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { waitUntilIdle } from '../../test/support/testJournal';
import { createDeviceStatus } from './deviceStatus';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true, isInternetReachable: true }),
}));

let deviceStatus;

beforeEach(async () => {
  deviceStatus = createDeviceStatus();
  await waitUntilIdle();
});

function emitAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
  return waitUntilIdle();
}

function emitLostNetwork() {
  addNetworkStateListener.mock.lastCall[0]({ type: 'NONE', isConnected: false, isInternetReachable: false });
}

test('follows the network and the app state', async () => {
  emitLostNetwork();
  await emitAppState('background');

  expect(deviceStatus.getState()).toEqual({ isOnline: false, isForeground: false });
});

test('stays in the foreground under a system dialog', async () => {
  await emitAppState('inactive');

  expect(deviceStatus.getState().isForeground).toBe(true);
});

test('finds on resume a network that returned without an event', async () => {
  await emitAppState('background');
  emitLostNetwork();

  await emitAppState('active');

  expect(deviceStatus.getState().isOnline).toBe(true);
});
