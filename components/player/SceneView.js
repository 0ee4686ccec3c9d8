import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { DEFAULT_SCENE_ID, findScene } from "../../data/scenes.js";
import SceneStage from "../../scenes/stage/SceneStage.js";
import { SCENE_LAYERS } from "./layers/index.js";
import useSceneInputs from "./layers/useSceneInputs.js";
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
  const Layer = SCENE_LAYERS[shownId]?.Layer;
  const { inputs, tell } = useSceneInputs(shownId);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("player.scene", { title: findScene(shownId).title })}
        style={overScene.stage}
      >
        <SceneStage
          sceneId={shownId}
          {...{ screen, inputs, playing, senses, world, onEvent, onError }}
        />
      </View>
      {Layer && <Layer {...{ screen, world, playing, inputs, tell }} />}
    </>
  );
}
