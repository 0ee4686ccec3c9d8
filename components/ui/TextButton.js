import { centred, makeStyles, radius, row, spacing, TARGET } from "../../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";
import useSingleAction from "./useSingleAction.js";

/** A secondary action. `raised` puts it on a card-coloured pill. */
export default function TextButton({ title, icon, tone = "accent", raised, onPress }) {
  const styles = useStyles();
  const [press, busy] = useSingleAction(onPress);
  return (
    <Touchable
      label={title}
      aria-busy={busy}
      onPress={press}
      style={[styles.button, raised && styles.raised]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} centre style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    ...row,
    ...centred,
    gap: spacing.sm,
    minHeight: TARGET,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  raised: { backgroundColor: palette.card, boxShadow: palette.shadow },
  title: { flexShrink: 1 },
}));
