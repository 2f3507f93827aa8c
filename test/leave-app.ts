import { act } from '@testing-library/react-native';

import type { TestApp } from './create-test-app';
import { flushUpdates } from './screen-actions';

/** Sends the rendered app to the background, and resumes it `minuteCount` minutes later. */
export async function leaveApp({ services }: Pick<TestApp, 'services'>, minuteCount = 0) {
  act(() => services.appLifecycle.setState('background'));
  act(() => services.clock.advanceMinutes(minuteCount));
  act(() => services.appLifecycle.setState('active'));
  await flushUpdates();
}
