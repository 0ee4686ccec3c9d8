import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import SceneCard from "../../components/scenes/SceneCard.js";
import usePlay from "../../components/scenes/usePlay.js";
import Chips from "../../components/ui/Chips.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Grid, { useColumns } from "../../components/ui/Grid.js";
import Later from "../../components/ui/Later.js";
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
  const filtered = filter === "favourites";
  const listed = filtered ? SCENES.filter((scene) => favourites.includes(scene)) : SCENES;
  const filters = [
    { value: "all", label: t("scenes.all") },
    { value: "favourites", label: t("home.favourites"), icon: "heart" },
  ];

  return (
    <Screen inTabs>
      <TabTitle title={t("tabs.Scenes")} lead={t("scenes.lead", { total: SCENES.length })} />
      <Chips label={t("scenes.filter")} options={filters} value={filter} onChange={setFilter} />
      {CATEGORIES.map((category, index) => {
        const scenes = listed.filter((scene) => scene.category === category);
        return (
          scenes.length > 0 && (
            <Later key={category} unless={index === 0 || filtered}>
              <Section
                title={t(`scenes.categories.${category}`)}
                lead={t(`scenes.about.${category}`)}
              >
                <Grid columns={columns}>
                  {scenes.map((scene) => (
                    <SceneCard key={scene.id} scene={scene} onPress={play} />
                  ))}
                </Grid>
              </Section>
            </Later>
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
