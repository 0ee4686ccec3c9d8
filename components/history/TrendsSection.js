import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { formatLength } from "../../i18n/format.js";
import { selectTrends } from "../../store/selectors.js";
import { radius, row, spacing } from "../../theme/index.js";
import Card from "../ui/Card.js";
import Grid from "../ui/Grid.js";
import Icon from "../ui/Icon.js";
import Section from "../ui/Section.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";

const formatRate = (rate) => String(Number(rate.toFixed(rate < 1 ? 2 : 1)));

// A quieter week is nothing to feel bad about, so only a rise is coloured.
const CHANGES = {
  up: { icon: "trending-up", tone: "success" },
  down: { icon: "trending-down", tone: "muted" },
  same: { icon: "remove", tone: "muted" },
};

function Trend({ name, value, before }) {
  const { t } = useTranslation();
  const format = name === "sessionsPerDay" ? formatRate : formatLength;
  const change = value > before ? "up" : value < before ? "down" : "same";
  const { icon, tone } = CHANGES[change];
  return (
    <Card accessible style={styles.trend}>
      <Text variant="caption" tone="muted">
        {t(`history.figures.${name}`)}
      </Text>
      <Text variant="subheading">{format(value)}</Text>
      <View style={styles.change}>
        <Icon name={icon} size={15} tone={tone} />
        <Text variant="tiny" tone={tone} style={styles.amount}>
          {t(`history.change.${change}`, { amount: format(Math.abs(value - before)) })}
        </Text>
      </View>
    </Card>
  );
}

export default function TrendsSection({ days }) {
  const { t } = useTranslation();
  const { current, previous } = useSelector((state) => selectTrends(state, days));
  return (
    <Section title={t("history.trends")} lead={t("history.trendsLead", { days })}>
      <Grid columns={useLayout().cramped ? 1 : 2}>
        {Object.keys(current).map((name) => (
          <Trend key={name} name={name} value={current[name]} before={previous[name]} />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  trend: { flexGrow: 1, gap: 2, padding: spacing.lg, borderRadius: radius.lg },
  change: { ...row, gap: spacing.xs, marginTop: 2 },
  amount: { flex: 1 },
});
