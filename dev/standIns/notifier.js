/**
 * Returns a notifier that keeps its schedule in memory and reads the `notificationPermission` control.
 * The stand-in user grants an undetermined permission when asked, and a denied one in the system settings.
 */
export function createMemoryNotifier(controls) {
  const notificationsById = new Map();
  const listeners = new Set();
  let launchResponse = null;

  const getPermissionStatus = async () => controls.getState().notificationPermission;
  const grantPermission = async () => controls.setState({ notificationPermission: 'granted' });

  return {
    configureNotifications: async () => {},
    getPermissionStatus,
    async requestPermission() {
      if ((await getPermissionStatus()) === 'undetermined') await grantPermission();
      return getPermissionStatus();
    },
    openSystemSettings: grantPermission,
    scheduleNotification: async (notification) => void notificationsById.set(notification.id, notification),
    cancelNotification: async (id) => void notificationsById.delete(id),
    clearNotifications: async () => notificationsById.clear(),
    listScheduledNotifications: async () =>
      [...notificationsById.values()].sort((first, second) => first.fireTime - second.fireTime),
    addResponseListener(listener) {
      listeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => listeners.delete(listener);
    },
    /** Simulates a tap ('open') or an action ('markDone', 'snooze'). With no listener, it is a cold start. */
    simulateResponse({ reminder }, action = 'open') {
      if (listeners.size === 0) launchResponse = { action, reminder };
      listeners.forEach((listener) => listener({ action, reminder }));
    },
  };
}
