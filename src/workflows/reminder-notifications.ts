import { getDatePart } from '@/domain/dates';
import type { Reminder } from '@/domain/reminders';
import type { Now } from '@/domain/time';
import type { ScheduledNotification } from '@/services/notification-service';

export const TEST_REMINDER_DELAY_SECONDS = 5;

const SECOND_MS = 1000;
const REMINDER_ID_PREFIX = 'reminder-';

// The system shows and stores notifications, so they hold nothing that the user entered.
const REMINDER_TEXTS: Record<Reminder['kind'], string> = {
  dose: 'Scheduled reminder',
  notice: 'Open Planner to keep reminders coming',
};

export function createReminderNotification(reminder: Reminder): ScheduledNotification {
  return {
    id: REMINDER_ID_PREFIX + reminder.doseTime,
    instant: reminder.instant,
    text: REMINDER_TEXTS[reminder.kind],
    date: getDatePart(reminder.doseTime),
  };
}

export function createTestNotification(now: Now): ScheduledNotification {
  return {
    id: 'test',
    instant: now.instant + TEST_REMINDER_DELAY_SECONDS * SECOND_MS,
    text: REMINDER_TEXTS.dose,
    date: null,
  };
}

/** False for the test notification, which a synchronization leaves alone. */
export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}
