import { act, screen, waitFor } from "@testing-library/react-native";

import { selectAllCaptures } from "../../store/capturesSlice";
import { flushPromises } from "./flushPromises";
import type { TestDevice } from "./testDevice";
import { launchStore } from "./testStore";
import { getButton, pressButton, type User } from "./userActions";

export function getShutter() {
  return getButton("Take photo");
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

/** Switches to video mode, and resolves once the camera is recording. */
export async function startRecording(user: User, device: TestDevice) {
  await user.press(screen.getByRole("radio", { name: "Video" }));
  await user.press(getButton("Start recording"));
  await waitFor(() => expect(device.camera.isRecording()).toBe(true));
}

/** Resolves once the video is saved and "Add details" is open. */
export async function stopRecording(user: User) {
  await user.press(getButton("Stop recording"));
  await findDetailsSheet();
}

/** Opens the picker of `kind` from the camera or from Edit details, and chooses `optionName`. */
export async function pickOption(user: User, kind: "Project" | "Preset", optionName: string) {
  await pressButton(user, new RegExp(`^${kind}[:,] `));
  await user.press(await screen.findByRole("radio", { name: new RegExp(`^${optionName}, `) }));
}

/** Resolves with the captures that a new launch finds, oldest first. */
export async function readStoredCaptures(device: TestDevice) {
  await act(flushPromises);
  return [...selectAllCaptures((await launchStore(device)).getState())].reverse();
}
