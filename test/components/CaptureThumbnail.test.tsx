import { render, screen, waitFor } from "@testing-library/react-native";

import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { DeviceServicesContext } from "../../hooks/useDeviceServices";
import { getThumbnailUri } from "../../services/mediaPaths";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

async function setUpCaptures() {
  const device = createTestDevice();
  const store = await launchStore(device);
  const [first, second] = [await addCapture(store, device), await addCapture(store, device)];
  const createTile = (capture) => (
    <DeviceServicesContext value={device}>
      <CaptureThumbnail capture={capture} hasCaption style={{ width: 100, height: 100 }} />
    </DeviceServicesContext>
  );
  return { device, first, second, createTile };
}

test("a recycled tile never shows the previous capture's picture", async () => {
  const { device, first, second, createTile } = await setUpCaptures();
  render(createTile(first));
  await screen.findByTestId("image-view");

  screen.rerender(createTile(second));

  expect(screen.queryByTestId("image-view")).not.toBeOnTheScreen();
  expect(await screen.findByTestId("image-view")).toHaveProp("source", {
    uri: getThumbnailUri(device, second.id),
  });
});

test("a thumbnail that was shown before appears in the first render", async () => {
  const { first, createTile } = await setUpCaptures();
  render(createTile(first));
  await screen.findByTestId("image-view");
  screen.unmount();

  render(createTile(first));

  expect(screen.getByTestId("image-view")).toBeOnTheScreen();
});

test("a purged thumbnail is rebuilt and shown", async () => {
  const { device, first, createTile } = await setUpCaptures();
  render(createTile(first));
  await screen.findByTestId("image-view");
  screen.unmount();
  await device.fileStore.remove(getThumbnailUri(device, first.id));

  render(createTile(first));

  await waitFor(() => expect(device.fileStore.hasFile(getThumbnailUri(device, first.id))).toBe(true));
  expect(await screen.findByTestId("image-view")).toBeOnTheScreen();
});

test("a missing original shows the missing-file tile", async () => {
  const { device, first, createTile } = await setUpCaptures();
  device.fileStore.deleteEntry(first.fileUri);

  render(createTile(first));

  expect(await screen.findByText("File missing")).toBeOnTheScreen();
});
