import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '@/services/notification-service';

import { canScheduleExactAlarms } from '../../modules/planner-native';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function resolvePermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  if (Platform.OS === 'ios') {
    return response.status;
  }
  // Android 13 reports `denied` before its first prompt.
  if (!response.granted && response.canAskAgain) {
    return 'undetermined';
  }
  // The user can turn off the channel and leave the permission granted.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) {
    return 'denied';
  }
  // `granted` can be true while notifications are disabled; `status` cannot.
  return response.status;
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, instant, text, date } = notification;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: text, sound: true, data: date === null ? {} : { date } },
    // A trigger without `type` fires at once.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: instant,
      channelId: CHANNEL_ID,
    },
  });
}

function addTapListener(listener: (date: LocalDate | null) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const date = response.notification.request.content.data?.date;
    listener(typeof date === 'string' ? date : null);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  // The tap that launched the app was emitted before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

export function createNotificationAdapter(): NotificationService {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows no prompt until a channel exists.
      await createChannel();
      return resolvePermission(await Notifications.requestPermissionsAsync());
    },
    canScheduleExactAlarms: () => Platform.OS === 'ios' || canScheduleExactAlarms(),
    listScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    clearNotifications: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener,
  };
}
