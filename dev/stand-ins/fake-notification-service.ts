import type { LocalDate } from '@/domain/dates';
import type { ClockService } from '@/services/clock-service';
import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '@/services/notification-service';

import { ListenerSet } from './listener-set';

// iOS discards pending notifications beyond 64.
const MAX_SCHEDULED_COUNT = 64;

export class FakeNotificationService implements NotificationService {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt, which shows only while `undetermined`. */
  promptResponse: NotificationPermission = 'granted';
  promptCount = 0;
  allowsExactAlarms = true;
  /** While false, `scheduleNotification` rejects. */
  canSchedule = true;
  /** In time order. A notification moves to `delivered` when the clock reaches it. */
  scheduled: ScheduledNotification[] = [];
  delivered: ScheduledNotification[] = [];
  private unreportedTap: Pick<ScheduledNotification, 'date'> | null = null;
  private readonly clock: ClockService;
  private readonly tapListeners = new ListenerSet();
  private readonly scheduleListeners = new ListenerSet();

  constructor(clock: ClockService) {
    this.clock = clock;
    clock.addListener(() => this.deliverDueNotifications());
  }

  getPermission = async (): Promise<NotificationPermission> => this.permission;

  requestPermission = async (): Promise<NotificationPermission> => {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResponse;
    }
    return this.permission;
  };

  canScheduleExactAlarms = (): boolean => this.allowsExactAlarms;

  listScheduledIds = async (): Promise<string[]> => this.scheduled.map(({ id }) => id);

  scheduleNotification = async (notification: ScheduledNotification): Promise<void> => {
    if (!this.canSchedule) {
      throw new Error(`Cannot schedule notification "${notification.id}": canSchedule is false.`);
    }
    if (this.isDue(notification)) {
      throw new Error(
        `Notification "${notification.id}" has past instant ${notification.instant}.`,
      );
    }
    const others = this.scheduled.filter(({ id }) => id !== notification.id);
    const sorted = [...others, notification].sort((left, right) => left.instant - right.instant);
    this.setScheduled(sorted.slice(0, MAX_SCHEDULED_COUNT));
  };

  cancelNotification = async (id: string): Promise<void> => {
    this.setScheduled(this.scheduled.filter((notification) => notification.id !== id));
  };

  clearNotifications = async (): Promise<void> => {
    this.delivered = [];
    this.setScheduled([]);
  };

  addTapListener = (listener: (date: LocalDate | null) => void): (() => void) => {
    const reportTap = (): void => {
      const tap = this.unreportedTap;
      this.unreportedTap = null;
      if (tap !== null) {
        listener(tap.date);
      }
    };
    reportTap();
    return this.tapListeners.addListener(reportTap);
  };

  addScheduleListener = this.scheduleListeners.addListener;

  /** Before the app has added its listener, this is the tap that launches the app. */
  tapNotification(notification: Pick<ScheduledNotification, 'date'>): void {
    this.unreportedTap = notification;
    this.tapListeners.notifyListeners();
  }

  private isDue(notification: ScheduledNotification): boolean {
    return notification.instant <= this.clock.getNow().instant;
  }

  private deliverDueNotifications(): void {
    if (this.permission === 'granted') {
      this.delivered.push(...this.scheduled.filter((notification) => this.isDue(notification)));
    }
    this.setScheduled(this.scheduled.filter((notification) => !this.isDue(notification)));
  }

  private setScheduled(notifications: ScheduledNotification[]): void {
    this.scheduled = notifications;
    this.scheduleListeners.notifyListeners();
  }
}
