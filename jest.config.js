const { availableParallelism } = require("node:os");

const expoPreset = require("jest-expo/jest-preset");

/** Packages that Jest resolves to untranspiled source or to ES modules. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "color",
  "expo",
  "image-meta",
  "immer",
  "react-error-boundary",
  "react-native",
  "react-redux",
  "standard-navigation",
];

/** Tests of these directories render nothing, so they skip the cost of React Native's setup. */
const LOGIC_TEST_PATTERN = "/test/(domain|services|store|dev/fakes)/.*\\.test\\.ts$";

const sharedConfig = {
  roots: ["<rootDir>/test"],
  transform: { "\\.m?[jt]sx?$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 120_000,
  // The default would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testRegex: LOGIC_TEST_PATTERN,
      globals: { __DEV__: true },
    },
    {
      ...sharedConfig,
      displayName: "app",
      preset: "jest-expo",
      testRegex: "\\.test\\.tsx?$",
      testPathIgnorePatterns: [LOGIC_TEST_PATTERN, "/test/(e2e|benchmarks)/"],
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup/setUpReactNative.ts"],
    },
  ],
};
