import { act, screen, within } from "@testing-library/react-native";

import { capturesAdded } from "../../../store/capturesSlice";
import { projectSaved } from "../../../store/projectsSlice";
import { buildCapture, buildFix, buildProject } from "../../support/builders";
import { createDeferred } from "../../support/deferred";
import { getCaptureRows, renderLibrary } from "../../support/libraryActions";
import { setAppState } from "../../support/systemEvents";
import { createTestDevice } from "../../support/testDevice";
import { addCapture, launchStore } from "../../support/testStore";

async function setUpStore() {
  const device = createTestDevice();
  return { device, store: await launchStore(device) };
}

test("groups captures under their days, newest first, with a count for each day", async () => {
  const { device, store } = await setUpStore();
  await addCapture(store, device, { takenAt: "2027-01-06T08:20:00.000-08:00" });
  await addCapture(store, device, { takenAt: "2027-01-08T14:15:00.000-08:00" });
  await addCapture(store, device, { takenAt: "2027-01-08T09:41:00.000-08:00" });

  await renderLibrary(device);

  const texts = screen.getAllByText(/^(Today|Wed, .*|\d captures?|\d+:\d+ [AP]M)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    ...["Today", "2 captures", "2:15 PM", "9:41 AM"],
    ...["Wed, Jan 6, 2027", "1 capture", "8:20 AM"],
  ]);
});

test("a capture at 2027-01-08T16:09-08:00 is under Jan 8 when viewed from Sydney", async () => {
  const { device, store } = await setUpStore();
  await addCapture(store, device, { takenAt: "2027-01-08T16:09:00.000-08:00" });
  device.clock.setUtcOffsetMinutes(11 * 60);
  device.clock.setNowMs(Date.parse("2027-01-12T10:00:00+11:00"));

  await renderLibrary(device);

  expect(screen.getByRole("heading", { name: "Fri, Jan 8, 2027" })).toBeOnTheScreen();
  expect(screen.getByText("4:09 PM")).toBeOnTheScreen();
});

test("Today becomes Yesterday when the app returns on the next day", async () => {
  const { device, store } = await setUpStore();
  await addCapture(store, device);
  await renderLibrary(device);

  await setAppState("background");
  device.clock.advanceBy(24 * 60 * 60 * 1000);
  await setAppState("active");

  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

test("a row shows the tag, project, note, field values and coordinates", async () => {
  const { device, store } = await setUpStore();
  const project = buildProject({ name: "Kitchen Remodel" });
  store.dispatch(projectSaved(project));
  await addCapture(store, device, {
    projectId: project.id,
    tag: "after",
    note: "Sink\nin",
    fieldValues: { room: "Pantry", circuit: "12" },
    fieldLabels: { room: "Room", circuit: "Circuit" },
    location: buildFix(),
  });

  await renderLibrary(device);

  const row = within(getCaptureRows()[0]);
  expect(row.getByText("After")).toBeOnTheScreen();
  expect(row.getByText("Kitchen Remodel · Sink in")).toBeOnTheScreen();
  expect(row.getByText("Room: Pantry · Circuit: 12")).toBeOnTheScreen();
  expect(row.getByText("45.52306, −122.67648")).toBeOnTheScreen();
});

test("a row without a fix says that the location is unavailable", async () => {
  const { device, store } = await setUpStore();
  await addCapture(store, device);

  await renderLibrary(device);

  expect(within(getCaptureRows()[0]).getByText("Location unavailable")).toBeOnTheScreen();
});

test("a capture recovered without a sidecar is labeled", async () => {
  const device = createTestDevice();
  await device.camera.writePhoto();

  await renderLibrary(device);

  expect(await screen.findByText("Time estimated, fingerprint recorded later")).toBeOnTheScreen();
});

test("a row opens its capture", async () => {
  const { device, store } = await setUpStore();
  const olderCapture = await addCapture(store, device, { takenAt: "2027-01-06T08:20:00.000-08:00" });
  await addCapture(store, device);
  const user = await renderLibrary(device);

  await user.press(screen.getByRole("button", { name: /^Photo, 8:20 AM/ }));

  expect(await screen.findByText(olderCapture.fileName)).toBeOnTheScreen();
});

test("shows a loading state, not the empty state, until the captures are read", async () => {
  const { device, store } = await setUpStore();
  await addCapture(store, device);
  const captureRead = createDeferred();
  const { getMany } = device.keyValueStore;
  jest.spyOn(device.keyValueStore, "getMany").mockImplementation(async (keys) => {
    if (keys.some((key) => key.startsWith("captures"))) await captureRead.promise;
    return getMany(keys);
  });

  await renderLibrary(device);
  expect(screen.getByRole("progressbar", { name: "Loading captures" })).toBeOnTheScreen();
  expect(screen.queryByText("No captures yet")).not.toBeOnTheScreen();
  await act(async () => captureRead.resolve());

  expect(await screen.findByRole("button", { name: /^Photo, 4:09 PM/ })).toBeOnTheScreen();
});

test("mounts a bounded number of rows for 2,000 captures", async () => {
  const { device, store } = await setUpStore();
  store.dispatch(capturesAdded(Array.from({ length: 2000 }, () => buildCapture())));

  await renderLibrary(device);

  expect(screen.getByText("2,000 captures")).toBeOnTheScreen();
  expect(getCaptureRows().length).toBeLessThan(60);
});
