// The browser's own notifications, which can appear only while the tab is open.
import i18n from "../../i18n/index.js";
import { links } from "./system.js";

const STATUSES = { granted: "granted", denied: "denied", default: "undetermined" };

const timeouts = new Map();
let withheld = false;

function remindDaily(id, time) {
  const next = new Date();
  next.setHours(...time.split(":").map(Number), 0, 0);
  if (next <= Date.now()) next.setDate(next.getDate() + 1);
  const timeout = setTimeout(() => {
    remindDaily(id, time);
    if (withheld) return;
    const body = i18n.t("reminders.notificationBody");
    new Notification(i18n.t("reminders.notificationTitle"), { body }).onclick = () => {
      window.focus();
      links.open("liftling://home");
    };
  }, next - Date.now());
  clearTimeout(timeouts.get(id));
  timeouts.set(id, timeout);
}

export const reminderScheduler = {
  async schedule(id, time) {
    if ((await Notification.requestPermission()) !== "granted") return "denied";
    remindDaily(id, time);
    return id;
  },
  cancel: async (id) => clearTimeout(timeouts.get(id)),
  cancelAll: async () => timeouts.forEach((timeout) => clearTimeout(timeout)),
  permissionStatus: async () => STATUSES[Notification.permission],
};

export const reminderBanners = {
  withhold() {
    withheld = true;
    return () => void (withheld = false);
  },
};
