// The parts of expo-notifications that the app calls, in the shapes that its types declare.
export function fakeNotifications({ grants = true } = {}) {
  const scheduled = [];
  const channels = new Set();
  const listeners = new Set();
  let status = "undetermined";
  let lastResponse = null;
  let foreground = null;
  const permission = () => ({
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
  });
  return {
    scheduled,
    tap() {
      lastResponse = { actionIdentifier: "expo.modules.notifications.actions.DEFAULT" };
      listeners.forEach((listener) => listener(lastResponse));
    },
    setNotificationHandler: (handler) => void (foreground = handler),
    /** How one that falls due with the app in front is shown, if at all. */
    showInFront: async () => foreground?.handleNotification(),
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationChannelAsync: async (id) => void channels.add(id),
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      if (channels.size > 0) status = grants ? "granted" : "denied";
      return permission();
    },
    scheduleNotificationAsync: async (request) => String(scheduled.push(request)),
    cancelAllScheduledNotificationsAsync: async () => void scheduled.splice(0),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => void (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
