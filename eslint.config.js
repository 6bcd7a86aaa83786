const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const DEVELOPMENT_CODE = ["dev", "test", "scripts"];
const NATIVE_CODE = ["services/adapters", "modules", "sandbox"];
const USER_INTERFACE = ["app", "components", "hooks", "context", "constants"];

/** Forbids the source files in `directories` to import from `forbiddenDirectories`. */
function forbidImports(directories, forbiddenDirectories) {
  return directories.map((directory) => ({
    target: directory,
    from: forbiddenDirectories,
    message: "Imports run one way. See docs/architecture.md.",
  }));
}

const ENTRY_ONLY = [...DEVELOPMENT_CODE, ...NATIVE_CODE];

module.exports = defineConfig([
  { ignores: ["ios/", "**/dist/", "**/.expo/", "**/.build/", "sandbox/build/", "test-results/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: globals.node },
  },
  {
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "__DEV__"],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...forbidImports(["index.ts", ...NATIVE_CODE], DEVELOPMENT_CODE),
            ...forbidImports(["app"], ENTRY_ONLY),
            ...forbidImports(["components", "hooks", "context"], [...ENTRY_ONLY, "app"]),
            ...forbidImports(["store"], [...ENTRY_ONLY, ...USER_INTERFACE]),
            ...forbidImports(["services/*.ts"], [...ENTRY_ONLY, ...USER_INTERFACE, "store"]),
            ...forbidImports(
              ["domain", "content", "types", "utils"],
              [...ENTRY_ONLY, ...USER_INTERFACE, "store", "services"],
            ),
            ...forbidImports(["types"], ["domain", "content", "utils"]),
          ],
        },
      ],
    },
  },
  {
    files: ["domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", "react", "react-native"],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Take the time as a parameter." },
        { object: "Math", property: "random", message: "Take the generator as a parameter." },
      ],
    },
  },
  {
    files: ["app/**", "components/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Take colors from constants/theme.ts.",
        },
        {
          selector: "Property[key.name=/^font(Family|Size|Weight)$/] > Literal",
          message: "Take fonts from constants/theme.ts.",
        },
      ],
    },
  },
  {
    // The deferred `require` calls keep course JSON out of the launch path.
    files: ["content/levelFiles.ts", "content/datasets.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
