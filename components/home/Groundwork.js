import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useReducer, useState } from "react";

const SETTLING_MS = 250;
const BETWEEN_TABS_MS = 80;

function Standby(props) {
  const SceneStandby = require("../player/SceneStandby.js").default;
  return <SceneStandby {...props} />;
}

/** Mounts the other tabs while `wanted`, one at a time so that a tap waits for one at most. */
function useTabPreloading(wanted) {
  const navigation = useNavigation();
  const route = useRoute();
  const [waiting, setWaiting] = useState(() =>
    navigation.getState().routeNames.filter((name) => name !== route.name),
  );
  useEffect(() => {
    if (!wanted || waiting.length === 0) return undefined;
    const timeout = setTimeout(() => {
      navigation.preload(waiting[0]);
      setWaiting(waiting.slice(1));
    }, BETWEEN_TABS_MS);
    return () => clearTimeout(timeout);
  }, [navigation, wanted, waiting]);
}

/** Once Home has been shown, gets ready what may be opened next: the player, and then the tabs. */
export default function Groundwork() {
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
  useTabPreloading(settled && warm);
  return settled && <Standby warm={warm} onWarm={markWarm} />;
}
