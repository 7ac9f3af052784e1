const { builtinModules } = require("node:module");
const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const PURE = ["utils", "constants"];
const THEME = ["context", "src"];
const DEVICE = ["sleep", "notifications"];
const DATA = ["api", "storage"];

/** What each folder may import, besides itself. */
const MAY_IMPORT = {
  app: ["components", "hooks", ...THEME, ...PURE],
  components: ["hooks", ...THEME, ...PURE],
  context: ["src"],
  hooks: ["components", ...THEME, ...DATA, ...DEVICE, ...PURE],
  api: ["storage", ...PURE],
  storage: PURE,
  sleep: PURE,
  notifications: PURE,
  server: PURE,
  utils: ["constants"],
  constants: [],
  src: [],
};

const FOLDERS = Object.keys(MAY_IMPORT);
const zones = [
  ...FOLDERS.flatMap((target) =>
    [...FOLDERS, "test", "scripts"]
      .filter((from) => from !== target && !MAY_IMPORT[target].includes(from))
      .map((from) => ({ target, from })),
  ),
  // These two folders interleave: feature components, feature hooks, components/ui, hooks/store.
  { target: "hooks", from: "components", except: ["ui"] },
  { target: "components/ui", from: "hooks", except: ["store"] },
  { target: "hooks/store", from: "components" },
].map((zone) => ({ ...zone, message: "Imports run one way: see docs/architecture.md." }));

const NODE_IMPORTS = {
  regex: `^(node:|(${builtinModules.join("|")})$)`,
  message: "This code also runs on the phone.",
};
const REACT_IMPORTS = { regex: "^@?(react|expo)", message: "Rules also run on the server." };
const NO_CLOCK = "Rules take the time as an argument.";

const words = (text) => text.split(/\s+/);
const NOT_IN_HERMES = [
  ...words(`toSorted toReversed toSpliced formatToParts formatRange isSubsetOf isSupersetOf
    isDisjointFrom symmetricDifference isWellFormed toWellFormed toBase64 fromBase64`).map(
    (property) => ({ property }),
  ),
  ...words(`Object.groupBy Map.groupBy Array.fromAsync Promise.try AbortSignal.any Intl.DisplayNames
    Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat
    Intl.Segmenter Intl.supportedValuesOf`).map((name) => {
    const [object, property] = name.split(".");
    return { object, property };
  }),
].map((rule) => ({ ...rule, message: "The phone's JavaScript engine lacks this." }));

/** The globals that React Native shares with browsers and Node, as far as the app uses them. */
const ON_THE_PHONE =
  words(`Intl console require process performance setTimeout clearTimeout setInterval
  clearInterval requestAnimationFrame cancelAnimationFrame requestIdleCallback cancelIdleCallback
  queueMicrotask AbortController URL URLSearchParams TextEncoder TextDecoder`);
const NOT_ON_THE_PHONE = Object.keys({ ...globals.browser, ...globals.node })
  .filter((name) => !(name in globals.builtin) && !ON_THE_PHONE.includes(name))
  .map((name) => ({ name, message: "A phone lacks this. Use it in a .web.js twin." }));

function filesIn(folders) {
  return folders.map((folder) => `${folder}/**/*.js`);
}

module.exports = defineConfig([
  globalIgnores(["dist", ".expo", "ios", "android", "test-results", "playwright-report"]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      // These parse every dependency, and the bundler and Node report the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
    },
  },
  {
    files: filesIn(FOLDERS.filter((folder) => folder !== "server")),
    ignores: ["**/*.web.js"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS] }],
      "no-restricted-properties": ["error", ...NOT_IN_HERMES],
      "no-restricted-globals": ["error", ...NOT_ON_THE_PHONE],
    },
  },
  {
    files: filesIn(PURE),
    rules: {
      "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS, REACT_IMPORTS] }],
      "no-restricted-globals": ["error", ...NOT_ON_THE_PHONE, "process", "performance"],
      "no-restricted-syntax": [
        "error",
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: NO_CLOCK },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: NO_CLOCK,
        },
      ],
    },
  },
  {
    // An installed package has no devDependencies, which is where the app's libraries are.
    files: filesIn(["server", ...PURE]),
    rules: {
      "import/no-extraneous-dependencies": [
        "error",
        { devDependencies: false, packageDir: __dirname },
      ],
    },
  },
  {
    files: ["{server,plugins,scripts,test,__tests__}/**", "*.{js,mjs}"],
    languageOptions: { globals: globals.node },
    rules: {
      "react-hooks/rules-of-hooks": "off",
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  { files: ["{test,__tests__}/**"], languageOptions: { globals: globals.jest } },
]);
