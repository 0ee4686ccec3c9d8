import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { standBy } from "../../scenes/stage/wings.js";
import { selectStartScene } from "../../store/selectors.js";
import useSceneInputs from "./layers/useSceneInputs.js";
import useScreenSize from "./useScreenSize.js";

const SETTLING_MS = 250;

function Standby() {
  const { id } = useSelector(selectStartScene);
  const screen = useScreenSize();
  const { inputs } = useSceneInputs(id);
  useEffect(() => standBy(id, screen, inputs), [id, screen, inputs]);
  return null;
}

/** Gets the scene that Start would open ready, once the screen that holds it has been shown. */
export default function SceneStandby() {
  const [settled, setSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setSettled(true), SETTLING_MS);
      return () => {
        clearTimeout(timeout);
        setSettled(false);
      };
    }, []),
  );
  return settled && <Standby />;
}
