import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import HistoryScreen from "../screens/history/HistoryScreen.js";
import HomeScreen from "../screens/home/HomeScreen.js";
import MilestonesScreen from "../screens/milestones/MilestonesScreen.js";
import ScenesScreen from "../screens/scenes/ScenesScreen.js";
import SettingsScreen from "../screens/settings/SettingsScreen.js";
import PillTabBar from "./PillTabBar.js";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Scenes" getComponent={() => ScenesScreen} />
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="Milestones" getComponent={() => MilestonesScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
