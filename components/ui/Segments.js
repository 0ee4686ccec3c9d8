import { View } from "react-native";

import { centred, makeStyles, radius, spacing, TARGET } from "../../theme/index.js";
import Chips from "./Chips.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";
import useGlide from "./useGlide.js";
import useLayout from "./useLayout.js";

function Thumb({ index, count }) {
  const place = { width: `${100 / count}%`, left: `${(useGlide(index, 220) * 100) / count}%` };
  return <View style={[useStyles().thumb, place]} />;
}

/** One choice among `options` ({ value, label }), under a sliding thumb. */
export default function Segments(props) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  if (useLayout().cramped) return <Chips {...props} />;
  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        <Thumb
          index={options.findIndex((option) => option.value === value)}
          count={options.length}
        />
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text variant="label" tone={option.value === value ? "accent" : "muted"}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: {
    padding: spacing.xs - 1,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.md + spacing.xs,
    backgroundColor: palette.card,
  },
  segments: { flexDirection: "row" },
  thumb: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: radius.md,
    backgroundColor: palette.soft,
  },
  segment: { ...centred, flex: 1, minHeight: TARGET, borderRadius: radius.md },
}));
