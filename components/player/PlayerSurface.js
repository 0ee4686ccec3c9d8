import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { createSenses } from "../../scenes/stage/run.js";
import { OVER_SCENE } from "../../theme/index.js";
import SceneView from "./SceneView.js";
import usePlayerTouches, { HoldContext } from "./usePlayerTouches.js";
import useScreenSize from "./useScreenSize.js";

/** The whole glass: the scene, and over it the controls given as children. */
export default function PlayerSurface({ scene, playing, children }) {
  const screen = useScreenSize();
  const surface = useRef(null);
  const senses = useSharedValue(createSenses);
  const { gesture, register } = usePlayerTouches(senses);
  const holds = useMemo(() => ({ surface, screen, register }), [screen, register]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <View ref={surface} collapsable={false} style={styles.layers}>
          <HoldContext value={holds}>
            <SceneView {...{ scene, screen, senses, playing }} />
            {children}
          </HoldContext>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: OVER_SCENE.ground },
  layers: { flex: 1, overflow: "hidden" },
});
