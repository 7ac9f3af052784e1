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
  components: ["hooks", ...THEME, ...DEVICE, ...PURE],
  context: ["hooks", "src"],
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
const zones = FOLDERS.flatMap((target) =>
  [...FOLDERS, "test", "scripts"]
    .filter((from) => from !== target && !MAY_IMPORT[target].includes(from))
    .map((from) => ({ target, from, message: "Imports run one way: see docs/architecture.md." })),
);

const NODE_IMPORTS = {
  regex: `^(node:|(${builtinModules.join("|")})$)`,
  message: "This code also runs on the phone.",
};
const REACT_IMPORTS = { regex: "^@?(react|expo)", message: "Rules also run on the server." };
const NO_CLOCK = "Rules take the time as an argument.";
const NOT_IN_HERMES = ["toSorted", "toReversed", "toSpliced"].map((property) => ({ property }));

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
    rules: {
      "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS] }],
      "no-restricted-properties": [
        "error",
        ...NOT_IN_HERMES,
        { object: "Object", property: "groupBy" },
      ],
    },
  },
  {
    files: filesIn(PURE),
    rules: {
      "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS, REACT_IMPORTS] }],
      "no-restricted-globals": ["error", "process", "window", "document", "performance"],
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
    files: ["{server,scripts,test,__tests__,bench}/**", "*.{js,mjs}"],
    languageOptions: { globals: globals.node },
    rules: {
      "react-hooks/rules-of-hooks": "off",
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  { files: ["{test,__tests__}/**"], languageOptions: { globals: globals.jest } },
]);
