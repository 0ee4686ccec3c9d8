import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectHasSessions } from "../../../store/selectors.js";
import { radius, spacing } from "../../../theme/index.js";
import Text from "../../ui/Text.js";
import useLayout from "../../ui/useLayout.js";
import HoldButton from "../HoldButton.js";
import { overScene, useSafePadding } from "../overScene.js";

// HoldLesson has the foot of the screen during the first session, and grows with its text.
const LESSON_ROOM = { usual: 104, cramped: 184 };

/** A word to the parent over a scene, with a HoldButton, which takes the other props. */
export default function Prompt({ screen, message, ...button }) {
  const padding = useSafePadding();
  const experienced = useSelector(selectHasSessions);
  const { cramped } = useLayout();
  const marginBottom = experienced ? 0 : LESSON_ROOM[cramped ? "cramped" : "usual"];
  return (
    <View style={[overScene.above, padding, styles.lane]}>
      <View
        style={[styles.prompt, { marginBottom }, screen.width > screen.height && styles.cornered]}
      >
        {message && (
          <View accessible role="status" style={[overScene.pill, styles.message]}>
            <Text centre variant="caption" largestScale={1.4} style={overScene.text}>
              {message}
            </Text>
          </View>
        )}
        <HoldButton titled {...button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { justifyContent: "flex-end" },
  prompt: {
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  // The middle of a screen on its side belongs to the scene.
  cornered: { alignSelf: "flex-end", alignItems: "flex-end", maxWidth: 260 },
  message: {
    maxWidth: 420,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
});
