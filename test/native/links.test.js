import * as fc from "fast-check";

import { launchWith } from "./nativeModules.js";

const HOME = "liftling://home";
const START = "liftling://start";
const BUBBLES = "liftling://scene/bubbles";

/** As in both libraries' Swift and Kotlin, an arrival is stored and then announced. */
function launch() {
  let url = null;
  let response = null;
  const { ExpoNotificationsEmitter } = launchWith({
    SystemBridge: null,
    ExpoGo: null,
    ExpoLinking: { getLinkingURL: () => url, clearInitialURL: () => (url = null) },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => response,
      clearLastNotificationResponse: () => (response = null),
    },
  });
  const { DeviceEventEmitter, Linking } = require("react-native");
  Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);

  return {
    links: require("../../services/links.js").links,
    open(link) {
      url = link;
      DeviceEventEmitter.emit("url", { url });
    },
    announceAgain: (link) => DeviceEventEmitter.emit("url", { url: link }),
    tapReminder() {
      response = { notification: { date: 0, request: { identifier: "morning", content: {} } } };
      ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", response);
    },
  };
}

test("a plain launch has no link", async () => {
  expect(await launch().links.initial()).toBeNull();
});

describe.each([
  ["a link", (phone) => phone.open(BUBBLES), BUBBLES],
  ["a reminder", (phone) => phone.tapReminder(), HOME],
])("%s", (_, arrive, expected) => {
  test.each(["before", "after"])("is the launch link when subscribed %s asking", async (when) => {
    const phone = launch();
    const listener = jest.fn();
    arrive(phone);
    if (when === "before") phone.links.subscribe(listener);
    const initial = phone.links.initial();
    if (when === "after") phone.links.subscribe(listener);

    expect(await initial).toBe(expected);
    expect(await phone.links.initial()).toBeNull();
    expect(listener).not.toHaveBeenCalled();
  });

  test("is not lost between asking and subscribing", async () => {
    const phone = launch();
    const listener = jest.fn();
    await phone.links.initial();
    arrive(phone);
    phone.links.subscribe(listener);
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test("is not repeated when it comes between subscribing and asking", async () => {
    const phone = launch();
    const listener = jest.fn();
    phone.links.subscribe(listener);
    arrive(phone);
    expect(await phone.links.initial()).toBeNull();
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test("is not delivered after unsubscribing", () => {
    const phone = launch();
    const listener = jest.fn();
    phone.links.subscribe(listener)();
    arrive(phone);
    expect(listener).not.toHaveBeenCalled();
  });
});

test("an event that trails the launch link does not repeat it", async () => {
  const phone = launch();
  const listener = jest.fn();
  phone.open(START);
  phone.links.subscribe(listener);
  await phone.links.initial();
  phone.announceAgain(START);
  expect(listener).not.toHaveBeenCalled();
});

test("a waiting reminder does not pull the parent away from a link", async () => {
  const phone = launch();
  const listener = jest.fn();
  phone.tapReminder();
  phone.open(BUBBLES);
  expect(await phone.links.initial()).toBe(BUBBLES);
  phone.links.subscribe(listener);
  expect(listener).not.toHaveBeenCalled();
});

test("while running, every link arrives once and in order, repeats included", async () => {
  const phone = launch();
  await phone.links.initial();
  fc.assert(
    fc.property(fc.array(fc.constantFrom(HOME, START, BUBBLES)), (sent) => {
      const received = [];
      const unsubscribe = phone.links.subscribe((url) => received.push(url));
      sent.forEach((url) => (url === HOME ? phone.tapReminder() : phone.open(url)));
      unsubscribe();
      expect(received).toEqual(sent);
    }),
    { seed: 1 },
  );
});
