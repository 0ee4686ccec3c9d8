/**
 * The ReminderScheduler, on a list in memory. `permission` is the system's setting, `answer` is
 * what the parent says when asked, and `asked` counts those dialogs.
 */
export function createReminderScheduler() {
  const scheduled = new Map();
  const notifications = {
    permission: "undetermined",
    answer: "granted",
    asked: 0,
    times: () => [...scheduled.values()].sort(),
  };

  const scheduler = {
    async schedule(id, time) {
      if (notifications.permission === "undetermined") {
        notifications.asked++;
        notifications.permission = notifications.answer;
      }
      if (notifications.permission !== "granted") return "denied";
      scheduled.set(id, time);
      return `notification-${id}`;
    },
    cancel: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    permissionStatus: async () => notifications.permission,
  };

  return { scheduler, notifications };
}
