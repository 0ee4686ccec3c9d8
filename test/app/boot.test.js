import "react-native-gesture-handler/jestSetup";

import { randomUUID } from "node:crypto";

import { fileSystemModule } from "../services/native/fileSystem.js";
import { createNotificationModules } from "../services/native/notifications.js";
import { launchOn } from "../services/native/platform.js";
import { createSqliteModule } from "../services/native/sqlite.js";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// Skia's canvas needs a phone or a browser.
jest.mock("../../components/player/SceneStandby.js", () => () => null);

test("index.js goes through onboarding to Home without the native module", async () => {
  const { ExpoSQLite, files } = await createSqliteModule();
  const { centre, modules } = createNotificationModules("iOS");
  const { ExpoSplashScreen } = launchOn("ios", {
    ...modules,
    ExpoSQLite,
    FileSystem: fileSystemModule(),
    ExpoCrypto: { randomUUID },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: jest.fn() },
    ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {}, AudioPlaylist: class {} },
  });
  const { fireEvent, render, waitFor } = require("@testing-library/react-native/pure");
  const register = jest.spyOn(require("react-native").AppRegistry, "registerComponent");
  const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];

  require("../../index.js");
  const Root = register.mock.calls.findLast(([name]) => name === "main")[1]();
  const app = render(<Root />);
  const patiently = { timeout: 30_000 };
  const press = async (name) =>
    fireEvent.press(await app.findByRole("button", { name }, patiently));

  fireEvent.changeText(await app.findByLabelText(/^Baby's name/, {}, patiently), "Mila");
  expect(ExpoSplashScreen.hide).toHaveBeenCalled();
  await press("Continue");
  await press("Continue");
  expect(centre.dialogs).toBe(0);
  await press("Turn on reminders");

  await app.findByRole("button", { name: /^Start/ }, patiently);

  const { database } = files.get("/app/SQLite/liftling.db");
  await waitFor(() => {
    const [{ values }] = database.exec("SELECT name, time, notificationId FROM profile, reminders");
    expect(values).toEqual([["Mila", "09:30", ...centre.scheduled.keys()]]);
  }, patiently);
  app.unmount();
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
