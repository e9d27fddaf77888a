import { act, screen } from "@testing-library/react-native";

import { settingsChanged } from "../../../store/settingsSlice";
import { buildFix } from "../../support/builders";
import { capturePhoto, readStoredCaptures } from "../../support/cameraActions";
import { flushPromises } from "../../support/flushPromises";
import { renderApp } from "../../support/renderApp";
import { setAppState } from "../../support/systemEvents";
import { createTestDevice, type TestDevice } from "../../support/testDevice";
import { launchStore } from "../../support/testStore";

async function emitCurrentFix(device: TestDevice, overrides = {}) {
  const fixAt = new Date(device.clock.getNowMs()).toISOString();
  const fix = buildFix({ lat: 45.52306, lon: -122.67648, accuracyM: 5, fixAt, ...overrides });
  await act(async () => device.location.emitFix(fix));
  return fix;
}

type Element = typeof screen.root;

function listHostElements(container: Element) {
  return container.findAll(({ type }) => typeof type === "string");
}

/** Resolves with the host elements that received a new props object during `action`. */
async function listRenderedElements(action: () => Promise<unknown>) {
  const previousProps = new Set(listHostElements(screen.UNSAFE_root).map(({ props }) => props));
  await action();
  return listHostElements(screen.UNSAFE_root).filter(({ props }) => !previousProps.has(props));
}

function describeElementsOutside(elements: Element[], containers: Element[]) {
  const containedElements = new Set(containers.flatMap(listHostElements));
  return elements
    .filter((element) => !containedElements.has(element))
    .map(({ type, props }) => props.testID ?? props.accessibilityLabel ?? type);
}

test("the status and the stamp go from searching to the fix", async () => {
  const device = createTestDevice();
  await renderApp(device);
  expect(screen.getByText("Searching…")).toBeOnTheScreen();
  expect(screen.getByText("Location unavailable")).toBeOnTheScreen();

  await emitCurrentFix(device);

  expect(screen.getByLabelText("Location found, ±5 m")).toBeOnTheScreen();
  expect(screen.getByText("45.52306, −122.67648 ±5 m")).toBeOnTheScreen();
});

test("a fix without an accuracy shows no figure", async () => {
  const device = createTestDevice();
  await renderApp(device);

  await emitCurrentFix(device, { accuracyM: null });

  expect(screen.getByText("Location found")).toBeOnTheScreen();
});

test("a photo gets the latest fix", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  await emitCurrentFix(device);
  const latestFix = await emitCurrentFix(device, { lat: 45.6 });

  await capturePhoto(user);

  expect(await readStoredCaptures(device)).toMatchObject([{ location: latestFix }]);
});

test("is not watched while another screen is open", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);

  await user.press(screen.getByRole("button", { name: "Library" }));
  expect(device.location.getWatcherCount()).toBe(0);
  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(device.location.getWatcherCount()).toBe(1);
});

test("is not watched while the app is in the background", async () => {
  const device = createTestDevice();
  await renderApp(device);

  await setAppState("background");
  expect(device.location.getWatcherCount()).toBe(0);
  await setAppState("active");

  expect(device.location.getWatcherCount()).toBe(1);
});

test("when denied, the status explains and opens the system settings", async () => {
  const device = createTestDevice();
  device.permissions.setAnswer("location", "denied");
  const openSystemSettings = jest.spyOn(device.permissions, "openSystemSettings");
  const user = await renderApp(device);

  await user.press(screen.getByRole("button", { name: "Location off" }));
  expect(screen.getByText(/doesn’t have access to your location/)).toBeOnTheScreen();
  await user.press(screen.getByRole("button", { name: "Open phone settings" }));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test("after a dismissed prompt, the status offers the prompt again", async () => {
  const device = createTestDevice();
  device.permissions.setStatus("camera", "granted");
  jest.spyOn(device.permissions, "request").mockResolvedValueOnce("undetermined");
  const user = await renderApp(device);

  await user.press(screen.getByRole("button", { name: "Location off" }));
  await user.press(screen.getByRole("button", { name: "Allow location" }));

  expect(await screen.findByText("Searching…")).toBeOnTheScreen();
});

test("with the setting off, nothing is asked or watched until the user turns it on", async () => {
  const device = createTestDevice();
  (await launchStore(device)).dispatch(settingsChanged({ locationEnabled: false }));
  const user = await renderApp(device);
  expect(device.permissions.prompts).toEqual(["camera"]);

  await user.press(screen.getByRole("button", { name: "Location off" }));
  await user.press(screen.getByRole("button", { name: "Turn on location" }));
  await act(flushPromises);

  expect(device.permissions.prompts).toEqual(["camera", "location"]);
  expect(device.location.getWatcherCount()).toBe(1);
});

test("with the phone's location off, the status says so", async () => {
  const device = createTestDevice();
  device.location.setServiceEnabled(false);
  const user = await renderApp(device);

  await user.press(screen.getByRole("button", { name: "Location off" }));

  expect(screen.getByText(/turned off for this whole phone/)).toBeOnTheScreen();
});

describe("as time passes", () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] }));
  afterEach(() => jest.useRealTimers());

  async function advanceTime(device: TestDevice, durationMs: number) {
    device.clock.advanceBy(durationMs);
    await act(async () => jest.advanceTimersByTime(durationMs));
  }

  test.each([
    [119, "±5 m"],
    [120, "±5 m"],
    [121, "Searching…"],
  ])("a fix aged %d s shows %s", async (ageSeconds, expectedStatus) => {
    const device = createTestDevice();
    await renderApp(device);
    await emitCurrentFix(device);

    await advanceTime(device, ageSeconds * 1000);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  /** Shows the kept details chip too, because it also reads the clock. */
  async function setUpFullOverlay() {
    const device = createTestDevice();
    const keptDetails = {
      tag: "before",
      fieldValues: {},
      fieldLabels: {},
      projectId: null,
      day: "2027-01-08",
    } as const;
    (await launchStore(device)).dispatch(settingsChanged({ keptDetails }));
    await renderApp(device);
    await screen.findByRole("button", { name: "Kept details: Before" });
    await advanceTime(device, 5_000);
    return device;
  }

  test("a new minute renders only the stamp", async () => {
    const device = await setUpFullOverlay();

    const renderedElements = await listRenderedElements(() => advanceTime(device, 60_000));

    expect(renderedElements.includes(screen.getByText("4:10"))).toBe(true);
    expect(describeElementsOutside(renderedElements, [screen.getByTestId("stamp")])).toEqual([]);
  });

  test("a new fix renders only the stamp and the location status", async () => {
    const device = await setUpFullOverlay();

    const renderedElements = await listRenderedElements(() => emitCurrentFix(device));

    const containers = [screen.getByTestId("stamp"), screen.getByLabelText("Location found, ±5 m")];
    expect(containers.every((container) => renderedElements.includes(container))).toBe(true);
    expect(describeElementsOutside(renderedElements, containers)).toEqual([]);
  });

  test("switching on the phone's location starts the watch", async () => {
    const device = createTestDevice();
    device.location.setServiceEnabled(false);
    await renderApp(device);

    device.location.setServiceEnabled(true);
    await advanceTime(device, 5_000);

    expect(device.location.getWatcherCount()).toBe(1);
  });

  test("a watch that fails to start is tried again", async () => {
    const device = createTestDevice();
    jest.spyOn(device.location, "watchFixes").mockRejectedValueOnce(new Error("No provider"));
    await renderApp(device);

    await advanceTime(device, 5_000);

    expect(device.location.getWatcherCount()).toBe(1);
  });
});
