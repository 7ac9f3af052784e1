// A NudgeSender is `{ access(), requestAccess(), schedule(at, text), cancelAll(), onOpened(open) }`.
// Access is "granted", "askable", "denied" or "unavailable".

const CHANNEL = "nudges";
const SHOWN_QUIETLY = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Records what it is asked for. Today's banner does the nudging. */
export function localNudgeSender() {
  const scheduled = [];
  return {
    scheduled,
    access: async () => "unavailable",
    requestAccess: async () => "unavailable",
    schedule: async (at, text) => void scheduled.push({ at, text }),
    cancelAll: async () => void scheduled.splice(0),
    onOpened: () => () => {},
  };
}

function accessFrom({ granted, canAskAgain, status }) {
  if (granted && status === "granted") return "granted";
  return canAskAgain && !granted ? "askable" : "denied";
}

/** On expo-notifications' local scheduling: nothing leaves the phone. */
export function phoneNudgeSender(system) {
  // Without a handler, a nudge that falls due while the app is in front is dropped.
  system.setNotificationHandler({ handleNotification: async () => SHOWN_QUIETLY });

  // Android shows its prompt only once a channel exists. Elsewhere this does nothing.
  const openChannel = () =>
    system.setNotificationChannelAsync(CHANNEL, {
      name: "Nudges",
      importance: system.AndroidImportance.DEFAULT,
    });

  return {
    access: async () => accessFrom(await system.getPermissionsAsync()),
    async requestAccess() {
      await openChannel();
      const ios = { allowAlert: true, allowSound: false, allowBadge: false };
      return accessFrom(await system.requestPermissionsAsync({ ios, android: {} }));
    },
    async schedule(at, text) {
      await openChannel();
      await system.scheduleNotificationAsync({
        content: { body: text },
        trigger: { type: system.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    },
    cancelAll: () => system.cancelAllScheduledNotificationsAsync(),
    /** Also answers the tap that started the app. Returns a function that stops listening. */
    onOpened(open) {
      function answer() {
        system.clearLastNotificationResponse();
        open();
      }
      if (system.getLastNotificationResponse()) answer();
      const subscription = system.addNotificationResponseReceivedListener(answer);
      return () => subscription.remove();
    },
  };
}
