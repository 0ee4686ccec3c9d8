import Ionicons from "@expo/vector-icons/Ionicons";

import { usePalette } from "../../theme/index.js";

export const ICON_FONT = Ionicons.font;

export default function Icon({ name, size = 22, tone = "muted", colour }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? palette[tone]} />;
}
