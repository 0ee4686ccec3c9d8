import { getStateFromPath } from "@react-navigation/native";

import i18n from "../i18n/index.js";
import { wholeMinutes } from "../rules/goal.js";
import { followLink, pathOfLink } from "../rules/links.js";
import {
  selectIsTiming,
  selectOnboarded,
  selectStartScene,
  selectTodaySummary,
} from "../store/selectors.js";
import { catchUp } from "../store/thunks/lifecycle.js";

const TABS = {
  Home: "",
  Scenes: "scenes",
  History: "history",
  Milestones: "milestones",
  Settings: "settings",
};

const config = {
  initialRouteName: "Tabs",
  screens: { Tabs: { screens: TABS }, Player: "scene/:sceneId" },
};

/** `linking` is for NavigationContainer; `followWarmLinks(navigation)` returns how to stop. */
export function createLinking(store, { links, system }) {
  function stateFor(link) {
    const state = store.getState();
    const path = followLink(link, {
      onboarded: selectOnboarded(state),
      timing: selectIsTiming(state),
      startSceneId: selectStartScene(state).id,
    });
    if (path === null) return undefined;
    // A route that kept its link's path would start another session when restored from it.
    const routes = getStateFromPath(path, config).routes.map(({ path: _, ...route }) => route);
    return { index: routes.length - 1, routes };
  }

  function answerAloud(link) {
    if (!link || pathOfLink(link) !== "today" || !selectOnboarded(store.getState())) return;
    const { totalSec, goalMin } = selectTodaySummary(store.getState());
    system.speak(i18n.t("home.spoken", { count: wholeMinutes(totalSec), goal: goalMin }));
  }

  const launchLink = links.initial().catch(() => null);
  launchLink.then(answerAloud);

  const followWarmLinks = (navigation) =>
    links.subscribe((link) => {
      // A link can arrive before the news that the app is in front again.
      store.dispatch(catchUp());
      answerAloud(link);
      const route = stateFor(link)?.routes.at(-1);
      if (!route) return;
      const params = route.params ?? { screen: route.state.routes[0].name };
      navigation.navigate(route.name, params, { pop: true });
    });

  const linking = {
    config,
    prefixes: ["liftling://"],
    getInitialURL: () => launchLink,
    getStateFromPath: stateFor,
    // Only a tab is a place to come back to.
    getPathFromState({ routes: [{ state: tabs }] }) {
      return `/${TABS[tabs?.routes[tabs.index ?? 0].name] ?? ""}`;
    },
    subscribe() {},
  };

  return { linking, followWarmLinks };
}
