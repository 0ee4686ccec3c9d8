import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { centred, makeStyles, radius, spacing } from "../../theme/index.js";
import Icon from "../ui/Icon.js";
import Text from "../ui/Text.js";
import Touchable from "../ui/Touchable.js";
import SceneThumbnail from "./SceneThumbnail.js";

/** A scene's picture and title, bare or `raised` on a card. `onPress` gets the scene's id. */
function SceneTile({ scene, raised, current, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const category = t(`scenes.categories.${scene.category}`);
  return (
    <Touchable
      label={t("scenes.card", { title: scene.title, category })}
      aria-current={current}
      onPress={() => onPress(scene.id)}
      style={raised && styles.card}
    >
      <SceneThumbnail sceneId={scene.id} style={styles.picture} />
      <Text variant={raised ? "label" : "eyebrow"} style={raised ? styles.cardTitle : styles.title}>
        {scene.title}
      </Text>
      {current && (
        <View style={styles.playing}>
          <Icon name="checkmark" size={16} tone="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

export default memo(SceneTile);

const useStyles = makeStyles((palette) => ({
  card: {
    flexGrow: 1,
    padding: 6,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  picture: { aspectRatio: 4 / 3, borderRadius: radius.md },
  title: { paddingTop: 6, paddingHorizontal: 2 },
  cardTitle: { padding: spacing.sm, paddingBottom: 6 },
  playing: {
    ...centred,
    position: "absolute",
    top: 6,
    right: 6,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.full,
    backgroundColor: palette.accent,
  },
}));
