import { limitAsync } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Each notification id has its own Android channel, whose name the user sees in the system settings.
const CHANNEL_NAMES = { restTimer: 'Rest timer', weeklyReview: 'Sunday review' };
// iOS truncates a trigger date to whole seconds and throws unless the result is in the future.
const MIN_LEAD_TIME_MS = 2000;

async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
  }
}

/** Local notifications. Scheduling an `id` ('restTimer' or 'weeklyReview') replaces the one already scheduled. */
export function createNotifications() {
  // Without a handler a foreground notification is dropped; without sound Android also hides its banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Scheduling takes several native calls. Without the queue, a later cancellation could finish before it.
  const runInOrder = limitAsync((operation) => operation(), 1);

  function scheduleNotification({ id, title, body }, trigger) {
    return runInOrder(async () => {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { ...trigger, channelId: id },
      });
    });
  }

  /** Calls `listener` with the id of each tapped notification, including the one that launched the app. */
  function subscribeToTaps(listener) {
    function handleResponse(response) {
      // Deferred, so that every listener that subscribes in the same tick receives the launch response.
      queueMicrotask(Notifications.clearLastNotificationResponse);
      listener(response.notification.request.identifier);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    /** Resolves to whether notifications are allowed. Android 13 shows its prompt only once a channel exists. */
    async requestPermission() {
      await createChannels();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    scheduleOnce: ({ date, ...notification }) =>
      scheduleNotification(notification, {
        type: 'date',
        date: Math.max(date.getTime(), Date.now() + MIN_LEAD_TIME_MS),
      }),
    /** `weekday` 0 is Sunday, as in `Date`; the library counts from 1. */
    scheduleWeekly: ({ weekday, hour, minute, ...notification }) =>
      scheduleNotification(notification, { type: 'weekly', weekday: weekday + 1, hour, minute }),
    cancel: (id) => runInOrder(() => Notifications.cancelScheduledNotificationAsync(id)),
    cancelAll: () => runInOrder(Notifications.cancelAllScheduledNotificationsAsync),
    subscribeToTaps,
  };
}
