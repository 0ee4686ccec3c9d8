import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { DEFAULT_SCENE_ID } from "../../data/scenes.js";
import SceneStage from "../../scenes/stage/SceneStage.js";
import { SCENE_LAYERS } from "./layers/index.js";
import { overScene } from "./overScene.js";
import usePlayerDevices from "./usePlayerDevices.js";

/** A scene's canvas, with the native views that some scenes have behind or above it. */
export default function SceneView({ scene, screen, senses, playing }) {
  const { t } = useTranslation();
  const world = useSharedValue(null);
  const onEvent = usePlayerDevices(scene, senses, playing);

  const [failedId, setFailedId] = useState(null);
  const onError = useCallback(() => setFailedId(scene.id), [scene]);
  const shownId = failedId === scene.id ? DEFAULT_SCENE_ID : scene.id;
  const Layer = SCENE_LAYERS[shownId];

  const inputs = useMemo(() => ({ words: t("animalWords", { returnObjects: true }) }), [t]);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("player.scene", { title: scene.title })}
        style={overScene.stage}
      >
        <SceneStage
          sceneId={shownId}
          {...{ screen, inputs, playing, senses, world, onEvent, onError }}
        />
      </View>
      {Layer && <Layer {...{ screen, world, playing }} />}
    </>
  );
}
