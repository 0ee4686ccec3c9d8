import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import SceneCard from "../../components/scenes/SceneCard.js";
import usePlay from "../../components/scenes/usePlay.js";
import Chips from "../../components/ui/Chips.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Grid, { useColumns } from "../../components/ui/Grid.js";
import Screen from "../../components/ui/Screen.js";
import Section from "../../components/ui/Section.js";
import TabTitle from "../../components/ui/TabTitle.js";
import TextButton from "../../components/ui/TextButton.js";
import { CATEGORIES, SCENES } from "../../data/scenes.js";
import { selectFavouriteScenes } from "../../store/selectors.js";

export default function ScenesScreen() {
  const { t } = useTranslation();
  const play = usePlay();
  const columns = Math.min(useColumns(135), 3);
  const favourites = useSelector(selectFavouriteScenes);
  const [filter, setFilter] = useState("all");
  const listed = filter === "all" ? SCENES : SCENES.filter((scene) => favourites.includes(scene));
  // The first category fills the screen, so the rest can follow a moment later.
  const categories = useDeferredValue(CATEGORIES, CATEGORIES.slice(0, 1));
  const filters = [
    { value: "all", label: t("scenes.all") },
    { value: "favourites", label: t("home.favourites"), icon: "heart" },
  ];

  return (
    <Screen inTabs>
      <TabTitle title={t("tabs.Scenes")} lead={t("scenes.lead", { total: SCENES.length })} />
      <Chips label={t("scenes.filter")} options={filters} value={filter} onChange={setFilter} />
      {categories.map((category) => {
        const scenes = listed.filter((scene) => scene.category === category);
        return (
          scenes.length > 0 && (
            <Section
              key={category}
              title={t(`scenes.categories.${category}`)}
              lead={t(`scenes.about.${category}`)}
            >
              <Grid columns={columns}>
                {scenes.map((scene) => (
                  <SceneCard key={scene.id} scene={scene} onPress={play} />
                ))}
              </Grid>
            </Section>
          )
        );
      })}
      {listed.length === 0 && (
        <EmptyState message={t("scenes.noFavourites")}>
          <TextButton raised title={t("scenes.showAll")} onPress={() => setFilter("all")} />
        </EmptyState>
      )}
    </Screen>
  );
}
