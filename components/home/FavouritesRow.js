import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { findScene } from "../../data/scenes.js";
import { selectFavouriteScenes } from "../../store/selectors.js";
import { spacing } from "../../theme/index.js";
import SceneTile from "../scenes/SceneTile.js";
import Section from "../ui/Section.js";
import useLayout from "../ui/useLayout.js";

const STARTERS = ["bubbles", "animal-sounds", "ball-kick", "faces"].map(findScene);

/** The favourites, or until there are any, some scenes to begin with. */
export default function FavouritesRow({ onPlay }) {
  const { t } = useTranslation();
  const favourites = useSelector(selectFavouriteScenes);
  const width = useLayout().cramped ? 200 : 131;
  const none = favourites.length === 0;
  return (
    <Section
      title={t(none ? "home.suggestions" : "home.favourites")}
      lead={none && t("home.noFavourites")}
    >
      <ScrollView horizontal style={styles.bleed} contentContainerStyle={styles.tiles}>
        {(none ? STARTERS : favourites).map((scene) => (
          <View key={scene.id} style={{ width }}>
            <SceneTile scene={scene} onPress={onPlay} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
