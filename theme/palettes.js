// Every text colour reaches 4.5:1 on page, card and soft. A tint is [backing, icon].

export const LIGHT = {
  dark: false,
  page: "#E9F3FE",
  card: "#FFFFFF",
  soft: "#DAE7FE",
  wash: "#F3F7FF",
  line: "#E1E9F6",
  outline: "#8294B8",
  ink: "#12284F",
  muted: "#516288",
  accent: "#2A5DCC",
  accentLight: "#3A6FE0",
  accentFaint: "#A9C5F5",
  onAccent: "#FFFFFF",
  danger: "#B9303E",
  success: "#17714A",
  successArc: "#2FA874",
  cloud: "#FFFFFF",
  shadow: "0px 8px 22px rgba(18, 40, 79, 0.06)",
  floatingShadow: "0px 8px 24px rgba(18, 40, 79, 0.14)",
  tints: {
    sky: ["#E4EDFF", "#2A5DCC"],
    lavender: ["#EEE9FF", "#6747C7"],
    mint: ["#DDF5E8", "#17714A"],
    cream: ["#FFF2D2", "#A85B00"],
    rose: ["#FFE6EB", "#C22F58"],
  },
};

export const DARK = {
  dark: true,
  page: "#0E1730",
  card: "#1A2647",
  soft: "#26386A",
  wash: "#202F58",
  line: "#2B3A63",
  outline: "#7285B5",
  ink: "#EEF3FF",
  muted: "#A9B7D9",
  accent: "#93B4FF",
  accentLight: "#B0C8FF",
  accentFaint: "#46609F",
  onAccent: "#0E1730",
  danger: "#FF9AA2",
  success: "#74D9A8",
  successArc: "#74D9A8",
  cloud: "#1A2647",
  shadow: "0px 8px 22px rgba(0, 0, 0, 0.18)",
  floatingShadow: "0px 8px 24px rgba(0, 0, 0, 0.5)",
  tints: {
    sky: ["#26386A", "#93B4FF"],
    lavender: ["#37326E", "#C3B2FF"],
    mint: ["#1B4548", "#74D9A8"],
    cream: ["#403A50", "#FFD46B"],
    rose: ["#4B2F53", "#FFA9B8"],
  },
};

export const SUNSHINE = "#FFD46B";
export const CORAL = "#FFA9B8";

/** The player's controls, which must read over any scene in either theme. */
export const OVER_SCENE = {
  ground: "#0E1730",
  backing: "rgba(14, 23, 48, 0.78)",
  edge: "rgba(255, 255, 255, 0.35)",
  ink: "#FFFFFF",
  success: "#74D9A8",
};
