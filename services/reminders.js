import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import i18n from "../i18n/index.js";

const CHANNEL = "reminders";

// The library's own `status` is "denied" on Android 13 and later before anyone has been asked.
const statusOf = ({ granted, canAskAgain }) =>
  granted ? "granted" : canAskAgain ? "undetermined" : "denied";

/** The ReminderScheduler, on local notifications that repeat daily. */
export const reminderScheduler = {
  /** Asks for permission if it can. Resolves with the notification's id, or with "denied". */
  async schedule(id, time) {
    // Android shows no permission dialog until there is a channel.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: i18n.t("reminders.channel"),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    let permission = await Notifications.getPermissionsAsync();
    if (!permission.granted && permission.canAskAgain) {
      permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
    }
    if (!permission.granted) return "denied";

    const [hour, minute] = time.split(":").map(Number);
    // Scheduling under an identifier that is in use replaces that notification.
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title: i18n.t("reminders.notificationTitle"),
        body: i18n.t("reminders.notificationBody"),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: CHANNEL,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  /** "granted", "denied", or "undetermined" while the system would still ask. It never asks. */
  permissionStatus: async () => statusOf(await Notifications.getPermissionsAsync()),
};

/** Lets a reminder show while the app is open, except while something withholds it. */
export function createReminderBanners() {
  let withheld = false;
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !withheld,
      shouldShowList: !withheld,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    withhold() {
      withheld = true;
      return () => {
        withheld = false;
      };
    },
  };
}
