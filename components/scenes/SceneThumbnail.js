import { Image } from "expo-image";

import { THUMBNAILS } from "../../assets/thumbnails/index.js";
import { usePalette } from "../../theme/index.js";

export default function SceneThumbnail({ sceneId, style }) {
  const backgroundColor = usePalette().soft;
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={THUMBNAILS[sceneId]}
      style={[{ backgroundColor }, style]}
    />
  );
}
