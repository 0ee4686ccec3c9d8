// expo-notifications' native modules. What each system reports follows
// ExpoNotificationsPermissionsRequester.swift and NotificationPermissionsModule.kt.

const report = (status, canAskAgain) => ({ status, granted: status === "granted", canAskAgain });

const WITHOUT_PERMISSION = {
  iOS: ({ dialogs }) => (dialogs === 0 ? report("undetermined", true) : report("denied", false)),
  // Notifications start off, which reads as "denied" before anyone has been asked.
  "Android 13": ({ dialogs }) => report("denied", dialogs < 2),
  "Android 12": () => report("denied", false),
};

export function createNotificationModules(system) {
  const centre = {
    allowed: system === "Android 12",
    parentAllows: true,
    dialogs: 0,
    channels: new Map(),
    scheduled: new Map(),
    handled: [],
  };
  const getPermissionsAsync = async () =>
    centre.allowed ? report("granted", true) : WITHOUT_PERMISSION[system](centre);

  const modules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync,
      async requestPermissionsAsync(options) {
        if (system === "iOS" && !options) throw new Error("Cannot cast undefined to a record");
        const { granted, canAskAgain } = await getPermissionsAsync();
        if (!granted && canAskAgain && (system === "iOS" || centre.channels.size > 0)) {
          centre.dialogs++;
          centre.allowed = centre.parentAllows;
        }
        return getPermissionsAsync();
      },
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(id, content, trigger) {
        centre.scheduled.set(id, { content, trigger });
        return id;
      },
      cancelScheduledNotificationAsync: async (id) => void centre.scheduled.delete(id),
      cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, channel) => void centre.channels.set(id, channel),
    },
    ExpoNotificationsHandlerModule: {
      handleNotificationAsync: async (_, behaviour) => void centre.handled.push(behaviour),
    },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  };
  return { centre, modules };
}
