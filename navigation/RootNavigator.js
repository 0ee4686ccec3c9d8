import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { useServices } from "../components/ServicesContext.js";
import { selectOnboarded } from "../store/selectors.js";
import { usePalette } from "../theme/index.js";
import { createLinking } from "./linking.js";

const Stack = createNativeStackNavigator();

const BABY_PROOF = {
  animation: "fade",
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
};

export default function RootNavigator() {
  const store = useStore();
  const services = useServices();
  const palette = usePalette();
  const onboarded = useSelector(selectOnboarded);
  const navigation = useNavigationContainerRef();
  const [{ linking, followWarmLinks }] = useState(() => createLinking(store, services));
  const [ready, setReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );

  useEffect(
    () => (ready ? followWarmLinks(navigation) : undefined),
    [ready, followWarmLinks, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => require("./TabNavigator.js").default} />
            <Stack.Screen
              name="Player"
              getComponent={() => require("../screens/player/PlayerScreen.js").default}
              options={BABY_PROOF}
            />
            <Stack.Screen
              name="SessionEditor"
              getComponent={() => require("../screens/history/SessionEditorScreen.js").default}
            />
            <Stack.Screen
              name="MilestoneCard"
              getComponent={() => require("../screens/milestones/MilestoneCardScreen.js").default}
            />
            <Stack.Screen
              name="Profile"
              getComponent={() => require("../screens/settings/ProfileScreen.js").default}
            />
            <Stack.Screen
              name="Goal"
              getComponent={() => require("../screens/settings/GoalScreen.js").default}
            />
            <Stack.Screen
              name="Reminders"
              getComponent={() => require("../screens/settings/RemindersScreen.js").default}
            />
            <Stack.Screen
              name="Photos"
              getComponent={() => require("../screens/settings/PhotosScreen.js").default}
            />
            <Stack.Screen
              name="Reading"
              getComponent={() => require("../screens/settings/ReadingScreen.js").default}
            />
            <Stack.Screen
              name="Erase"
              getComponent={() => require("../screens/settings/EraseScreen.js").default}
            />
          </>
        ) : (
          <>
            <Stack.Screen
              name="BabyStep"
              getComponent={() => require("../screens/onboarding/BabyStepScreen.js").default}
            />
            <Stack.Screen
              name="GoalStep"
              getComponent={() => require("../screens/onboarding/GoalStepScreen.js").default}
            />
            <Stack.Screen
              name="RemindersStep"
              getComponent={() => require("../screens/onboarding/RemindersStepScreen.js").default}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
