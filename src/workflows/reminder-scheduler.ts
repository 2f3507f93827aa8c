import type { Database } from '@/db/database';
import { listPlannedReminders } from '@/db/reminders';
import { isJsonEqual } from '@/domain/equality';
import { addResumeListener } from '@/services/app-lifecycle-service';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '@/services/notification-service';
import type { Services } from '@/services/services';
import { createTaskQueue } from '@/services/task-queue';

import { logError } from './log-error';
import {
  createReminderNotification,
  createTestNotification,
  isReminderId,
} from './reminder-notifications';

export interface ReminderStatus {
  permission: NotificationPermission;
  canScheduleExactAlarms: boolean;
  /** The latest synchronization left the phone's notifications different from the plan. */
  hasSyncFailed: boolean;
}

/** Reports no problem, so that no banner shows before the phone has answered. */
export const INITIAL_REMINDER_STATUS: ReminderStatus = {
  permission: 'granted',
  canScheduleExactAlarms: true,
  hasSyncFailed: false,
};

export type TestReminderOutcome = 'scheduled' | 'denied' | 'failed';

type ReminderServices = Pick<Services, 'appLifecycle' | 'clock' | 'notifications'>;

/**
 * Keeps the phone's notifications equal to the planned reminders. Synchronizations run one at a
 * time, and each reads the database when it starts. No method rejects.
 */
export class ReminderScheduler {
  private readonly services: ReminderServices;
  private readonly database: Database;
  private readonly onChange: (status: ReminderStatus) => void;
  private readonly enqueueTask = createTaskQueue();
  private status = INITIAL_REMINDER_STATUS;
  /** What the phone holds, by id. Null marks a notification whose content or alarm is unknown. */
  private scheduledById = new Map<string, ScheduledNotification | null>();

  constructor(
    services: ReminderServices,
    database: Database,
    onChange: (status: ReminderStatus) => void,
  ) {
    this.services = services;
    this.database = database;
    this.onChange = onChange;
  }

  /** Reschedules on each resume and change of zone. Returns the stop function. */
  startListening(): () => void {
    const { appLifecycle, clock } = this.services;
    let previousTimeZone = clock.getNow().timeZone;

    const removeResumeListener = addResumeListener(appLifecycle, () => {
      void this.rescheduleReminders();
    });
    const removeClockListener = clock.addListener(() => {
      const { timeZone } = clock.getNow();
      if (timeZone !== previousTimeZone) {
        previousTimeZone = timeZone;
        void this.syncReminders();
      }
    });

    return () => {
      removeResumeListener();
      removeClockListener();
    };
  }

  /** Follows a write. It calls the phone only for the reminders that have changed. */
  syncReminders(): Promise<void> {
    return this.enqueueSync(() => this.applyPlan());
  }

  /**
   * Reads the permissions and schedules every reminder again, because Android also lists
   * notifications whose alarms it has dropped.
   */
  rescheduleReminders(): Promise<void> {
    return this.enqueueSync(async () => {
      const { notifications } = this.services;
      this.updateStatus({
        permission: await notifications.getPermission(),
        canScheduleExactAlarms: notifications.canScheduleExactAlarms(),
      });
      const scheduledIds = await notifications.listScheduledIds();
      this.scheduledById = new Map(scheduledIds.filter(isReminderId).map((id) => [id, null]));
      await this.applyPlan();
    });
  }

  /** Shows the system's prompt if it still offers one. */
  async requestPermission(): Promise<void> {
    if (this.status.permission !== 'undetermined') {
      return;
    }
    try {
      await this.services.notifications.requestPermission();
    } catch (error) {
      logError('Requesting the notification permission failed.', error);
    }
    await this.rescheduleReminders();
  }

  async sendTestReminder(): Promise<TestReminderOutcome> {
    const { clock, notifications } = this.services;
    await this.requestPermission();
    if (this.status.permission !== 'granted') {
      return 'denied';
    }
    try {
      await notifications.scheduleNotification(createTestNotification(clock.getNow()));
      return 'scheduled';
    } catch (error) {
      logError('Scheduling the test notification failed.', error);
      return 'failed';
    }
  }

  private enqueueSync(runSync: () => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        await runSync();
        this.updateStatus({ hasSyncFailed: false });
      } catch (error) {
        logError('Synchronizing the reminders failed.', error);
        this.updateStatus({ hasSyncFailed: true });
      }
    });
  }

  /** Attempts every change, then rejects if one failed. The next call attempts that one again. */
  private async applyPlan(): Promise<void> {
    const reminders = listPlannedReminders(this.database, this.services.clock.getNow());
    const planned = reminders.map(createReminderNotification);
    const plannedIds = new Set(planned.map(({ id }) => id));
    const obsoleteIds = [...this.scheduledById.keys()].filter((id) => !plannedIds.has(id));
    const changed = planned.filter(
      (notification) => !isJsonEqual(notification, this.scheduledById.get(notification.id)),
    );

    // Cancellations come first, so that the count never exceeds iOS's limit.
    const cancelResults = await Promise.allSettled(
      obsoleteIds.map((id) => this.cancelNotification(id)),
    );
    const scheduleResults = await Promise.allSettled(
      changed.map((notification) => this.scheduleNotification(notification)),
    );
    for (const result of [...cancelResults, ...scheduleResults]) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
    }
  }

  private async cancelNotification(id: string): Promise<void> {
    await this.services.notifications.cancelNotification(id);
    this.scheduledById.delete(id);
  }

  private async scheduleNotification(notification: ScheduledNotification): Promise<void> {
    try {
      await this.services.notifications.scheduleNotification(notification);
      this.scheduledById.set(notification.id, notification);
    } catch (error) {
      // iOS rejects an instant that has passed since planning, which leaves nothing to schedule.
      if (notification.instant > this.services.clock.getNow().instant) {
        throw error;
      }
    }
  }

  private updateStatus(changes: Partial<ReminderStatus>): void {
    const status = { ...this.status, ...changes };
    if (!isJsonEqual(status, this.status)) {
      this.status = status;
      this.onChange(status);
    }
  }
}
