import { Lora_700Bold } from "@expo-google-fonts/lora/700Bold";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";

export const FONT_FILES = {
  Lora_700Bold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

const [SERIF, MEDIUM, SEMIBOLD, BOLD] = Object.keys(FONT_FILES);

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  hero: style(SERIF, 38, 46),
  display: style(SERIF, 30, 38),
  title: style(BOLD, 24, 31),
  heading: style(BOLD, 20, 26),
  subheading: style(BOLD, 17, 23),
  field: style(SEMIBOLD, 17, 23),
  label: style(SEMIBOLD, 15, 21),
  body: style(MEDIUM, 15, 22),
  eyebrow: style(BOLD, 13, 18),
  caption: style(MEDIUM, 13, 18),
  tiny: style(SEMIBOLD, 12, 16),
};
