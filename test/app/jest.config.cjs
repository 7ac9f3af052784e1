const { resolve } = require("node:path");
const { transform } = require("jest-expo/jest-preset");

const SCRIPTS = "\\.[jt]sx?$";
const [babelJest, babelOptions] = transform[SCRIPTS];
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
  "lucide",
  "country-to-currency",
  "uuid",
  "fflate",
  "axios",
];

function project(platform, tests) {
  // A platform's preset leaves out the Babel options that a project with no Babel config needs.
  const babel = [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, platform } }];
  return {
    displayName: platform,
    rootDir: resolve(__dirname, "../.."),
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/__tests__/screens/${tests}.test.js`],
    transform: { [SCRIPTS]: babel, "\\.mjs$": babel },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join("|")})`],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/app/fakes.js"],
  };
}

module.exports = {
  projects: [project("ios", "**/*"), project("android", "everyRoute")],
  testTimeout: 180_000,
  maxWorkers: 1,
};
