import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import PillTabBar from "./PillTabBar.js";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Home"
        getComponent={() => require("../screens/home/HomeScreen.js").default}
      />
      <Tabs.Screen
        name="Scenes"
        getComponent={() => require("../screens/scenes/ScenesScreen.js").default}
      />
      <Tabs.Screen
        name="History"
        getComponent={() => require("../screens/history/HistoryScreen.js").default}
      />
      <Tabs.Screen
        name="Milestones"
        getComponent={() => require("../screens/milestones/MilestonesScreen.js").default}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => require("../screens/settings/SettingsScreen.js").default}
      />
    </Tabs.Navigator>
  );
}
