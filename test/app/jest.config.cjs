const { transform } = require("jest-expo/jest-preset");

const SHIPPED_AS_SOURCE = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "react-redux",
  "@reduxjs",
  "immer",
  "@gluestack",
  "@legendapp",
  "@shopify/flash-list",
  "@kingstinct",
  "lucide-react-native",
  "country-to-currency",
  "uuid",
  "fflate",
  "axios",
];

module.exports = {
  rootDir: "../..",
  preset: "jest-expo",
  testMatch: ["<rootDir>/__tests__/screens/**/*.test.js"],
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join("|")})`],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/app/fakes.js"],
  testTimeout: 180_000,
  maxWorkers: 1,
};
