import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { PALETTES } from "../src/design";

/** "dark" or "light". */
export const SchemeContext = createContext("dark");

export function useScheme() {
  return useContext(SchemeContext);
}

export function useColors() {
  return PALETTES[useScheme()];
}

/** Each takes a scheme, and gives one `themedStyles` sheet. */
export const sheetMakers = [];

/** `const useStyles = themedStyles((colors) => ({ … }))`: a style sheet made once per scheme. */
export function themedStyles(describe) {
  const sheets = {};
  const sheetFor = (scheme) => (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  sheetMakers.push(sheetFor);
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
