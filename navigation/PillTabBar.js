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
  Home: "home",
  Scenes: "color-palette",
  History: "stats-chart",
  Milestones: "ribbon",
  Settings: "settings",
};

export default function PillTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unseen = useSelector(selectUnseenCount);
  return (
    <View style={[styles.lane, { bottom: useBottomGap() }]}>
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const tone = active ? "accent" : "muted";
          const label = t(`tabs.${name}`);
          const hasNews = name === "Milestones" && unseen > 0;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              label={hasNews ? t("tabs.withNews", { label, unseen }) : label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View>
                <Icon
                  name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={23}
                  tone={tone}
                />
                {hasNews && <View style={styles.news} />}
              </View>
              <Text variant="tiny" tone={tone} largestScale={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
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
