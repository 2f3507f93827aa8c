import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationAdapter } from './notification-adapter';

jest.mock('expo', () => ({ requireNativeModule: () => ({ canScheduleExactAlarms: () => false }) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

it('schedules with a stable identifier and a date trigger', async () => {
  await createNotificationAdapter().scheduleNotification({
    id: 'dose-2027-01-09T08:00',
    instant: 1_799_499_600_000,
    text: 'Scheduled reminder',
    date: '2027-01-09',
  });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'dose-2027-01-09T08:00',
    content: { title: 'Scheduled reminder', sound: true, data: { date: '2027-01-09' } },
    trigger: { type: 'date', date: 1_799_499_600_000, channelId: 'reminders' },
  });
});

it('shows a notification that fires in the foreground', async () => {
  createNotificationAdapter();
  const [handler] = library.setNotificationHandler.mock.lastCall;

  await expect(handler.handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
});

it('reports denied when notifications are disabled although the permission is held', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

  await expect(createNotificationAdapter().getPermission()).resolves.toBe('denied');
});

it.each([
  {
    situation: 'before the first prompt',
    granted: false,
    canAskAgain: true,
    expected: 'undetermined',
  },
  { situation: 'once prompts are blocked', granted: false, canAskAgain: false, expected: 'denied' },
  { situation: 'when disabled in Settings', granted: true, canAskAgain: true, expected: 'denied' },
])('on Android reports $expected $situation', async ({ granted, canAskAgain, expected }) => {
  Platform.OS = 'android';
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted, canAskAgain });

  await expect(createNotificationAdapter().getPermission()).resolves.toBe(expected);
});

it('reports denied when the Android channel is turned off', async () => {
  Platform.OS = 'android';
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  library.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });

  await expect(createNotificationAdapter().getPermission()).resolves.toBe('denied');
});

it('lists the identifiers of the stored requests', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'test' }]);

  await expect(createNotificationAdapter().listScheduledIds()).resolves.toEqual(['test']);
});

it('rejects when iOS refuses a past instant', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Invalid time interval.'));
  const notification = { id: 'test', instant: 0, text: 'Scheduled reminder', date: null };

  const result = createNotificationAdapter().scheduleNotification(notification);

  await expect(result).rejects.toThrow('Invalid time interval.');
});

it('creates the Android channel before requesting permission', async () => {
  Platform.OS = 'android';

  await createNotificationAdapter().requestPermission();

  const [channelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestOrder] = library.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(requestOrder);
});

it.each([
  ['android', false],
  ['ios', true],
])('on %s reports exact alarms as %s when the local module denies them', (platform, expected) => {
  Platform.OS = platform;

  expect(createNotificationAdapter().canScheduleExactAlarms()).toBe(expected);
});

it('clears both scheduled and delivered notifications', async () => {
  await createNotificationAdapter().clearNotifications();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app, and consumes it', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ date: '2027-01-09' }));
  const listener = jest.fn();

  createNotificationAdapter().addTapListener(listener);

  expect(listener.mock.calls).toEqual([['2027-01-09']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports null for a tap on a notification without a date', () => {
  const listener = jest.fn();
  createNotificationAdapter().addTapListener(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse({}));

  expect(listener.mock.calls).toEqual([[null]]);
});
