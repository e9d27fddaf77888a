import { act, screen, type userEvent } from "@testing-library/react-native";

import { selectAllCaptures } from "../../store/capturesSlice";
import { flushPromises } from "./flushPromises";
import type { TestDevice } from "./testDevice";
import { launchStore } from "./testStore";

type User = ReturnType<typeof userEvent.setup>;

export function getShutter() {
  return screen.getByRole("button", { name: "Take photo" });
}

export async function pressShutter(user: User, pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) await user.press(getShutter());
}

export function findDetailsSheet() {
  return screen.findByRole("heading", { name: "Add details" });
}

export function queryDetailsSheet() {
  return screen.queryByRole("heading", { name: "Add details" });
}

/** Presses the shutter, and resolves once the photo is saved and "Add details" is open. */
export async function capturePhoto(user: User) {
  await pressShutter(user);
  await findDetailsSheet();
}

/** Resolves with the captures that a new launch finds, oldest first. */
export async function readStoredCaptures(device: TestDevice) {
  await act(flushPromises);
  return [...selectAllCaptures((await launchStore(device)).getState())].reverse();
}
