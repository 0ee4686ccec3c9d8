import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { selectBabyName, selectPartOfDay } from "../../store/selectors.js";
import { makeStyles, radius, row, spacing, usePalette } from "../../theme/index.js";
import useAge from "../profile/useAge.js";
import Icon from "../ui/Icon.js";
import Text from "../ui/Text.js";

export default function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = usePalette();
  const name = useSelector(selectBabyName);
  const partOfDay = useSelector(selectPartOfDay);
  const age = useAge();
  return (
    <View style={styles.header}>
      <View accessible style={styles.greeting}>
        <Text tone="muted">{t(`home.greeting.${partOfDay}`)}</Text>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
      </View>
      {age && (
        <View style={styles.age}>
          <Icon name="heart" size={15} colour={tints.rose[1]} />
          <Text variant="eyebrow">{age}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  header: { ...row, flexWrap: "wrap", justifyContent: "space-between", gap: spacing.sm },
  greeting: { maxWidth: "100%" },
  name: { textAlign: "left" },
  age: {
    ...row,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.full,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
}));
