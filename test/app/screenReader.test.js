// A browser has no named actions, so these are tried on the phone's own components.
import "react-native-gesture-handler/jestSetup";
import "../../i18n/index.js";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import PlayerControls from "../../components/player/PlayerControls.js";
import { HoldContext } from "../../components/player/usePlayerTouches.js";
import { ServicesContext } from "../../components/ServicesContext.js";
import { playScene } from "../../store/thunks/player.js";
import { ThemeProvider } from "../../theme/index.js";
import { lengthsIn, onboardedApp, watch } from "../store/parent.js";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

test.each(["End session", "Switch scene"])("%s offers all three actions", async (name) => {
  const app = await onboardedApp();
  await app.run(playScene("dots"));
  await watch(app, 75);
  const accessibility = { textZoom: 1, announce: jest.fn() };
  const onSwitch = jest.fn();
  render(
    <Provider store={app.store}>
      <ServicesContext value={{ accessibility, clock: app.device.clock }}>
        <ThemeProvider>
          <HoldContext value={{ surface: {} }}>
            <PlayerControls onSwitch={onSwitch} />
          </HoldContext>
        </ThemeProvider>
      </ServicesContext>
    </Provider>,
  );

  function choose(label) {
    const button = screen.getByRole("button", { name });
    const action = button.props.accessibilityActions.find((offered) => offered.label === label);
    fireEvent(button, "accessibilityAction", { nativeEvent: { actionName: action.name } });
  }

  choose("Elapsed time");
  expect(accessibility.announce.mock.calls).toEqual([
    [expect.stringMatching(/1 minute 15 seconds/)],
  ]);
  choose("Switch scene");
  expect([onSwitch.mock.calls.length, lengthsIn(app)]).toEqual([1, []]);
  choose("End session");
  expect(lengthsIn(app)).toEqual([75]);
});
