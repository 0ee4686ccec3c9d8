import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";

import { HOLD_MS } from "../../rules/hold.js";
import { centred, cover, OVER_SCENE, radius, row, spacing, SUNSHINE } from "../../theme/index.js";
import Icon from "../ui/Icon.js";
import Text from "../ui/Text.js";
import { overScene } from "./overScene.js";
import useHold from "./useHold.js";

const SIZE = 52;
// The ring stands clear of the button, so that it shows around a thumb.
const RING = 84;
const RING_RADIUS = 35;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const Arc = Animated.createAnimatedComponent(Circle);

function FillingRing() {
  const left = useSharedValue(RING_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: left.get() }));
  useEffect(() => left.set(withTiming(0, FILLING)), [left]);
  const circle = { cx: RING / 2, cy: RING / 2, r: RING_RADIUS, fill: "none" };
  return (
    <View style={styles.ring}>
      <Svg width={RING} height={RING}>
        <Circle {...circle} stroke={OVER_SCENE.backing} strokeWidth={11} />
        <Arc
          {...circle}
          animatedProps={animatedProps}
          stroke={SUNSHINE}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

/**
 * A button that a baby cannot press. `hint` shows beneath it, from its `side`, when it is touched;
 * with `titled`, the label is written on it. A screen reader activates it directly, and is offered
 * `actions` ({ name, label, run }) as well.
 */
export default function HoldButton({
  icon,
  label,
  hint,
  side = "left",
  titled,
  actions = [],
  onHold,
}) {
  const { phase, viewProps } = useHold(onHold);
  const offered = [{ name: "activate", label, run: onHold }, ...actions];
  return (
    <View style={styles.anchor}>
      <View
        {...viewProps}
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={offered.map(({ run, ...action }) => action)}
        onAccessibilityAction={({ nativeEvent }) =>
          offered.find(({ name }) => name === nativeEvent.actionName).run()
        }
        onAccessibilityTap={onHold}
        style={[overScene.pill, styles.button]}
      >
        <View style={styles.disc}>
          <Icon name={icon} size={24} colour={OVER_SCENE.ink} />
          {phase === "holding" && <FillingRing />}
        </View>
        {titled && (
          <Text variant="label" largestScale={1.4} style={[overScene.text, styles.title]}>
            {hint}
          </Text>
        )}
      </View>
      {phase !== "idle" && !titled && (
        <View style={[styles.hintLane, styles[side]]}>
          <View role="status" style={[overScene.pill, styles.hint]}>
            <Text variant="label" style={overScene.text}>
              {hint}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1, maxWidth: "100%" },
  button: { ...row, cursor: "pointer" },
  disc: { ...centred, width: SIZE, height: SIZE },
  ring: {
    ...cover,
    margin: (SIZE - RING) / 2,
    transform: [{ rotate: "-90deg" }],
    pointerEvents: "none",
  },
  title: { flexShrink: 1, paddingRight: spacing.gutter },
  hintLane: { position: "absolute", top: SIZE + spacing.xl, width: 280, pointerEvents: "none" },
  left: { left: 0, alignItems: "flex-start" },
  right: { right: 0, alignItems: "flex-end" },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.lg },
});
