import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createSenses } from "../../scenes/stage/run.js";
import SceneStage from "../../scenes/stage/SceneStage.js";
import usePlayerTouches from "./usePlayerTouches.js";

const SHRINK = 16;
const SECONDS = 0.15;

const ignore = () => {};

/**
 * Plays a few frames of a scene, tiny, unseen and silent. The first player after a launch has to
 * load its libraries, start the graphics chip and compile shaders, and this spares it that wait.
 */
export default function PlayerWarmUp({ sceneId, screen: { width, height }, inputs, onDone }) {
  const screen = useMemo(
    () => ({ width: width / SHRINK, height: height / SHRINK }),
    [width, height],
  );
  const senses = useSharedValue(createSenses);
  const world = useSharedValue(null);
  const { gesture } = usePlayerTouches(senses);
  useAnimatedReaction(
    () => world.get()?.time > SECONDS,
    (done) => {
      if (done) scheduleOnRN(onDone);
    },
  );
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={[styles.unseen, screen]}>
        <SceneStage
          playing
          {...{ sceneId, screen, inputs, senses, world }}
          onEvent={ignore}
          onError={onDone}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
