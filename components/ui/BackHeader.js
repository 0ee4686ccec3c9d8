import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { row, spacing } from "../../theme/index.js";
import IconButton from "./IconButton.js";
import Text from "./Text.js";

/** A back button, then a title or whatever else heads the page. */
export default function BackHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <View style={styles.header}>
      <IconButton raised icon="chevron-back" label={t("common.back")} onPress={goBack} />
      {children ?? (
        <Text variant="heading" level={1} largestScale={1.5} style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { ...row, gap: spacing.lg }, title: { flex: 1 } });
