import { Image } from "expo-image";
import { memo } from "react";

import { BADGES } from "../../assets/badges/index.js";
import { usePalette } from "../../theme/index.js";

function Badge({ milestone, locked, size }) {
  const { dark } = usePalette();
  const source = BADGES[locked ? `${milestone.id}-locked` : milestone.id];
  const opacity = locked ? (dark ? 0.32 : 0.6) : 1;
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={source}
      style={{ width: size, height: size, opacity }}
    />
  );
}

export default memo(Badge);
