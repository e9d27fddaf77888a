import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pressShutter } from "../../support/cameraActions";
import { renderApp } from "../../support/renderApp";
import { createTestDevice } from "../../support/testDevice";
import { pressButton } from "../../support/userActions";

async function setUpCamera() {
  const device = createTestDevice();
  const user = await renderApp(device);
  return { device, user, getProps: device.camera.getViewfinderProps };
}

async function pinchTo(scale: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("viewfinder-pinch"), [
      { scale: 1 },
      { scale: 1 },
      { scale },
      { scale },
    ]),
  );
}

test("stays 3:4 when the bars leave less than the full height", async () => {
  await setUpCamera();
  const frame = screen.getByTestId("viewfinder-frame");

  fireEvent(frame, "layout", { nativeEvent: { layout: { width: 360, height: 440 } } });

  expect(StyleSheet.flatten(frame.props.style)).toEqual({ width: 330, height: 440 });
});

test("the flash cycles through auto, on and off", async () => {
  const { user, getProps } = await setUpCamera();
  const flashModes = [];

  for (const name of ["Flash: auto", "Flash: on", "Flash: off"]) {
    await pressButton(user, name);
    flashModes.push(getProps()?.flash);
  }

  expect(flashModes).toEqual(["on", "off", "auto"]);
});

test("flipping the camera resets the zoom", async () => {
  const { user, getProps } = await setUpCamera();
  await pressButton(user, "Zoom in");

  await pressButton(user, "Switch to front camera");

  expect(getProps()).toMatchObject({ facing: "front", zoom: 0 });
});

test("the camera cannot be flipped while a photo is pending", async () => {
  const { device, user } = await setUpCamera();
  device.camera.pauseCaptures();

  await pressShutter(user);

  expect(screen.getByRole("button", { name: "Switch to front camera" })).toBeDisabled();
});

test("the zoom buttons step in and back out", async () => {
  const { user, getProps } = await setUpCamera();

  await pressButton(user, "Zoom in");
  expect(getProps()?.zoom).toBeGreaterThan(0);
  await pressButton(user, "Zoom out");

  expect(getProps()?.zoom).toBe(0);
});

test.each([
  [0.5, 0],
  [2, 0.2],
  [1000, 1],
])("a pinch by %d gives a zoom of %d", async (scale, expectedZoom) => {
  const { getProps } = await setUpCamera();

  await pinchTo(scale);

  expect(getProps()?.zoom).toBe(expectedZoom);
});
