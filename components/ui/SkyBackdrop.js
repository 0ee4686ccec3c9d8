import { memo, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { cover, usePalette } from "../../theme/index.js";
import { pageSky, PAGE_SKY_BOX } from "../art/decorations.js";
import Drawing from "../art/Drawing.js";

/** Faint clouds behind a page. A phone shows the middle of them, and a wide window the rest. */
function SkyBackdrop() {
  const { cloud } = usePalette();
  const { width } = useWindowDimensions();
  const art = useMemo(() => pageSky(cloud, width), [cloud, width]);
  return (
    <View style={styles.sky}>
      <Drawing art={art} box={PAGE_SKY_BOX} width={PAGE_SKY_BOX[2]} />
    </View>
  );
}

export default memo(SkyBackdrop);

const styles = StyleSheet.create({
  sky: { ...cover, alignItems: "center", overflow: "hidden", pointerEvents: "none" },
});
