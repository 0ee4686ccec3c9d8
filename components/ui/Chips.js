import { View } from "react-native";

import { centred, makeStyles, radius, row, spacing, TARGET } from "../../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** One choice among `options` ({ value, label, spoken, icon }), as pills. */
export default function Chips({ label, options, value, fill, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, fill && styles.close]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.spoken ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, fill && styles.filling, chosen && styles.chosen]}
          >
            {option.icon && (
              <Icon name={option.icon} size={17} tone={chosen ? "onAccent" : "muted"} />
            )}
            <Text variant="label" tone={chosen ? "onAccent" : "ink"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  chips: { ...row, flexWrap: "wrap", gap: spacing.sm },
  chip: {
    ...row,
    ...centred,
    gap: 6,
    minHeight: TARGET,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.full,
    backgroundColor: palette.card,
  },
  close: { gap: 6 },
  filling: { flexGrow: 1, minWidth: TARGET, paddingHorizontal: spacing.xs },
  chosen: { backgroundColor: palette.accent },
}));
