import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { useServices } from "../components/ServicesContext.js";
import SessionEditorScreen from "../screens/history/SessionEditorScreen.js";
import MilestoneCardScreen from "../screens/milestones/MilestoneCardScreen.js";
import BabyStepScreen from "../screens/onboarding/BabyStepScreen.js";
import GoalStepScreen from "../screens/onboarding/GoalStepScreen.js";
import RemindersStepScreen from "../screens/onboarding/RemindersStepScreen.js";
import PlayerScreen from "../screens/player/PlayerScreen.js";
import EraseScreen from "../screens/settings/EraseScreen.js";
import GoalScreen from "../screens/settings/GoalScreen.js";
import PhotosScreen from "../screens/settings/PhotosScreen.js";
import ProfileScreen from "../screens/settings/ProfileScreen.js";
import ReadingScreen from "../screens/settings/ReadingScreen.js";
import RemindersScreen from "../screens/settings/RemindersScreen.js";
import { selectOnboarded } from "../store/selectors.js";
import { usePalette } from "../theme/index.js";
import { createLinking } from "./linking.js";
import TabNavigator from "./TabNavigator.js";

const Stack = createNativeStackNavigator();

const BABY_PROOF = {
  animation: "fade",
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
};

// Metro inlines imports, so a screen given through getComponent is not loaded until it is opened.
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
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="Player" getComponent={() => PlayerScreen} options={BABY_PROOF} />
            <Stack.Screen name="SessionEditor" getComponent={() => SessionEditorScreen} />
            <Stack.Screen name="MilestoneCard" getComponent={() => MilestoneCardScreen} />
            <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
            <Stack.Screen name="Goal" getComponent={() => GoalScreen} />
            <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
            <Stack.Screen name="Photos" getComponent={() => PhotosScreen} />
            <Stack.Screen name="Reading" getComponent={() => ReadingScreen} />
            <Stack.Screen name="Erase" getComponent={() => EraseScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="BabyStep" getComponent={() => BabyStepScreen} />
            <Stack.Screen name="GoalStep" getComponent={() => GoalStepScreen} />
            <Stack.Screen name="RemindersStep" getComponent={() => RemindersStepScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
