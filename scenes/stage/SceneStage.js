import { Canvas, createPicture, Picture, Skia } from "@shopify/react-native-skia";
import { memo, useCallback, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { createProjector, disposeProjector, loadProjector, project } from "./projector.js";
import { callScene } from "./wings.js";

const BLANK = createPicture(() => {});

/**
 * Runs one scene after another on a single canvas, without rendering React for any frame. `senses`
 * (see run.js) and `world` are shared values; views layered with the canvas can follow `world`.
 * `onEvent(name, touched)` and `onError()` must keep their identity.
 */
function SceneStage({ sceneId, screen, inputs, playing, senses, world, onEvent, onError }) {
  const picture = useSharedValue(BLANK);
  const projector = useSharedValue(null);
  const preparations = useRef([]);

  // Art is let go only once the UI thread has said that it is finished with it.
  const releaseOldest = useCallback(() => preparations.current.shift()?.dispose(), []);

  useEffect(() => {
    scheduleOnUI(() => projector.set(createProjector(Skia)));
    return () =>
      scheduleOnUI(() => {
        disposeProjector(projector.get());
        scheduleOnRN(releaseOldest);
      });
  }, [projector, releaseOldest]);

  const showFrame = useCallback(
    (seconds) => {
      "worklet";
      const machine = projector.get();
      const emit = (name, touched) => scheduleOnRN(onEvent, name, touched === true);
      try {
        const next = project(machine, senses.get(), seconds, emit);
        if (next === null) return;
        picture.set(next);
        world.modify(() => machine.run.world);
      } catch {
        scheduleOnRN(onError);
      }
    },
    [projector, senses, picture, world, onEvent, onError],
  );

  useEffect(() => {
    let showing;
    try {
      const preparation = callScene(sceneId, screen, inputs);
      preparations.current.push(preparation);
      showing = preparation.finish();
    } catch {
      onError();
      return;
    }
    scheduleOnUI((next) => {
      if (projector.get().showing !== null) scheduleOnRN(releaseOldest);
      try {
        loadProjector(projector.get(), next);
      } catch {
        scheduleOnRN(onError);
      }
      // A stage that is not playing has to fit a turned screen too.
      showFrame(0);
    }, showing);
  }, [sceneId, screen, inputs, projector, releaseOldest, showFrame, onError]);

  const onFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      "worklet";
      showFrame((timeSincePreviousFrame ?? 0) / 1000);
    },
    [showFrame],
  );
  const frames = useFrameCallback(onFrame, false);
  useEffect(() => frames.setActive(playing), [frames, playing]);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

export default memo(SceneStage);

const styles = StyleSheet.create({ canvas: { flex: 1 } });
