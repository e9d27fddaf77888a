import type { StampNames } from "../domain/stamp";
import type { CaptureDraft } from "../types/records";
import { selectPresetById } from "./presetsSlice";
import { selectProjectById } from "./projectsSlice";
import type { RootState } from "./types";

/** Returns a new object on every call; use it with `shallowEqual`. */
export function selectCaptureNames(
  state: RootState,
  capture: Pick<CaptureDraft, "projectId" | "presetId" | "presetName">,
): StampNames {
  return {
    projectName: selectProjectById(state, capture.projectId)?.name ?? null,
    presetName: selectPresetById(state, capture.presetId)?.name ?? capture.presetName,
  };
}
