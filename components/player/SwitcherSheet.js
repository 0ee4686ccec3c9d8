import { useEffect, useEffectEvent, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { SCENES } from "../../data/scenes.js";
import { selectFavouriteScenes } from "../../store/selectors.js";
import SceneTile from "../scenes/SceneTile.js";
import { useServices } from "../ServicesContext.js";
import Grid, { useColumns } from "../ui/Grid.js";
import Sheet from "../ui/Sheet.js";

const PATIENCE_MS = 8000;
const PATIENCE_WITH_SCREEN_READER_MS = 90_000;

/** Every scene, favourites first. Left alone, it closes. */
export default function SwitcherSheet({ currentId, onChoose, onClose }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const favourites = useSelector(selectFavouriteScenes);
  const columns = useColumns(106);
  const [activity, noteActivity] = useReducer((count) => count + 1, 0);
  const giveUp = useEffectEvent(onClose);

  useEffect(() => {
    const patience = screenReader.isOn() ? PATIENCE_WITH_SCREEN_READER_MS : PATIENCE_MS;
    const timeout = setTimeout(() => giveUp(), patience);
    return () => clearTimeout(timeout);
  }, [activity, screenReader]);

  return (
    <Sheet
      title={t("player.switcherTitle")}
      lead={t("player.switcherLead")}
      onClose={onClose}
      onActivity={noteActivity}
    >
      <Grid columns={Math.min(columns, 4)}>
        {[...new Set([...favourites, ...SCENES])].map((scene) => (
          <SceneTile
            key={scene.id}
            scene={scene}
            current={scene.id === currentId}
            onPress={onChoose}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
