import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide, preventAutoHideAsync } from "expo-splash-screen";

import { clock } from "../../adapters/clock";
import { haptics } from "../../adapters/haptics";
import { keepAwake } from "../../adapters/keepAwake";
import { keyValueStore } from "../../adapters/keyValueStore";
import { readDeviceLocale } from "../../adapters/locale";
import { holdSplashScreen } from "../../adapters/splashScreen";
import { flushPromises } from "../support/flushPromises";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ decimalSeparator: ",", regionCode: "DE" }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn(async () => true) }));

test("reads values in the order of the keys, with null for a removed key", async () => {
  await Promise.all(["a", "b", "c"].map((key) => keyValueStore.set(key, key.toUpperCase())));
  await keyValueStore.remove("b");

  expect(await keyValueStore.getMany(["c", "b", "a"])).toEqual(["C", null, "A"]);
  expect(await keyValueStore.listKeys()).toEqual(["a", "c"]);
});

test.each([
  [480, -480],
  [0, 0],
  [-330, 330],
])("converts %d minutes west of UTC to %d east", (minutesWest, minutesEast) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(minutesWest);

  expect(clock.getUtcOffsetMinutes(0)).toBe(minutesEast);
});

test("logs a failed haptic effect instead of throwing", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest.mocked(selectionAsync).mockRejectedValue(new Error("No vibrator"));

  haptics.play("selection");
  await flushPromises();

  expect(warn).toHaveBeenCalledWith('Haptic effect "selection" failed', new Error("No vibrator"));
});

test("releases only the holder's own keep-awake tag", () => {
  const releaseFirst = keepAwake.acquire();
  keepAwake.acquire();

  releaseFirst();

  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

test("reads the phone's number and clock formats", () => {
  expect(readDeviceLocale()).toEqual({ uses24HourClock: true, decimalSeparator: ",", regionCode: "DE" });
});

test("keeps the splash screen up until it is hidden", () => {
  const splashScreen = holdSplashScreen();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  splashScreen.hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
