import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { centred } from "../../../theme/index.js";
import { overScene } from "../overScene.js";

/** Holds Pinned views. They are part of the picture, so fingers and screen readers pass them by. */
export function PinBoard({ testID, children }) {
  return (
    <View aria-hidden testID={testID} style={[overScene.above, styles.board]}>
      {children}
    </View>
  );
}

/** A box, sized in points, whose centre follows `world.pins[index]` of the scene `sceneId`. */
export default function Pinned({ world, screen, sceneId, index, width, height, children }) {
  const pose = useAnimatedStyle(() => {
    const now = world.get();
    // Until its next frame, the stage still shows the last scene, or this one at its last size.
    const current =
      now?.pinsFor === sceneId && Math.abs(now.width * now.pointsPerUnit - screen.width) < 1;
    const pin = current ? now.pins[index] : null;
    if (!pin?.shown) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: pin.x * now.pointsPerUnit - screen.width / 2 },
        { translateY: pin.y * now.pointsPerUnit - height / 2 },
        { rotate: `${pin.rotation.toFixed(3)}deg` },
        { scaleX: pin.scaleX },
        { scaleY: pin.scaleY },
      ],
    };
  });
  // Measured from the middle, since a right-to-left system mirrors `left` but not the canvas.
  const box = { width, height, left: (screen.width - width) / 2 };
  return <Animated.View style={[styles.box, box, pose]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  board: { pointerEvents: "none" },
  box: { ...centred, position: "absolute", top: 0 },
});
