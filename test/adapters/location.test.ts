import { getCurrentPositionAsync, type LocationObject, watchPositionAsync } from "expo-location";

import { location } from "../../adapters/location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function buildPosition(coords = {}) {
  const defaults = { latitude: 47.6, longitude: -122.3, accuracy: 5, altitude: 56, altitudeAccuracy: 3 };
  return { coords: { ...defaults, ...coords }, timestamp: Date.now() } as LocationObject;
}

async function startWatching() {
  const remove = jest.fn();
  const onFix = jest.fn();
  jest.mocked(watchPositionAsync).mockResolvedValue({ remove });
  jest.mocked(getCurrentPositionAsync).mockImplementation(async () => buildPosition());
  const stop = await location.watchFixes(onFix);
  const [options, emitPosition] = jest.mocked(watchPositionAsync).mock.lastCall!;
  return { options, emitPosition, onFix, remove, stop };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 12) });
});

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

test("watches without a distance filter or a settings dialog", async () => {
  const { options } = await startWatching();

  expect(options).toMatchObject({ distanceInterval: 0, mayShowUserSettingsDialog: false });
});

test("reports a position as a fix", async () => {
  const { emitPosition, onFix } = await startWatching();

  emitPosition(buildPosition());

  expect(onFix).toHaveBeenCalledWith({
    lat: 47.6,
    lon: -122.3,
    accuracyM: 5,
    altitudeM: 56,
    fixAt: "2027-01-08T12:00:00.000Z",
  });
});

test.each([null, 0])("treats an accuracy of %s as unknown", async (accuracy) => {
  const { emitPosition, onFix } = await startWatching();

  emitPosition(buildPosition({ accuracy, altitude: 0, altitudeAccuracy: accuracy }));

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: null, altitudeM: null }));
});

test("drops coordinates that iOS marks as invalid", async () => {
  const { emitPosition, onFix } = await startWatching();

  emitPosition(buildPosition({ accuracy: -1 }));

  expect(onFix).not.toHaveBeenCalled();
});

test("keeps the fix recent while the stream is silent", async () => {
  const { emitPosition, onFix } = await startWatching();
  emitPosition(buildPosition());

  await jest.advanceTimersByTimeAsync(600_000);

  expect(onFix.mock.lastCall[0].fixAt).toBe("2027-01-08T12:10:00.000Z");
});

test("requests nothing extra while the stream reports", async () => {
  const { emitPosition } = await startWatching();

  await jest.advanceTimersByTimeAsync(25_000);
  emitPosition(buildPosition());
  await jest.advanceTimersByTimeAsync(25_000);

  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("reports and requests nothing after it is stopped", async () => {
  const { emitPosition, onFix, remove, stop } = await startWatching();

  stop();
  emitPosition(buildPosition());

  expect(onFix).not.toHaveBeenCalled();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
