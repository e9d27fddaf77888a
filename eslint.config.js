const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

/** Each layer imports only from the layers after it, and from constants/ and types/. */
const LAYERS = ["screens", "components", "hooks", "store", "services", "domain"];
const BASE_DIRECTORIES = ["constants", "types"];
const APP_DIRECTORIES = [...LAYERS, ...BASE_DIRECTORIES, "navigation"];

/** The code that runs on the phone and in the preview alike. */
const APP_FILES = ["App.tsx", ...APP_DIRECTORIES.map((directory) => `${directory}/**`)];
const PHONE_FILES = [...APP_FILES, "index.ts", "Root.tsx", "adapters/**"];

const NATIVE_MODULES = [
  "expo",
  "expo-*",
  "!expo-font",
  "!expo-status-bar",
  "@react-native-async-storage/*",
  "@shopify/react-native-skia",
  "react-native-blob-util",
  "react-native-share",
];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "navigator"];
const NETWORK_MESSAGE = "The app makes no network requests.";

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(" → ")}.`,
  })),
  {
    target: ["store", "services", "domain"],
    from: "navigation",
    message: "Only the UI layers import navigation/.",
  },
  {
    target: BASE_DIRECTORIES,
    from: [...LAYERS, "navigation"],
    message: "constants/ and types/ import no other layer.",
  },
  {
    target: "adapters",
    from: ["screens", "components", "hooks", "store", "navigation"],
    message: "An adapter only translates to its native module.",
  },
  {
    target: [...APP_DIRECTORIES, "App.tsx", "index.ts", "dev"],
    from: "adapters",
    message: "Only Root.tsx and test/ import adapters/. Use DeviceServices.",
  },
  {
    target: [...APP_DIRECTORIES, "App.tsx", "Root.tsx", "index.ts", "adapters", "plugins"],
    from: ["dev", "test"],
    message: "The release must work with dev/ and test/ deleted.",
  },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "dev/public/", "android/", "ios/", "coverage/", "test-results/"]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "no-empty": "error",
      "no-warning-comments": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      // Metro resolves images and fonts through require().
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(jpg|png|ttf|wasm|mp4|webm)$"] }],
      // `async` without `await` turns a synchronous native error into a rejection.
      "@typescript-eslint/require-await": "off",
      // The services are objects of closures, so a detached method loses nothing.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    // React Navigation reads the route types from an empty interface in a global namespace.
    files: ["navigation/routes.ts"],
    rules: { "@typescript-eslint/no-namespace": "off", "@typescript-eslint/no-empty-object-type": "off" },
  },
  {
    files: PHONE_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Development-only code belongs in dev/." },
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...["global", "globalThis", "window"].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXElement:not([openingElement.name.name=/Text$/]) > JSXText[value=/\\S/]",
          message: "Text outside a text component crashes on the phone.",
        },
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "Browser-only code belongs in dev/.",
        },
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: NATIVE_MODULES,
              allowTypeImports: true,
              message: "Only adapters/ import native modules. Use DeviceServices.",
            },
          ],
        },
      ],
    },
  },
]);
