import { View } from "react-native";

import { makeStyles, radius, spacing } from "../../theme/index.js";
import Touchable from "./Touchable.js";

export default function Card({ style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...props} />;
}

const useStyles = makeStyles((palette) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.gutter,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
}));
