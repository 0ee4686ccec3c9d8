import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useReducer, useState } from "react";
import { useSelector } from "react-redux";

import { standBy } from "../../scenes/stage/wings.js";
import { selectStartScene } from "../../store/selectors.js";
import useSceneInputs from "./layers/useSceneInputs.js";
import PlayerWarmUp from "./PlayerWarmUp.js";
import useScreenSize from "./useScreenSize.js";

const SETTLING_MS = 250;

function Standby({ warm, onWarm }) {
  const { id } = useSelector(selectStartScene);
  const screen = useScreenSize();
  const { inputs } = useSceneInputs(id);
  useEffect(() => (warm ? standBy(id, screen, inputs) : undefined), [warm, id, screen, inputs]);
  return !warm && <PlayerWarmUp sceneId={id} screen={screen} inputs={inputs} onDone={onWarm} />;
}

/** Gets the scene that Start would open ready, once the screen that holds it has been shown. */
export default function SceneStandby() {
  const [settled, setSettled] = useState(false);
  const [warm, markWarm] = useReducer(() => true, false);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setSettled(true), SETTLING_MS);
      return () => {
        clearTimeout(timeout);
        setSettled(false);
      };
    }, []),
  );
  return settled && <Standby warm={warm} onWarm={markWarm} />;
}
