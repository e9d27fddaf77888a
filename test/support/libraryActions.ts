import { screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";
import type { TestDevice } from "./testDevice";

/** Launches the app and goes from the camera to the Library. */
export async function renderLibrary(device: TestDevice) {
  const user = await renderApp(device);
  await user.press(await screen.findByRole("button", { name: "Library" }));
  await screen.findByRole("heading", { name: "Library" });
  return user;
}

export function getCaptureRows() {
  return screen.queryAllByRole("button", { name: /^(Photo|Video), / });
}
