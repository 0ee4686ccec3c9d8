import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

import { ServicesContext } from "../../components/ServicesContext.js";
import { createClock } from "../../services/clock.js";
import { clocksIn, offsetsOf } from "../support/zones.js";
import { preferAndroidFile } from "./native/platform.js";

jest.mock("../../components/ui/Button.js", () => require("react-native").Button);
jest.mock(
  "../../components/ui/Sheet.js",
  () =>
    function Sheet({ children, footer }) {
      return (
        <>
          {children}
          {footer}
        </>
      );
    },
);

for (const name of ["DateTimePickerAndroid", "datepicker", "timepicker"]) {
  preferAndroidFile(`@react-native-community/datetimepicker/src/${name}`);
}
// The wheel comes from picker.ios.js, and the dialogs from picker.android.js.
jest.mock("@react-native-community/datetimepicker/src/picker", () => {
  const file = (platform) =>
    jest.requireActual(`@react-native-community/datetimepicker/src/picker.${platform}.js`).default;
  return Object.assign(file("ios"), file("android"));
});

let dialog = null;

/** As in DatePickerModule.java, TimePickerModule.java and Common.java. */
const dialogModule = {
  open: ({ value, maximumDate, timeZoneName = dialogModule.phoneZone }) =>
    new Promise((resolve) => {
      const instantOf = (wall) =>
        Date.parse(`${wall}Z`) - offsetsOf(timeZoneName)(Date.parse(`${wall}Z`)) * 60_000;
      const [day, time] = clocksIn(timeZoneName, value).split("T");
      const dayEnd = (at) => instantOf(`${clocksIn(timeZoneName, at).slice(0, 10)}T23:59:59`);
      const close = (result) => {
        dialog = null;
        resolve(result);
      };
      dialog = {
        day,
        time,
        // Android's calendar reads its limit in the phone's zone, whichever the library was given.
        lastDay: maximumDate && clocksIn(dialogModule.phoneZone, dayEnd(maximumDate)).slice(0, 10),
        setDay: (to) => close({ action: "dateSetAction", timestamp: instantOf(`${to}T${time}`) }),
        setTime: (to) => close({ action: "timeSetAction", timestamp: instantOf(`${day}T${to}`) }),
        cancel: () => close({ action: "dismissedAction" }),
      };
    }),
  dismiss: async () => dialog?.cancel(),
};

for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${name}Picker`] = dialogModule;
}

function open(platform, zone, props) {
  Platform.OS = platform;
  dialogModule.phoneZone = zone;
  const Picker = require("../../components/ui/SystemDateTimePicker.js").default;
  const events = [];
  render(
    <ServicesContext value={{ clock: createClock(offsetsOf(zone)) }}>
      <Picker {...props} onPick={(to) => events.push(to)} onClose={() => events.push("closed")} />
    </ServicesContext>,
  );
  return events;
}

const DATE = { mode: "date", value: "2027-01-05", latest: "2027-01-07" };
const TIME = { mode: "time", value: "00:15" };
const ZONES = ["Pacific/Pago_Pago", "Europe/Berlin", "Asia/Kathmandu", "Pacific/Kiritimati"];

describe.each(ZONES)("Android's dialog in %s", (zone) => {
  test("shows the day, offers none after the latest, and returns the chosen one", async () => {
    const events = open("android", zone, DATE);
    expect(dialog).toMatchObject({ day: "2027-01-05", lastDay: "2027-01-07" });
    await act(async () => dialog.setDay("2026-07-31"));
    expect(events).toEqual(["closed", "2026-07-31"]);
  });

  test("shows the time, and returns the chosen one", async () => {
    const events = open("android", zone, TIME);
    expect(dialog.time).toBe("00:15:00");
    await act(async () => dialog.setTime("23:45"));
    expect(events).toEqual(["closed", "23:45"]);
  });
});

test("cancelling Android's dialog picks nothing", async () => {
  const events = open("android", "Europe/Berlin", DATE);
  await act(async () => dialog.cancel());
  expect(events).toEqual(["closed"]);
});

test("Android's dialog closes with its screen, as when a link opens the player", () => {
  open("android", "Europe/Berlin", TIME);
  screen.unmount();
  expect(dialog).toBeNull();
});

test.each([
  [DATE, "2027-01-05T12:00Z", "2027-01-07T12:00Z", "2027-01-07"],
  [TIME, "2000-01-01T00:15Z", "2000-01-01T23:45Z", "23:45"],
])("the iOS wheel for %j gives its value on Done", (props, first, last, picked) => {
  const events = open("ios", "Pacific/Kiritimati", props);
  const wheel = () => screen.UNSAFE_getByType("RNDateTimePicker").props;
  expect(wheel()).toMatchObject({
    date: Date.parse(first),
    maximumDate: props.latest && Date.parse(last),
    timeZoneName: "UTC",
  });
  act(() => wheel().onChange({ nativeEvent: { timestamp: Date.parse(last), utcOffset: 0 } }));
  expect([wheel().date, events]).toEqual([Date.parse(last), []]);
  fireEvent.press(screen.getByText("Done"));
  expect(events).toEqual(["closed", picked]);
});
