import { View } from "react-native";

import { centred, usePalette } from "../../theme/index.js";
import Icon from "./Icon.js";

export default function IconDisc({ name, tint = "sky", size = 40 }) {
  const [backgroundColor, colour] = usePalette().tints[tint];
  return (
    <View style={{ ...centred, width: size, height: size, borderRadius: size, backgroundColor }}>
      <Icon name={name} size={size / 2} colour={colour} />
    </View>
  );
}
