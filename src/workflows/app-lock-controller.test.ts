import { setAppLock } from '@/db/settings';

import { createTestApp } from '../../test/create-test-app';
import { silenceConsole } from '../../test/silence-console';
import { waitUntilIdle } from '../../test/wait-until-idle';
import { AppLockController, type AppLockState } from './app-lock-controller';
import { trackSystemUi } from './system-ui';

/** The user passes the prompt at launch, and cancels every later one. */
async function startAppLock({ appLockOn = true } = {}) {
  const { services, database, commitWrite } = await createTestApp();
  commitWrite(setAppLock, appLockOn);
  const states: AppLockState[] = [];
  const controller = new AppLockController(services, database, (state) => states.push(state));
  controller.startListening();
  await waitUntilIdle();
  services.deviceAuth.acceptsUser = false;

  async function leaveApp(minuteCount: number, lifecycleState = 'background') {
    services.appLifecycle.setState(lifecycleState);
    services.clock.advanceMinutes(minuteCount);
    services.appLifecycle.setState('active');
    await waitUntilIdle();
  }

  return { services, controller, states, leaveApp, getState: () => states.at(-1) };
}

it('starts locked, and unlocks after the prompt', async () => {
  const { states } = await startAppLock();

  expect([states[0], states.at(-1)]).toEqual(['locked', 'unlocked']);
});

it('never locks while the setting is off', async () => {
  const { states, leaveApp } = await startAppLock({ appLockOn: false });

  await leaveApp(90);

  expect(states).toEqual(['unlocked', 'covered', 'unlocked']);
});

it.each([
  [59, 'unlocked'],
  [60, 'locked'],
])('after %i seconds in the background is %s', async (secondCount, expectedState) => {
  const { getState, leaveApp } = await startAppLock();

  await leaveApp(secondCount / 60);

  expect(getState()).toBe(expectedState);
});

it('locks if the clock was set back in the background', async () => {
  const { getState, leaveApp } = await startAppLock();

  await leaveApp(-30);

  expect(getState()).toBe('locked');
});

it('does not count time spent inactive, as under Control Center', async () => {
  const { getState, leaveApp } = await startAppLock();

  await leaveApp(5, 'inactive');

  expect(getState()).toBe('unlocked');
});

it('goes from covered to locked without showing the content', async () => {
  const { states, leaveApp } = await startAppLock();
  states.length = 0;

  await leaveApp(5);

  expect([...new Set(states)]).toEqual(['covered', 'locked']);
});

it('stays locked through a short absence', async () => {
  const { getState, leaveApp } = await startAppLock();
  await leaveApp(5);

  await leaveApp(0);

  expect(getState()).toBe('locked');
});

it('does not reopen a cancelled prompt when that prompt returns to the app', async () => {
  const { services, leaveApp } = await startAppLock();
  await leaveApp(5);
  services.deviceAuth.promptCount = 0;

  await leaveApp(0);

  expect(services.deviceAuth.promptCount).toBe(0);
});

it('unlocks a phone whose passcode was removed', async () => {
  const { services, getState, leaveApp } = await startAppLock();
  services.deviceAuth.isPasscodeSet = false;

  await leaveApp(5);

  expect(getState()).toBe('unlocked');
});

it('stays locked if the phone cannot report its passcode', async () => {
  silenceConsole('error');
  const { services, getState, leaveApp } = await startAppLock();
  jest.spyOn(services.deviceAuth, 'hasPasscode').mockRejectedValue(new Error());

  await leaveApp(5);

  expect(getState()).toBe('locked');
});

describe('system UI', () => {
  it.each([
    ['billing', 'requestPurchase'],
    ['billing', 'restorePurchases'],
    ['documentPicker', 'pickDocument'],
    ['imagePicker', 'pickImage'],
    ['notifications', 'requestPermission'],
    ['shareSheet', 'shareFile'],
  ])('of %s.%s does not relock the app', async (serviceName, methodName) => {
    const { services, controller, getState, leaveApp } = await startAppLock();
    services[serviceName][methodName] = () => leaveApp(5);
    const trackedServices = trackSystemUi(services, controller.runSystemUi);

    await trackedServices[serviceName][methodName]();

    expect(getState()).toBe('unlocked');
  });

  it.each([
    [9, 'unlocked'],
    [10, 'locked'],
  ])('that stays open for %i minutes leaves the app %s', async (minuteCount, expectedState) => {
    const { controller, getState, leaveApp } = await startAppLock();

    await controller.runSystemUi(() => leaveApp(minuteCount));

    expect(getState()).toBe(expectedState);
  });

  it('that closes after ten minutes, just before the resume, does not prevent the lock', async () => {
    const { services, controller, getState } = await startAppLock();
    await controller.runSystemUi(async () => {
      services.appLifecycle.setState('background');
      services.clock.advanceMinutes(10);
    });

    services.appLifecycle.setState('active');

    expect(getState()).toBe('locked');
  });

  it('of the unlock prompt does not relock the app', async () => {
    const { services, controller, getState, leaveApp } = await startAppLock();
    services.deviceAuth.authenticateUser = () => leaveApp(5).then(() => true);

    await controller.authenticateUser('Turn off app lock');

    expect(getState()).toBe('unlocked');
  });

  it('that closes in the background starts the minute', async () => {
    const { services, controller, getState } = await startAppLock();
    await controller.runSystemUi(async () => services.appLifecycle.setState('background'));

    services.clock.advanceMinutes(1);
    services.appLifecycle.setState('active');

    expect(getState()).toBe('locked');
  });

  it('that opens after the user has left does not prevent the lock', async () => {
    const { services, controller, getState, leaveApp } = await startAppLock();
    services.appLifecycle.setState('background');

    await controller.runSystemUi(() => leaveApp(5));

    expect(getState()).toBe('locked');
  });

  it('that fails does not prevent a later lock', async () => {
    const { controller, getState, leaveApp } = await startAppLock();
    await controller.runSystemUi(() => Promise.reject(new Error())).catch(() => undefined);

    await leaveApp(5);

    expect(getState()).toBe('locked');
  });
});
