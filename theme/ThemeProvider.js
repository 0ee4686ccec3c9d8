import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { DARK, LIGHT } from "./palettes.js";

const Palette = createContext(LIGHT);

export default function ThemeProvider({ children }) {
  return <Palette value={useColorScheme() === "dark" ? DARK : LIGHT}>{children}</Palette>;
}

export const usePalette = () => useContext(Palette);

/** Returns a hook that gives the styles for the current palette, each set made only once. */
export function makeStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  };
}
