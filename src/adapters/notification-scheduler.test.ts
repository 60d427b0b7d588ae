import * as Notifications from 'expo-notifications';
import { getInstant } from '../domain/calendar/local-date';
import { createNotificationScheduler } from './notification-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const tapResponse = { notification: { request: { content: { data: { homeId: 'home' } } } } } as never;
let pendingIds: string[];

function buildNotification(id: string, delayMs = 60_000) {
  return {
    id,
    title: 'Süt',
    body: 'Yarın',
    deliveryTime: new Date(Date.now() + delayMs),
    data: { homeId: 'home' },
  };
}

function setPendingAlarm(time: Date): void {
  const content = { title: 'Süt', body: 'Bugün', data: { homeId: 'home' } };
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'delayed', content, trigger: { type: 'date', value: time.getTime() } } as never,
  ]);
}

afterEach(() => jest.useRealTimers());

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: getInstant('2027-01-08', 9, 20) });
  library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  pendingIds = ['stale'];
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    pendingIds = [];
  });
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => {
    pendingIds.push(identifier!);
    return identifier!;
  });
});

test('a notification is scheduled with its time and data', async () => {
  const notification = buildNotification('a');
  await createNotificationScheduler().replaceNotifications([notification]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Süt', body: 'Yarın', data: { homeId: 'home' } },
    trigger: { type: 'date', date: notification.deliveryTime, channelId: 'expiry' },
  });
});

test('a notification that is due within 5 seconds is postponed to 5 seconds', async () => {
  await createNotificationScheduler().replaceNotifications([buildNotification('a', 1000)]);
  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ trigger: { date: new Date(Date.now() + 5000) } }],
  ]);
});

test('a notification that Android has delayed today is presented at once', async () => {
  setPendingAlarm(getInstant('2027-01-08', 9));
  await createNotificationScheduler().replaceNotifications([]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'delayed',
    content: { title: 'Süt', body: 'Bugün', data: { homeId: 'home' } },
    trigger: { channelId: 'expiry' },
  });
});

test.each([
  ['was due yesterday', getInstant('2027-01-07', 20)],
  ['is due later today', getInstant('2027-01-08', 18)],
])('a pending notification that %s is not presented', async (_description, time) => {
  setPendingAlarm(time);
  await createNotificationScheduler().replaceNotifications([]);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the last of two overlapping replacements wins', async () => {
  const scheduler = createNotificationScheduler();
  await Promise.all(['a', 'b'].map((id) => scheduler.replaceNotifications([buildNotification(id)])));
  expect(pendingIds).toEqual(['b']);
});

test('a rejected notification does not prevent the others', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('invalid trigger'));
  const replacement = createNotificationScheduler().replaceNotifications([
    buildNotification('a'),
    buildNotification('b'),
  ]);
  await expect(replacement).rejects.toThrow('invalid trigger');
  expect(pendingIds).toEqual(['b']);
});

test('a tap reaches the subscriber', () => {
  const listener = jest.fn();
  createNotificationScheduler().subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall![0](tapResponse);
  expect(listener.mock.calls).toEqual([[{ homeId: 'home' }]]);
});

test('the tap that launched the app is delivered and cleared', () => {
  library.getLastNotificationResponse.mockReturnValue(tapResponse);
  const listener = jest.fn();
  createNotificationScheduler().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[{ homeId: 'home' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
