import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";
import Icon from "./Icon.js";
import Text from "./Text.js";

/** Shows and announces the message for a code from rules/validation.js. */
export default function Problem({ code }) {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const message = t(`problems.${code}`);
  useEffect(() => accessibility.announce(message), [accessibility, message]);
  return (
    <View role="alert" style={styles.problem}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="caption" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: "row", gap: spacing.xs },
  message: { flex: 1 },
});
