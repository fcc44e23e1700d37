import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createScheduler } from '@/src/platform/scheduler/createScheduler';

// The enums are the library's own; only the functions that call native code are replaced.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const FIRE_DATE = new Date('2027-01-12T14:45:00Z');
const TEXT = { title: 'Title', body: 'Body' };

async function scheduleAlert() {
  await createScheduler(Date).schedule('session:lower', FIRE_DATE, TEXT);
  return native.scheduleNotificationAsync.mock.calls[0]![0];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('schedules a date trigger under the given id', async () => {
  expect(await scheduleAlert()).toMatchObject({
    identifier: 'session:lower',
    content: TEXT,
    trigger: { type: 'date', date: FIRE_DATE },
  });
});

test('an alert is audible and time-sensitive', async () => {
  expect((await scheduleAlert()).content).toMatchObject({
    sound: true,
    interruptionLevel: 'timeSensitive',
  });
});

test('pending returns the scheduled date', async () => {
  const { identifier, content } = await scheduleAlert();
  native.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content }] as never);
  expect(await createScheduler(Date).pending()).toEqual([{ id: 'session:lower', date: FIRE_DATE }]);
});

test('cancels by id', async () => {
  await createScheduler(Date).cancel('session:lower');
  expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('session:lower');
});

test('the foreground handler shows a banner with sound', async () => {
  createScheduler(Date);
  const handler = native.setNotificationHandler.mock.calls[0]![0]!;
  expect(await handler.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('reports a tap that launched the app', () => {
  native.getLastNotificationResponse.mockReturnValue({} as never);
  const listener = jest.fn();
  createScheduler(Date).onAlertTapped(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [{ granted: true, ios: { allowsAlert: true, allowsSound: true } }, 'granted'],
  [{ granted: true, ios: { allowsAlert: true, allowsSound: false } }, 'denied'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j means %s', async (response, expected) => {
  native.getPermissionsAsync.mockResolvedValue(response as never);
  expect(await createScheduler(Date).permission()).toBe(expected);
});

test('a declined prompt means denied even if it may be shown again', async () => {
  native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true } as never);
  const scheduler = createScheduler(Date);
  await scheduler.requestPermission();
  expect(await scheduler.permission()).toBe('denied');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('an alert uses the high-importance channel that was created for it', async () => {
    const { trigger } = await scheduleAlert();
    const [channelId, channel] = native.setNotificationChannelAsync.mock.calls[0]!;
    expect(trigger).toMatchObject({ channelId });
    expect(channel.importance).toBe(Notifications.AndroidImportance.HIGH);
  });

  test('a blocked channel counts as a denied permission', async () => {
    native.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
    native.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as never);
    expect(await createScheduler(Date).permission()).toBe('denied');
  });
});
