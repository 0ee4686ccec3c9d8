import { createNotificationModules } from "./native/notifications.js";
import { launchOn, preferAndroidFile, settle } from "./native/platform.js";

preferAndroidFile("expo-notifications/build/setNotificationChannelAsync");

function launch(system) {
  const { centre, modules } = createNotificationModules(system);
  const native = launchOn(system === "iOS" ? "ios" : "android", modules);
  const { reminderScheduler, createReminderBanners } = require("../../services/reminders.js");
  return { centre, native, scheduler: reminderScheduler, createReminderBanners };
}

describe.each(["iOS", "Android 13", "Android 12"])("on %s", (system) => {
  test("reminders repeat daily, and can be moved and cancelled", async () => {
    const { centre, scheduler } = launch(system);
    expect(await scheduler.schedule("a", "18:00")).toBe("a");
    await scheduler.schedule("b", "00:00");
    await scheduler.schedule("a", "09:05");
    await scheduler.cancel("b");
    expect(Object.fromEntries(centre.scheduled)).toEqual({
      a: {
        content: expect.objectContaining({ title: "Tummy time?" }),
        trigger: { type: "daily", hour: 9, minute: 5, channelId: "reminders" },
      },
    });
    expect([...centre.channels.keys()]).toEqual(system === "iOS" ? [] : ["reminders"]);
    expect(await scheduler.permissionStatus()).toBe("granted");
    await scheduler.cancelAll();
    expect(centre.scheduled.size).toBe(0);
  });
});

test.each([
  ["iOS", "undetermined", 1],
  ["Android 13", "undetermined", 2],
  ["Android 12", "denied", 0],
])("%s starts %s, and denies for good after %d refusals", async (system, status, dialogs) => {
  const { centre, scheduler } = launch(system);
  Object.assign(centre, { allowed: false, parentAllows: false });
  expect([await scheduler.permissionStatus(), centre.dialogs]).toEqual([status, 0]);
  for (const id of ["a", "b", "c"]) expect(await scheduler.schedule(id, "09:30")).toBe("denied");
  expect([await scheduler.permissionStatus(), centre.dialogs]).toEqual(["denied", dialogs]);
  expect(centre.scheduled.size).toBe(0);
});

test("a reminder shows silently in the open app, and not at all during play", async () => {
  const { centre, native, createReminderBanners } = launch("iOS");
  const banners = createReminderBanners();
  function arrive() {
    const notification = { date: 0, request: { identifier: "a", content: {} } };
    native.ExpoNotificationsHandlerModule.emit("onHandleNotification", { id: "a", notification });
    return settle();
  }

  await arrive();
  const endPlay = banners.withhold();
  await arrive();
  endPlay();
  await arrive();
  expect(centre.handled).toMatchObject(
    [true, false, true].map((shouldShowBanner) => ({ shouldShowBanner, shouldPlaySound: false })),
  );
});
