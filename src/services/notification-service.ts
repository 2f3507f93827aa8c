import type { LocalDate } from '@/domain/dates';

/** `undetermined` means that the system will still show its prompt; Android allows two refusals. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  /** Epoch milliseconds. */
  instant: number;
  text: string;
  /** The day that a tap opens, if any. */
  date: LocalDate | null;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<NotificationPermission>;
  /** False where Android withholds exact alarms, so that notifications can be late. */
  canScheduleExactAlarms: () => boolean;
  /** Android lists stored requests, including those whose alarm the system has dropped. */
  listScheduledIds: () => Promise<string[]>;
  /** Replaces a notification with the same `id`. Can reject if `instant` has passed. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels every scheduled notification and dismisses every delivered one. */
  clearNotifications: () => Promise<void>;
  /**
   * Reports each tap once. A tap that launched the app is reported during this call. Returns the
   * unsubscribe function.
   */
  addTapListener: (listener: (date: LocalDate | null) => void) => () => void;
}
