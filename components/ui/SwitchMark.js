import { View } from "react-native";

import { makeStyles, radius } from "../../theme/index.js";
import useGlide from "./useGlide.js";

const TRAVEL = 20;

/** The picture of a switch. What holds it is the control, so that the target can be a whole row. */
export default function SwitchMark({ on }) {
  const styles = useStyles();
  const translateX = useGlide(on ? TRAVEL : 0, 180);
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: palette.outline },
  on: { backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: palette.onAccent },
}));
