import { Children } from "react";
import { View } from "react-native";

import { makeStyles, spacing } from "../../theme/index.js";
import Card from "./Card.js";

/** Rows on a card, between hairlines. */
export default function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: 1, borderColor: palette.line },
}));
