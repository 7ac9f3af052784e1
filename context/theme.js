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

/** `const useStyles = themedStyles((colors) => ({ … }))`: a style sheet made once per scheme. */
export function themedStyles(describe) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    return sheetFor(sheets, scheme, describe);
  };
}

function sheetFor(sheets, scheme, describe) {
  return (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
}
