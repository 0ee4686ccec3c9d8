import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { row, spacing, TARGET } from "../../theme/index.js";
import MascotPortrait from "../art/MascotPortrait.js";
import BackHeader from "../ui/BackHeader.js";
import ProgressBar from "../ui/ProgressBar.js";
import Screen from "../ui/Screen.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";

const STEPS = 3;

export default function OnboardingStep({ step, mood, title, lead, footer, children }) {
  const { t } = useTranslation();
  const { short, sideways } = useLayout();
  const progress = (
    <ProgressBar
      accessible
      role="progressbar"
      aria-label={t("onboarding.progress", { step, steps: STEPS })}
      share={step / STEPS}
      style={styles.progress}
    />
  );
  const mascot = (
    <View style={sideways && styles.besideQuestion}>
      <MascotPortrait mood={mood} width={sideways ? 180 : short ? 96 : step === 1 ? 220 : 150} />
    </View>
  );
  const header =
    step === 1 ? (
      <View style={styles.welcome}>
        <Text variant="heading" tone="accent" largestScale={1.5}>
          {t("appName")}
        </Text>
        {progress}
      </View>
    ) : (
      <BackHeader>{progress}</BackHeader>
    );

  return (
    <Screen
      header={header}
      footer={
        <>
          {sideways && mascot}
          {footer}
        </>
      }
    >
      <View style={styles.question}>
        {!sideways && mascot}
        <Text variant="display" level={1} centre>
          {title}
        </Text>
        <Text tone="muted" centre>
          {lead}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { ...row, gap: spacing.lg, minHeight: TARGET },
  besideQuestion: { alignItems: "center", marginBottom: spacing.xxl },
  progress: { flex: 1 },
  question: {
    alignItems: "center",
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
