import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { createForegroundFlag, createOnlineFlag } from './flags';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

test('a start by background fetch is not in the foreground', () => {
  AppState.currentState = 'background';
  expect(createForegroundFlag().get()).toBe(false);
});

test('a system prompt on iOS does not count as leaving the app', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createForegroundFlag().subscribe(listener);
  (['inactive', 'active', 'inactive', 'background'] as const).forEach(emitAppState);
  expect(listener.mock.calls).toEqual([[false]]);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is online: %s', (isConnected, expected) => {
  const flag = createOnlineFlag('https://sanpoint.example');
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);
  expect(flag.get()).toBe(expected);
});
