import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { makeStyles, radius, row, spacing } from "../../theme/index.js";
import Icon from "../ui/Icon.js";
import Text from "../ui/Text.js";

export default function GoalMetMark() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().mark}>
      <Icon name="checkmark-circle" size={15} tone="success" />
      <Text variant="tiny" tone="success">
        {t("goal.met")}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  mark: {
    ...row,
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: palette.tints.mint[0],
  },
}));
