import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { SCENE_LAYERS } from "./index.js";

/**
 * A scene's `inputs`: its words, what it needs from the store, and what its layer has found out.
 * `tell(found)` sets the last of these, and returns the function that takes it back. A new identity
 * of `inputs` records the scene's art again.
 */
export default function useSceneInputs(sceneId) {
  const { t } = useTranslation();
  const stored = useSelector((state) => SCENE_LAYERS[sceneId]?.selectInputs?.(state));
  const [told, setTold] = useState(null);
  const found = told?.sceneId === sceneId ? told.found : null;

  const tell = useCallback(
    (news) => {
      setTold({ sceneId, found: news });
      return () => setTold(null);
    },
    [sceneId],
  );

  const inputs = useMemo(
    () => ({ words: t("animalWords", { returnObjects: true }), ...stored, ...found }),
    [t, stored, found],
  );
  return { inputs, tell };
}
