const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescript = require("typescript-eslint");

/** A layer imports only from those after it. */
const LAYERS = [
  "app",
  "components",
  "hooks",
  "store",
  "services",
  "ui",
  "constants",
  "lib",
];
const folder = (layer) => `./src/${layer}`;
const TESTS = ["**/__tests__/**", "e2e/**", "release/**", "test/**"];

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "test-results"] },
  expo,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "no-console": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/namespace": "off",
    },
  },
  {
    files: ["{src,server}/**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.configs.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...LAYERS.slice(1).map((layer, i) => ({
              target: folder(layer),
              from: LAYERS.slice(0, i + 1).map(folder),
            })),
            { target: "./src", from: "./server" },
            { target: "./server", from: "./src", except: ["./lib"] },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        {
          object: "AppState",
          message: "Ask src/services/device/presence.ts.",
        },
        {
          object: "Platform",
          message:
            "Put what differs in a .web.ts, .ios.ts or .android.ts sibling.",
        },
      ],
    },
  },
  {
    files: ["src/services/device/presence.ts"],
    rules: { "no-restricted-properties": "off" },
  },
  {
    files: ["src/lib/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "expo*", "node:*", "@react*"] },
      ],
      "no-restricted-globals": [
        "error",
        "setTimeout",
        "setInterval",
        "performance",
        "process",
        "window",
      ],
    },
  },
  {
    files: ["*.js", "scripts/**", "plugins/**", "bench/**", ...TESTS],
    languageOptions: {
      globals: { __dirname: "readonly", Buffer: "readonly", jest: "readonly" },
    },
    rules: {
      "no-console": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: ["e2e/**", "server/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
