import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { getSettings, setAppLock } from '@/db/settings';

import { leaveApp } from '../../../test/leave-app';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, flushUpdates, pressButton, setSwitch } from '../../../test/screen-actions';

const UNLOCK = 'Unlock Planner';

/** After the launch, the user cancels every prompt. */
async function launchWithAppLock({ path = '/', acceptsUser = true } = {}) {
  const app = await createOnboardedApp();
  const { deviceAuth } = app.services;
  app.commitWrite(setAppLock, true);
  deviceAuth.acceptsUser = acceptsUser;
  await renderApp(app, path);
  deviceAuth.acceptsUser = false;

  async function unlockApp() {
    deviceAuth.acceptsUser = true;
    await pressButton(UNLOCK);
  }
  return { ...app, deviceAuth, unlockApp };
}

function listButtonLabels() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

describe('the app switcher', () => {
  it('has its native protection enabled at launch', async () => {
    const { services } = await startApp();

    expect(services.screenPrivacy.isProtectionEnabled).toBe(true);
  });

  it('shows a cover above an open modal, with the app lock off', async () => {
    const { services } = await startApp({ path: '/editor/blend' });

    act(() => services.appLifecycle.setState('inactive'));

    const overlay = within(screen.UNSAFE_getByType(FullWindowOverlay));
    expect(overlay.getByLabelText('Planner')).toBeOnTheScreen();
  });
});

describe('the app lock', () => {
  it('offers nothing but Unlock after a cancelled prompt at launch', async () => {
    await launchWithAppLock({ acceptsUser: false });

    expect(listButtonLabels()).toEqual([UNLOCK]);
  });

  it('covers an open modal after a minute in the background', async () => {
    const app = await launchWithAppLock({ path: '/editor/blend' });

    await leaveApp(app, 1);

    expect(listButtonLabels()).toEqual([UNLOCK]);
  });

  it('mounts its overlay again when iOS presents a modal above it', async () => {
    const app = await launchWithAppLock({ path: '/editor/blend' });
    const modalTitle = screen.getByText('New blend');
    await leaveApp(app, 1);
    const firstLockTitle = screen.getByText('Planner is locked');

    fireEvent(modalTitle, 'willAppear');

    expect(firstLockTitle).not.toBeOnTheScreen();
    expect(screen.getByText('Planner is locked')).toBeOnTheScreen();
  });

  it('keeps the input of an open form', async () => {
    const app = await launchWithAppLock({ path: '/editor/blend' });
    await fillField('Name', 'Night blend');

    await leaveApp(app, 5);
    await app.unlockApp();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night blend');
  });

  it('stays open while a feature waits for the image picker', async () => {
    const app = await launchWithAppLock({ path: '/add-photo' });
    app.services.imagePicker.readSelection = () => new Promise(() => undefined);
    await pressButton(/^Take a photo/);

    await leaveApp(app, 5);

    expect(listButtonLabels()).not.toContain(UNLOCK);
  });

  describe('with a tapped reminder', () => {
    async function tapReminderWhileLocked() {
      const app = await launchWithAppLock({ acceptsUser: false });
      act(() => app.services.notifications.tapNotification({ date: '2027-01-09' }));
      await flushUpdates();
      return app;
    }

    it('does not open the day before the unlock', async () => {
      await tapReminderWhileLocked();

      expect(screen.queryByText('Saturday, Jan 9', { includeHiddenElements: true })).toBeNull();
    });

    it('opens the day after the unlock', async () => {
      const app = await tapReminderWhileLocked();

      await app.unlockApp();

      expect(screen.getByText('Saturday, Jan 9')).toBeOnTheScreen();
    });
  });
});

describe('the App lock switch', () => {
  it.each([true, false])('turns on only if acceptsUser is true, given %s', async (acceptsUser) => {
    const { services, database } = await startApp({ path: '/settings' });
    services.deviceAuth.acceptsUser = acceptsUser;

    await setSwitch('App lock', true);

    expect(getSettings(database).appLockOn).toBe(acceptsUser);
  });

  it('says that it needs a passcode', async () => {
    const { services } = await startApp({ path: '/settings' });
    services.deviceAuth.isPasscodeSet = false;

    await setSwitch('App lock', true);

    expect(services.toast.messages).toEqual(['Set a phone passcode first']);
  });

  it.each([
    { phoneState: { acceptsUser: false }, appLockOn: true },
    { phoneState: { acceptsUser: true }, appLockOn: false },
    { phoneState: { isPasscodeSet: false }, appLockOn: false },
  ])('switched off with $phoneState is $appLockOn', async ({ phoneState, appLockOn }) => {
    const app = await launchWithAppLock({ path: '/settings' });
    Object.assign(app.deviceAuth, phoneState);

    await setSwitch('App lock', false);

    expect(getSettings(app.database)).toMatchObject({ appLockOn });
  });
});
