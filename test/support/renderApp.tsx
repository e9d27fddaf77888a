import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";

import { App } from "../../App";
import { flushPromises } from "./flushPromises";
import type { TestDevice } from "./testDevice";

/** Mounts the real app, and resolves with a user once the first screen has replaced the splash screen. */
export async function renderApp(device: TestDevice) {
  await flushPromises();
  device.splashScreen.isVisible = true;
  render(<App device={device} />);
  await waitFor(() => expect(device.splashScreen.isVisible).toBe(false));
  await act(flushPromises);
  return userEvent.setup();
}

/** Unmounts the app and starts it again with only what `device` has stored. */
export async function relaunchApp(device: TestDevice) {
  await act(flushPromises);
  screen.unmount();
  return renderApp(device);
}
