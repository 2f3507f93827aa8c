import { AppState } from 'react-native';

import { createAppLifecycleAdapter } from './app-lifecycle-adapter';

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('reports the status %s as %s', (status, expectedState) => {
  const listener = jest.fn();
  createAppLifecycleAdapter().addListener(listener);
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitStatus(status);

  expect(listener.mock.calls).toEqual([[expectedState]]);
});
