import { screen } from "@testing-library/react-native";

import type { CaptureDraft } from "../../types/records";
import { renderApp } from "./renderApp";
import { createTestDevice, type TestDevice } from "./testDevice";
import { addCapture, launchStore, type TestStore } from "./testStore";
import { getButton, pressButton, type User } from "./userActions";

/** Launches the app and goes from the camera to the Library. */
export async function renderLibrary(device: TestDevice) {
  const user = await renderApp(device);
  await pressButton(user, "Library");
  await screen.findByRole("heading", { name: "Library" });
  return user;
}

export function getCaptureRows() {
  return screen.queryAllByRole("button", { name: /^(Photo|Video), / });
}

export async function chooseMenuItem(user: User, name: string) {
  await user.press(getButton("More options"));
  await user.press(await screen.findByRole("menuitem", { name }));
}

/** Saves one capture for each of `drafts`, by default at 9:01 AM, 9:02 AM and so on, and opens the Library. */
export async function openLibraryWith(
  drafts: Partial<CaptureDraft>[],
  prepareStore?: (store: TestStore) => void,
) {
  const device = createTestDevice();
  const store = await launchStore(device);
  prepareStore?.(store);
  const captures = [];
  for (const [index, draft] of drafts.entries()) {
    captures.push(
      await addCapture(store, device, { takenAt: `2027-01-08T09:0${index + 1}:00.000-08:00`, ...draft }),
    );
  }
  const user = await renderLibrary(device);
  const pressControl = async (role: string, name: string | RegExp) =>
    user.press(await screen.findByRole(role, { name }));
  return {
    device,
    captures,
    user,
    pressControl,
    startSelection: () => chooseMenuItem(user, "Select"),
    pressButton: (name: string | RegExp) => pressButton(user, name),
  };
}

/** Returns the times of the listed captures, such as "9:01", in their order. */
export function getListedTimes() {
  return screen.queryAllByText(/^\d+:\d+ [AP]M$/).map((text) => text.props.children.slice(0, -3));
}
