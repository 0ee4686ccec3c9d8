import { SUNSHINE } from "../../theme/index.js";

export const chartColours = (palette) => ({
  met: palette.dark ? palette.accent : palette.accentLight,
  unmet: palette.accentFaint,
  average: palette.dark ? SUNSHINE : "#F08A1C",
  goal: palette.muted,
});
