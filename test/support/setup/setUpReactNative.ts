import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

import { installSystemEvents } from "../systemEvents";

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./bottomSheetMock").bottomSheetMock);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: () => Promise.resolve(),
}));

// The measurements of FlashList's own jestSetup.js, which in 2.0.2 also replaces FlashList with a missing export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 50 }),
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  installSystemEvents();
  // Saves, thumbnails and animations finish in the background, outside act(), as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
