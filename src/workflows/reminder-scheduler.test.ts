import { updatePreferences } from '@/db/settings';

import type { ComponentOverrides, CycleOverrides } from '../../dev/sample-data/plan-builders';
import { createTestCycle } from '../../test/create-test-cycle';
import { silenceConsole } from '../../test/silence-console';
import { waitUntilIdle } from '../../test/wait-until-idle';
import { INITIAL_REMINDER_STATUS, ReminderScheduler } from './reminder-scheduler';

/** The default plan has doses at 08:00 on 02-01, 02-02 and 02-03. */
async function startScheduler(component: ComponentOverrides = {}, cycle: CycleOverrides = {}) {
  const app = await createTestCycle({ durationDays: 3, ...component }, cycle);
  const { notifications } = app.services;
  notifications.permission = 'granted';
  let status = INITIAL_REMINDER_STATUS;
  const scheduler = new ReminderScheduler(app.services, app.database, (newStatus) => {
    status = newStatus;
  });
  scheduler.startListening();
  await scheduler.rescheduleReminders();

  return {
    ...app,
    notifications,
    scheduler,
    getReminderStatus: () => status,
    listScheduledDates: () => notifications.scheduled.map(({ date }) => date),
    async resumeApp() {
      app.services.appLifecycle.setState('active');
      await waitUntilIdle();
    },
  };
}

function formatInstants(notifications: { instant: number }[]) {
  return notifications.map(({ instant }) => new Date(instant).toISOString());
}

describe('scheduled notifications', () => {
  it('hold only neutral text, the dose time and its date', async () => {
    const { notifications } = await startScheduler({ durationDays: 1 });

    expect(notifications.scheduled).toEqual([
      {
        id: 'reminder-2027-02-01T08:00',
        instant: Date.parse('2027-02-01T13:00Z'),
        text: 'Scheduled reminder',
        date: '2027-02-01',
      },
    ]);
  });

  it('are 60 reminders and the notice for five times a day', async () => {
    const components = [
      { timesOfDay: ['06:00', '10:00', '14:00', '18:00'], durationDays: 14 },
      { timesOfDay: ['22:00'], durationDays: 14 },
    ];

    const { notifications } = await startScheduler({}, { components });

    expect(notifications.scheduled.map(({ text }) => text)).toEqual([
      ...Array(60).fill('Scheduled reminder'),
      'Open Planner to keep reminders coming',
    ]);
  });

  it('fire exactly three times for a daily 02:30 across the start of DST', async () => {
    const app = await startScheduler(
      { timesOfDay: ['02:30'], durationDays: 10 },
      { startDate: '2027-03-13' },
    );
    app.clock.setDateTime('2027-03-13T00:00');

    while (app.clock.getNow().date < '2027-03-16') {
      await app.resumeApp();
      app.clock.advanceMinutes(25);
    }

    expect(formatInstants(app.notifications.delivered)).toEqual([
      '2027-03-13T07:30:00.000Z',
      '2027-03-14T07:30:00.000Z',
      '2027-03-15T06:30:00.000Z',
    ]);
  });

  it('fire at 08:00 in the new zone only, after travel', async () => {
    const app = await startScheduler({ durationDays: 1 }, { startDate: '2027-06-11' });

    app.clock.setTimeZone('Europe/Berlin');
    await waitUntilIdle();
    app.clock.setDateTime('2027-06-12T00:00');

    expect(formatInstants(app.notifications.delivered)).toEqual(['2027-06-11T06:00:00.000Z']);
  });

  it('fire once, at 17:50, for a dose moved there from 16:00', async () => {
    const app = await startScheduler({ timesOfDay: ['16:00'], durationDays: 1 });

    app.rescheduleDose('2027-02-01T16:00', '2027-02-01T17:50');
    await app.scheduler.syncReminders();
    app.clock.setDateTime('2027-02-02T00:00');

    expect(formatInstants(app.notifications.delivered)).toEqual(['2027-02-01T22:50:00.000Z']);
  });

  it('move when the lead time changes', async () => {
    const app = await startScheduler({ durationDays: 1 });

    app.commitWrite(updatePreferences, { reminderLeadMin: 10 });
    await app.scheduler.syncReminders();

    expect(formatInstants(app.notifications.scheduled)).toEqual(['2027-02-01T12:50:00.000Z']);
  });
});

