import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { makeStyles, radius, row, spacing } from "../../theme/index.js";
import Problem from "./Problem.js";
import Text from "./Text.js";

/** The label, box and message that every input stands in. */
export default function Field({
  label,
  optional,
  help,
  problem,
  invalid = Boolean(problem),
  focused,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="caption" tone="muted">
            {t("common.optional")}
          </Text>
        )}
      </View>
      <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
        {children}
      </View>
      {problem && <Problem code={problem} />}
      {help && !problem && (
        <Text variant="caption" tone="muted">
          {help}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  field: { gap: spacing.sm },
  labels: { ...row, flexWrap: "wrap", justifyContent: "space-between" },
  box: {
    ...row,
    minHeight: 58,
    borderWidth: 2,
    borderColor: palette.line,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
