import { screen } from "@testing-library/react-native";

import type { CaptureDraft } from "../../types/records";
import { getCaptureRows, renderLibrary } from "./libraryActions";
import { createTestDevice, type TestDevice } from "./testDevice";
import { addCapture, launchStore } from "./testStore";
import { pressButton, type User } from "./userActions";

export const DISCLAIMER_PATTERN = /not legal proof, certification or a guarantee against alteration/;

/** Returns the 64 characters as the panel shows them. */
export function formatHashGroups(sha256: string) {
  return [0, 8, 16, 24, 32, 40, 48, 56].map((offset) => sha256.slice(offset, offset + 8)).join(" ");
}

/** Stores one capture per draft, a minute apart. Both lists are in the Library's order, newest first. */
export async function setUpCaptures(drafts: Partial<CaptureDraft>[] = [{}], device = createTestDevice()) {
  const store = await launchStore(device);
  const captures = [];
  for (const draft of [...drafts].reverse()) {
    captures.unshift(await addCapture(store, device, draft));
    device.clock.advanceBy(60_000);
  }
  return { device, store, captures, capture: captures[0] };
}

/** Launches the app and opens a Library row. */
export async function renderCaptureDetail(device: TestDevice, rowIndex = 0) {
  const user = await renderLibrary(device);
  await screen.findAllByRole("button", { name: /^(Photo|Video), / });
  await user.press(getCaptureRows()[rowIndex]);
  await screen.findByRole("heading", { name: "Integrity" });
  return user;
}

export async function editNote(user: User, note: string) {
  await pressButton(user, "Edit details");
  await user.paste(await screen.findByLabelText("Note"), note);
}