describe('a synchronization', () => {
  it('does not call the phone if no reminder has changed', async () => {
    const app = await startScheduler();
    const scheduleSpy = jest.spyOn(app.notifications, 'scheduleNotification');
    const cancelSpy = jest.spyOn(app.notifications, 'cancelNotification');

    app.editComponent({ amount: 300 });
    await app.scheduler.syncReminders();

    expect(scheduleSpy).not.toHaveBeenCalled();
    expect(cancelSpy).not.toHaveBeenCalled();
  });

  it('cancels a reminder that a slower, earlier one was still scheduling', async () => {
    const app = await startScheduler({ durationDays: 1 });
    const { scheduleNotification } = app.notifications;
    const waitingCalls: (() => void)[] = [];
    app.notifications.scheduleNotification = async (notification) => {
      await new Promise<void>((resolve) => waitingCalls.push(resolve));
      await scheduleNotification(notification);
    };
    app.editComponent({ durationDays: 2 });
    void app.scheduler.syncReminders();
    await waitUntilIdle();

    app.editComponent({ durationDays: 1 });
    void app.scheduler.syncReminders();
    await waitUntilIdle();
    waitingCalls[0]();
    await waitUntilIdle();

    expect(app.listScheduledDates()).toEqual(['2027-02-01']);
  });

  it('keeps the test notification', async () => {
    const app = await startScheduler({ durationDays: 1 });
    await app.scheduler.sendTestReminder();

    await app.resumeApp();

    expect(app.listScheduledDates()).toEqual([null, '2027-02-01']);
  });
});

describe('a resume', () => {
  it('schedules the listed reminders again, because Android can drop their alarms', async () => {
    const app = await startScheduler();
    const scheduleSpy = jest.spyOn(app.notifications, 'scheduleNotification');

    await app.resumeApp();

    expect(scheduleSpy).toHaveBeenCalledTimes(3);
  });

  it('cancels a reminder that an earlier launch left behind', async () => {
    const app = await startScheduler({ durationDays: 1 });
    const [reminder] = app.notifications.scheduled;
    await app.notifications.scheduleNotification({ ...reminder, id: 'reminder-2027-02-01T09:00' });

    await app.resumeApp();

    expect(app.notifications.scheduled).toEqual([reminder]);
  });

  it('after the early reminder adds one at the time of a dose that is still pending', async () => {
    const app = await startScheduler({ durationDays: 1 });
    app.commitWrite(updatePreferences, { reminderLeadMin: 30 });
    await app.scheduler.syncReminders();
    app.clock.setDateTime('2027-02-01T07:31');

    await app.resumeApp();
    app.clock.setDateTime('2027-02-02T00:00');

    expect(formatInstants(app.notifications.delivered)).toEqual([
      '2027-02-01T12:30:00.000Z',
      '2027-02-01T13:00:00.000Z',
    ]);
  });

  it('replaces the notice with a reminder once there is room', async () => {
    const app = await startScheduler({ durationDays: 61 });
    app.clock.setDateTime('2027-02-01T09:00');

    await app.resumeApp();

    expect(app.notifications.scheduled.at(-1)).toMatchObject({
      date: '2027-04-02',
      text: 'Scheduled reminder',
    });
  });
});

describe('a request that the phone refuses', () => {
  async function startWithRefusal() {
    silenceConsole('error');
    const app = await startScheduler({ reminderOn: false });
    jest.spyOn(app.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error());
    app.editComponent({ reminderOn: true });
    await app.scheduler.syncReminders();
    return app;
  }

  it('does not stop the other requests', async () => {
    const app = await startWithRefusal();

    expect(app.listScheduledDates()).toEqual(['2027-02-02', '2027-02-03']);
  });

  it('is repeated by the next synchronization', async () => {
    const app = await startWithRefusal();

    await app.scheduler.syncReminders();

    expect(app.listScheduledDates()).toEqual(['2027-02-01', '2027-02-02', '2027-02-03']);
  });

  it('is not a failure if its instant has passed meanwhile', async () => {
    const app = await startScheduler();
    jest.spyOn(app.notifications, 'scheduleNotification').mockImplementationOnce(async () => {
      app.clock.setDateTime('2027-02-01T08:00');
      throw new Error();
    });

    await app.resumeApp();

    expect(app.getReminderStatus().hasSyncFailed).toBe(false);
  });
});
