import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "../components/ui/Icon.js";
import { useBottomGap } from "../components/ui/Screen.js";
import Text from "../components/ui/Text.js";
import Touchable from "../components/ui/Touchable.js";
import { selectUnseenCount } from "../store/selectors.js";
import { centred, makeStyles, radius, spacing, TAB_BAR_HEIGHT, TARGET } from "../theme/index.js";

const ICONS = {
  Home: ["home", "home-outline"],
  Scenes: ["color-palette", "color-palette-outline"],
  History: ["stats-chart", "stats-chart-outline"],
  Milestones: ["ribbon", "ribbon-outline"],
  Settings: ["settings", "settings-outline"],
};

const Tab = memo(function Tab({ name, active, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unseen = useSelector((state) => (name === "Milestones" ? selectUnseenCount(state) : 0));
  const tone = active ? "accent" : "muted";
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={unseen > 0 ? t("tabs.withNews", { label, unseen }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View>
        <Icon name={ICONS[name][active ? 0 : 1]} size={23} tone={tone} />
        {unseen > 0 && <View style={styles.news} />}
      </View>
      <Text variant="tiny" tone={tone} largestScale={1}>
        {label}
      </Text>
    </Touchable>
  );
});

export default function PillTabBar({ state, navigation }) {
  const styles = useStyles();
  return (
    <View style={[styles.lane, { bottom: useBottomGap() }]}>
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => (
          <Tab key={key} name={name} active={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  lane: {
    position: "absolute",
    left: 10,
    right: 10,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  pill: {
    flexDirection: "row",
    width: "100%",
    maxWidth: 520,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: palette.dark ? palette.wash : palette.card,
    boxShadow: palette.floatingShadow,
  },
  tab: { ...centred, flexGrow: 1, gap: 2, minWidth: TARGET, borderRadius: radius.lg },
  news: {
    position: "absolute",
    top: -2,
    right: -5,
    width: 11,
    height: 11,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.full,
    backgroundColor: palette.tints.rose[1],
  },
}));
