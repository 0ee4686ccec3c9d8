import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/index.js";
import useLayout from "./useLayout.js";

/** How many columns of at least `cellWidth` fit. Larger text makes for fewer. */
export const useColumns = (cellWidth) => Math.max(1, Math.floor(useLayout().textRoom / cellWidth));

export default function Grid({ columns, gap = spacing.md, children, ...props }) {
  const cell = { width: `${Math.floor(10000 / columns) / 100}%`, padding: gap / 2 };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]} {...props}>
      {Children.map(children, (child) => (
        <View style={cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap" } });
