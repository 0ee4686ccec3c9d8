import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import HoldLesson from "../../components/player/HoldLesson.js";
import PlayerControls from "../../components/player/PlayerControls.js";
import PlayerSurface from "../../components/player/PlayerSurface.js";
import SummarySheet from "../../components/player/SummarySheet.js";
import SwitcherSheet from "../../components/player/SwitcherSheet.js";
import { useServices } from "../../components/ServicesContext.js";
import { findScene } from "../../data/scenes.js";
import {
  selectHasSessions,
  selectIsPaused,
  selectIsTiming,
  selectOutcome,
} from "../../store/selectors.js";
import { playerClosed } from "../../store/slices/player.js";
import { playScene } from "../../store/thunks/player.js";

export default function PlayerScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const { reminderBanners } = useServices();
  const focused = useIsFocused();
  const timing = useSelector(selectIsTiming);
  const paused = useSelector(selectIsPaused);
  const outcome = useSelector(selectOutcome);
  const experienced = useSelector(selectHasSessions);
  const [switching, setSwitching] = useState(false);
  const scene = findScene(params.sceneId);

  const goHome = useCallback(() => navigation.popTo("Tabs", { screen: "Home" }), [navigation]);
  const switchTo = useCallback(
    (sceneId) => {
      setSwitching(false);
      navigation.setParams({ sceneId });
    },
    [navigation],
  );

  // Back, in all its forms, does nothing while a session runs.
  usePreventRemove(timing, () => {});

  // A link that arrives over the summary brings new params, and so starts a new session.
  useEffect(() => {
    dispatch(playScene(params.sceneId));
  }, [dispatch, params]);

  useEffect(() => () => dispatch(playerClosed()), [dispatch]);
  useEffect(() => reminderBanners.withhold(), [reminderBanners]);

  useEffect(() => {
    if (outcome?.session === null && focused) navigation.popToTop();
  }, [outcome, focused, navigation]);

  return (
    <>
      {focused && <StatusBar hidden />}
      <PlayerSurface scene={scene} playing={timing && !paused && focused}>
        {timing && <PlayerControls onSwitch={() => setSwitching(true)} />}
        {timing && !experienced && <HoldLesson />}
      </PlayerSurface>
      {switching && timing && (
        <SwitcherSheet
          currentId={scene.id}
          onChoose={switchTo}
          onClose={() => setSwitching(false)}
        />
      )}
      {outcome?.session && focused && <SummarySheet outcome={outcome} onDone={goHome} />}
    </>
  );
}
