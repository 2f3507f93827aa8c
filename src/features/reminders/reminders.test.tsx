import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeNotificationService } from '../../../dev/stand-ins/fake-notification-service';
import { leaveApp } from '../../../test/leave-app';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import {
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/screen-actions';
import { silenceConsole } from '../../../test/silence-console';

const TAKE = 'Mark taken: BPC-157, 8:00 AM';
const NOW = '2027-02-01T07:00';

/** Launches with ten daily doses ahead, on a phone whose notifications have `phoneState`. */
async function launchWithPlan(phoneState: Partial<FakeNotificationService> = {}, component = {}) {
  const app = await createOnboardedApp({ now: NOW, cycles: [{ components: [component] }] });
  Object.assign(app.services.notifications, phoneState);
  await renderApp(app);
  return { ...app, notifications: app.services.notifications };
}

describe('the permission prompt', () => {
  it('does not show at launch', async () => {
    const { notifications } = await launchWithPlan({ permission: 'undetermined' });

    expect(notifications.promptCount).toBe(0);
  });

  it.each([
    [1, true],
    [0, false],
  ])('shows %i times for a plan saved with "Remind me" %s', async (expectedCount, isOn) => {
    const { services } = await startApp({
      path: '/editor/cycle',
      notificationPermission: 'undetermined',
    });
    await pressButton(/^ARA-290/);
    await fillField('Amount per dose', '1');
    await setSwitch('Remind me', isOn);
    await pressButton('Add to cycle');

    await pressButton('Save cycle');

    expect(services.notifications.promptCount).toBe(expectedCount);
  });

  it('is offered on the Calendar for a plan that was not saved on this phone', async () => {
    const { notifications } = await launchWithPlan({ permission: 'undetermined' });

    await pressButton('Turn on');

    expect(notifications.permission).toBe('granted');
  });
});

describe('taking a dose', () => {
  it('cancels its reminder', async () => {
    const { notifications } = await launchWithPlan();

    await pressButton(TAKE);

    expect(notifications.scheduled[0].date).toBe('2027-02-02');
  });

  it('shows before the reminders are synchronized', async () => {
    const { notifications } = await launchWithPlan();

    await act(async () => fireEvent.press(screen.getByRole('button', { name: TAKE })));

    expect(screen.getByText(/Taken 7:00 AM/)).toBeOnTheScreen();
    expect(notifications.scheduled).toHaveLength(10);
  });
});

describe('the Calendar banner', () => {
  it('disappears on resume once notifications are allowed', async () => {
    const app = await launchWithPlan({ permission: 'denied' });
    const banner = screen.getByText('Reminders are off');

    app.notifications.permission = 'granted';
    await leaveApp(app);

    expect(banner).not.toBeOnTheScreen();
  });

  it('does not show when every upcoming dose has its reminder off', async () => {
    await launchWithPlan({ permission: 'denied' }, { reminderOn: false });

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
  });

  it('links to the exact alarm setting when reminders may be late', async () => {
    const { services } = await launchWithPlan({ allowsExactAlarms: false });

    await pressButton('Open Settings');

    expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();
    expect(services.systemSettings.openedPages).toEqual(['exactAlarms']);
  });

  it('offers Retry when the phone refuses the reminders', async () => {
    silenceConsole('error');
    const { notifications } = await launchWithPlan({ canSchedule: false });
    notifications.canSchedule = true;

    await pressButton('Retry');

    expect(notifications.scheduled).toHaveLength(10);
  });
});

describe('a tapped reminder', () => {
  it('opens its day', async () => {
    const { notifications } = await launchWithPlan();

    act(() => notifications.tapNotification(notifications.scheduled[2]));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Wednesday, Feb 3' })).toBeOnTheScreen();
  });

  it.each([true, false])(
    'opens its day from a cold start with isPurchased %s',
    async (isPurchased) => {
      const app = await createOnboardedApp({ now: NOW, cycles: [{}], isPurchased });
      await app.services.secureStorage.setItem('trialStartedAt', '2027-01-08T09:41:00-05:00');
      app.services.notifications.tapNotification({ date: '2027-02-03' });

      await renderApp(app);

      expect(screen.getByRole('heading', { name: 'Wednesday, Feb 3' })).toBeOnTheScreen();
    },
  );

  it('keeps an open form', async () => {
    const { services } = await startApp({ path: '/editor/blend' });
    await fillField('Name', 'Night blend');

    act(() => services.notifications.tapNotification({ date: '2027-01-08' }));
    await flushUpdates();
    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night blend');
  });
});

describe('Settings', () => {
  it('shows the next reminder at the chosen lead time', async () => {
    await launchWithPlan();
    await openTab('Settings');

    await pressButton('Remind me, At dose time');
    await selectOption('30 min before');

    expect(screen.getByText('Today, 7:30 AM')).toBeOnTheScreen();
  });

  it('shows no reminder time while notifications are denied', async () => {
    await launchWithPlan({ permission: 'denied' });

    await openTab('Settings');

    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });

  it('asks for the permission and sends a neutral test reminder', async () => {
    const app = await startApp({ path: '/settings', notificationPermission: 'undetermined' });

    await pressButton('Send a test reminder');
    await leaveApp(app, 1);

    expect(app.services.notifications.delivered).toMatchObject([{ text: 'Scheduled reminder' }]);
  });

  it('says why a test reminder cannot be sent', async () => {
    const { services } = await launchWithPlan({ permission: 'denied' });
    await openTab('Settings');

    await pressButton('Send a test reminder');

    expect(services.toast.messages).toEqual(['Allow notifications first']);
  });
});
