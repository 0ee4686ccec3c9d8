import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BackHeader from "../../components/ui/BackHeader.js";
import Card from "../../components/ui/Card.js";
import IconDisc from "../../components/ui/IconDisc.js";
import Screen from "../../components/ui/Screen.js";
import Text from "../../components/ui/Text.js";
import { row, spacing } from "../../theme/index.js";

const PAGES = {
  guidance: {
    safety: { name: "eye", tint: "rose" },
    building: { name: "leaf", tint: "mint" },
    faces: { name: "happy", tint: "cream" },
    iphone: { name: "lock-closed", tint: "sky" },
    android: { name: "pin", tint: "sky" },
    advice: { name: "chatbubbles", tint: "lavender" },
  },
  privacy: {
    device: { name: "shield-checkmark", tint: "mint" },
    camera: { name: "camera", tint: "lavender" },
    photos: { name: "images", tint: "rose" },
    newPhone: { name: "phone-portrait", tint: "cream" },
  },
};

/** A short page to read: the tummy time tips, or privacy. */
export default function ReadingScreen({ route }) {
  const { t } = useTranslation();
  const { page } = route.params;
  return (
    <Screen readOnly header={<BackHeader title={t(`${page}.title`)} />}>
      <Text tone="muted">{t(`${page}.lead`)}</Text>
      {Object.entries(PAGES[page]).map(([section, disc]) => (
        <Card key={section} style={styles.card}>
          <View style={styles.heading}>
            <IconDisc {...disc} />
            <Text variant="subheading" level={2} style={styles.title}>
              {t(`${page}.sections.${section}.title`)}
            </Text>
          </View>
          <Text tone="muted">{t(`${page}.sections.${section}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { ...row, gap: spacing.md },
  title: { flex: 1 },
});
