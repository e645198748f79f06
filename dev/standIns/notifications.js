/** Keeps scheduled notifications in memory. `listScheduled`, `listDelivered` and `tapNotification` exist only here. */
export function createFakeNotifications({ controls, clock }) {
  const scheduledById = new Map();
  const tapListeners = new Set();
  let wasRequested = false;

  const isAllowed = () => wasRequested && !controls.getState().deniesNotifications;
  const hasPermission = async () => isAllowed();
  const listScheduled = () => [...scheduledById.values()];
  async function scheduleNotification(notification) {
    scheduledById.set(notification.id, notification);
  }

  return {
    hasPermission,
    requestPermission() {
      wasRequested = true;
      return hasPermission();
    },
    scheduleOnce: scheduleNotification,
    scheduleWeekly: scheduleNotification,
    cancel: async (id) => scheduledById.delete(id),
    cancelAll: async () => scheduledById.clear(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    listScheduled,
    listDelivered: () => listScheduled().filter(({ date }) => isAllowed() && date <= clock.now()),
    tapNotification: (id) => tapListeners.forEach((listener) => listener(id)),
  };
}
