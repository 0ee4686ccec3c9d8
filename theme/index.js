export * from "./fonts.js";
export * from "./palettes.js";
export * from "./tokens.js";
export { default as ThemeProvider, makeStyles, usePalette } from "./ThemeProvider.js";
