const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// A folder under src imports only from the rows below its own.
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["atoms"],
  ["api"],
  ["services"],
  ["utils"],
  ["constants", "i18n", "data"],
];
const TABS = ["home", "lookup", "route", "bulk", "favorites", "settings"];
const TESTS = ["**/__tests__/**", "test/**"];

const inSrc = (folder) => `./src/${folder}`;
const zones = [
  ...LAYERS.slice(1).map((layer, i) => ({
    target: layer.map(inSrc),
    from: LAYERS.slice(0, i + 1)
      .flat()
      .map(inSrc),
    message: "Imports run down the layers.",
  })),
  ...[...TABS, "map", "reading", "chart"].map((folder) => ({
    target: inSrc(`components/${folder}`),
    from: TABS.filter((tab) => tab !== folder).map((tab) => inSrc(`components/${tab}`)),
    message: "Move what two tabs share out of the tab's folder.",
  })),
  { target: "./src/components", from: ["./src/api", "./src/services/storage"], message: "Views use hooks." },
  {
    target: LAYERS.slice(0, 5).flat().map(inSrc),
    from: "./src/services/device",
    message: "The entry point hands in what touches the phone.",
  },
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./bench"], message: "Stand-ins are handed in." },
];

// These run in Node and Chromium, so only the linter can tell that they would fail on a phone.
const message = "Hermes does not have this.";
const missingOnHermes = {
  "no-restricted-globals": ["error", ...["Buffer", "Iterator", "crypto"].map((name) => ({ name, message }))],
  "no-restricted-properties": [
    "error",
    { property: "toSorted", message },
    ...["Object", "Map"].map((object) => ({ object, property: "groupBy", message })),
    ...["PluralRules", "RelativeTimeFormat", "Segmenter", "ListFormat"].map((property) => ({
      object: "Intl",
      property,
      message,
    })),
  ],
  "no-restricted-syntax": [
    "error",
    { selector: "Property[key.name='signDisplay']", message },
    {
      selector:
        "MemberExpression[property.name=/^(map|filter|reduce|find|some|every|forEach|flatMap|take|drop|toArray)$/]" +
        "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])",
      message: "Hermes has no iterator helpers.",
    },
    {
      selector: "CallExpression[callee.object.name='Math'] > SpreadElement",
      message: "Spreading a long list into arguments overflows the stack.",
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results"]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["src/**", "index.ts"],
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones }], ...missingOnHermes },
  },
  {
    files: ["src/{utils,data,i18n}/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo|jotai)|^@maplibre/maplibre-react|^@/constants/theme",
              message: "This folder is pure.",
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
]);
