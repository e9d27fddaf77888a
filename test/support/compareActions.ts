import { act, screen } from "@testing-library/react-native";

import { selectPairs } from "../../store/pairsSlice";
import type { CaptureDraft } from "../../types/records";
import { renderCaptureDetail, setUpCaptures } from "./captureDetailActions";
import { flushPromises } from "./flushPromises";
import type { TestDevice } from "./testDevice";
import { launchStore } from "./testStore";
import { pressButton, type User } from "./userActions";

/** CanvasKit takes seconds to draw and encode a composite on a busy machine. */
const RENDER_TIMEOUT_MS = 40_000;

export const BEFORE_SLOT_NAME = "Before photo, Jan 6, 2027, 8:20 AM";
export const AFTER_SLOT_NAME = "After photo, Jan 8, 2027, 2:15 PM";

/** Stores a tagged After and Before photo, and then `olderDrafts`, in the Library's order. */
export async function setUpTaggedPhotos(olderDrafts: Partial<CaptureDraft>[] = []) {
  const { device, store, captures } = await setUpCaptures([
    { tag: "after", takenAt: "2027-01-08T14:15:00.000-08:00" },
    { tag: "before", takenAt: "2027-01-06T08:20:00.000-08:00" },
    ...olderDrafts,
  ]);
  return { device, store, after: captures[0], before: captures[1] };
}

export async function openCompare(user: User) {
  await pressButton(user, "Before/After");
  await pressButton(user, /^Compare, /);
  await screen.findByRole("heading", { name: "Compare" });
}

/** Launches the app and opens Compare from a Library row's Capture Detail. */
export async function renderCompare(device: TestDevice, rowIndex = 0) {
  const user = await renderCaptureDetail(device, rowIndex);
  await openCompare(user);
  return user;
}

export function findExportResult(heading = "Your image is ready") {
  return screen.findByRole("heading", { name: heading }, { timeout: RENDER_TIMEOUT_MS });
}

export async function exportImage(user: User, expectedHeading?: string) {
  await pressButton(user, "Export image");
  await findExportResult(expectedHeading);
}

/** Resolves with the pairs that a new launch finds. */
export async function readStoredPairs(device: TestDevice) {
  await act(flushPromises);
  return selectPairs((await launchStore(device)).getState());
}
