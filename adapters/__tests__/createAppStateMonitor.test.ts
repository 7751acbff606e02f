import { AppState } from 'react-native';

import { createAppStateMonitor } from '../createAppStateMonitor';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('the status %s is reported as foreground: %s', (status, expected) => {
  const listener = jest.fn();
  createAppStateMonitor().subscribe(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
  expect(listener).toHaveBeenLastCalledWith(expected);
});
