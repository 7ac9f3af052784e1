// On a phone each worklet carries its own source text, for the UI thread. A browser needs none.
const FOR_THE_WEB = {
  presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
  plugins: [
    [
      "react-native-worklets/plugin",
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === "web")
    ? FOR_THE_WEB
    : { presets: ["babel-preset-expo"] };
