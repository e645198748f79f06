import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REST_NOTIFICATION = { id: 'restTimer', title: 'Title', body: 'Body', date: new Date('2099-01-01T00:00:00Z') };

function buildResponse(identifier) {
  return { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification: { request: { identifier } } };
}

const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];
const getScheduledTrigger = () => Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger;

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => mockFunction.mockReset());
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('shows a foreground notification with a banner and sound', async () => {
  createNotifications();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('schedules under a fixed identifier, with the channel in the trigger', async () => {
  await createNotifications().scheduleOnce(REST_NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'restTimer',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 4070908800000, channelId: 'restTimer' },
  });
});

test('moves a date that has passed into the future, which iOS requires', async () => {
  const startMs = Date.now();

  await createNotifications().scheduleOnce({ ...REST_NOTIFICATION, date: new Date(0) });

  expect(getScheduledTrigger().date).toBeGreaterThanOrEqual(startMs + 2000);
});

test('passes Sunday as weekday 1', async () => {
  await createNotifications().scheduleWeekly({ id: 'weeklyReview', weekday: 0, hour: 18, minute: 0 });

  expect(getScheduledTrigger()).toEqual({ type: 'weekly', weekday: 1, hour: 18, minute: 0, channelId: 'weeklyReview' });
});

test('a cancellation waits for the scheduling that preceded it', async () => {
  const notifications = createNotifications();

  await Promise.all([notifications.scheduleOnce(REST_NOTIFICATION), notifications.cancel('restTimer')]);

  expect(getCallOrder(Notifications.cancelScheduledNotificationAsync)).toBeGreaterThan(
    getCallOrder(Notifications.scheduleNotificationAsync),
  );
});

test('creates a high-importance channel before it asks for permission on Android', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });

  expect(await createNotifications().requestPermission()).toBe(true);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('restTimer', {
    name: 'Rest timer',
    importance: 6,
  });
  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test('reports a denied permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await createNotifications().hasPermission()).toBe(false);
});

test('every listener of the launch receives the tap that launched the app, and a later listener does not', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('restTimer'));
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const { subscribeToTaps } = createNotifications();
  const taps = [];

  subscribeToTaps((id) => taps.push(`first: ${id}`));
  subscribeToTaps((id) => taps.push(`second: ${id}`));
  await new Promise((resolve) => queueMicrotask(resolve));
  subscribeToTaps((id) => taps.push(`later: ${id}`));

  expect(taps).toEqual(['first: restTimer', 'second: restTimer']);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse('weeklyReview'));

  expect(listener).toHaveBeenCalledWith('weeklyReview');
});
