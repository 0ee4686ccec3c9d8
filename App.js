import "./i18n/index.js";

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider, useSelector } from "react-redux";

import { ServicesContext } from "./components/ServicesContext.js";
import Toast from "./components/ui/Toast.js";
import useAppLifecycle from "./components/useAppLifecycle.js";
import RootNavigator from "./navigation/RootNavigator.js";
import DamagedDataScreen from "./screens/startup/DamagedDataScreen.js";
import { createStore } from "./store/createStore.js";
import { selectStatus } from "./store/selectors.js";
import { openApp } from "./store/thunks/lifecycle.js";
import { FONT_FILES, ThemeProvider } from "./theme/index.js";

SplashScreen.preventAutoHideAsync();

function OpenApp() {
  useAppLifecycle();
  return <RootNavigator />;
}

function Shell() {
  const status = useSelector(selectStatus);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const waiting = status === "opening" || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  return (
    <>
      <StatusBar style="auto" />
      {status === "ready" ? <OpenApp /> : <DamagedDataScreen />}
      <Toast />
    </>
  );
}

/** `services` are the device's abilities; docs/architecture.md lists them. */
export default function App({ services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(openApp());
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeProvider>
              <Shell />
            </ThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
