import { View } from "react-native";

import { makeStyles, radius } from "../../theme/index.js";

/** `share` runs from 0 to 1. */
export default function ProgressBar({ share, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]} {...props}>
      <View style={[styles.done, { width: `${share * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: {
    height: 6,
    borderRadius: radius.full,
    backgroundColor: palette.soft,
    overflow: "hidden",
  },
  done: { height: 6, borderRadius: radius.full, backgroundColor: palette.accent },
}));
