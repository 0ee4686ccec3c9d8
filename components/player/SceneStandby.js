import { useEffect } from "react";
import { useSelector } from "react-redux";

import { standBy } from "../../scenes/stage/wings.js";
import { selectStartScene } from "../../store/selectors.js";
import useSceneInputs from "./layers/useSceneInputs.js";
import PlayerWarmUp from "./PlayerWarmUp.js";
import useScreenSize from "./useScreenSize.js";

/** Gets the scene that Start would open ready, after warming the player up if it is not `warm`. */
export default function SceneStandby({ warm, onWarm }) {
  const { id } = useSelector(selectStartScene);
  const screen = useScreenSize();
  const { inputs } = useSceneInputs(id);
  useEffect(() => (warm ? standBy(id, screen, inputs) : undefined), [warm, id, screen, inputs]);
  return !warm && <PlayerWarmUp sceneId={id} screen={screen} inputs={inputs} onDone={onWarm} />;
}
