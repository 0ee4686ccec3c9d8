import { useCallback, useEffect, useRef } from "react";
import { scheduleOnUI } from "react-native-worklets";
import { useSelector } from "react-redux";

import { selectSettings } from "../../store/selectors.js";
import { useServices } from "../ServicesContext.js";
import useReduceMotion from "../ui/useReduceMotion.js";

// Ten fingers landing together are one tap.
const HAPTIC_GAP_MS = 90;

function sense(senses, changes) {
  "worklet";
  Object.assign(senses.get(), changes);
}

/** Runs the screen, speaker and sensors as the settings ask, and returns the handler for scene events. */
export default function usePlayerDevices(scene, senses, playing) {
  const { clock, haptics, keepAwake, orientation, sound, tilt } = useServices();
  const { hapticsOn, keepScreenOn, motionOn, rotationLock, soundOn } = useSelector(selectSettings);
  const calm = useReduceMotion();
  const outputs = useRef({ sounds: null, tapsAllowed: false, tappedAt: -Infinity });

  useEffect(
    () => (rotationLock === "off" ? undefined : orientation.lock(rotationLock)),
    [orientation, rotationLock],
  );

  useEffect(
    () => (keepScreenOn && playing ? keepAwake.hold() : undefined),
    [keepAwake, keepScreenOn, playing],
  );

  useEffect(() => scheduleOnUI(sense, senses, { calm }), [senses, calm]);

  useEffect(() => {
    if (!motionOn || calm || !playing) return undefined;
    return tilt.subscribe(({ x, y }) => scheduleOnUI(sense, senses, { tiltX: x, tiltY: y }));
  }, [tilt, senses, motionOn, calm, playing]);

  useEffect(() => {
    if (!soundOn || !playing || !scene.soundAsset) return undefined;
    const { current } = outputs;
    current.sounds = sound.open(scene.soundAsset);
    return () => {
      current.sounds.close();
      current.sounds = null;
    };
  }, [sound, scene, soundOn, playing]);

  useEffect(() => {
    outputs.current.tapsAllowed = hapticsOn && scene.interactive;
  }, [hapticsOn, scene]);

  return useCallback(
    (name, touched) => {
      const { current } = outputs;
      const { steady } = clock.read();
      current.sounds?.play(name);
      if (!touched || !current.tapsAllowed || steady - current.tappedAt < HAPTIC_GAP_MS) return;
      current.tappedAt = steady;
      haptics.tap();
    },
    [clock, haptics],
  );
}
