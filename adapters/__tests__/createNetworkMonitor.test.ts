import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { createNetworkMonitor } from '../createNetworkMonitor';

jest.mock('expo-network');

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };
const flushPromises = () => new Promise(setImmediate);

function subscribeListener(initialState) {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(initialState);
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  return {
    listener,
    emitNetworkState: jest.mocked(Network.addNetworkStateListener).mock.lastCall[0],
    emitAppState: jest.mocked(AppState.addEventListener).mock.lastCall[1],
  };
}

test.each([
  [ONLINE, true],
  [OFFLINE, false],
  [{ isConnected: true, isInternetReachable: false }, false],
])('the state %j is reported as online: %s', async (state, expected) => {
  const { listener } = subscribeListener(state);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('the answer to a query does not overwrite a newer event', async () => {
  const { listener, emitNetworkState } = subscribeListener(ONLINE);
  emitNetworkState(OFFLINE);
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('returning to the foreground queries the state again', async () => {
  const { listener, emitAppState } = subscribeListener(OFFLINE);
  await flushPromises();
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(ONLINE);
  emitAppState('active');
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(true);
});
