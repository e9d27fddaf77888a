import { getExtension } from "../domain/fileNames";
import { expandTemplate } from "../domain/fileNameTemplate";
import type { NameIndex } from "../domain/nameIndex";
import type { Capture, CaptureDraft, OriginalFile } from "../types/records";
import { selectCaptureNames } from "./captureSelectors";
import type { RootState } from "./types";

/** Returns the file name of `capture` before sanitizing, truncation and the clash suffix. */
export function selectExpandedName(state: RootState, capture: CaptureDraft, seq: number): string {
  const { takenAt, fieldValues } = capture;
  return expandTemplate(capture.filenameTemplate, {
    takenAt,
    fieldValues,
    seq,
    ...selectCaptureNames(state, capture),
  });
}

/** Reserves and returns the first free name for the capture's details. */
export function allocateCaptureName(
  state: RootState,
  nameIndex: NameIndex,
  capture: CaptureDraft & OriginalFile,
  seq: number,
): string {
  return nameIndex.allocateFileName(selectExpandedName(state, capture, seq), getExtension(capture.fileUri));
}

/** Returns the name for the details of `capture`, which replaces its current name in the index. */
export function regenerateFileName(state: RootState, nameIndex: NameIndex, capture: Capture): string {
  nameIndex.releaseFileName(capture.fileName);
  return allocateCaptureName(state, nameIndex, capture, capture.seq);
}

/** Allocates a file name and returns the capture's first record. */
export function createCaptureRecord(
  state: RootState,
  nameIndex: NameIndex,
  capture: CaptureDraft & OriginalFile,
  seq: number,
): Capture {
  return {
    ...capture,
    seq,
    fileName: allocateCaptureName(state, nameIndex, capture, seq),
    lastVerify: null,
    lastVerifiedAt: null,
    mismatchSha256: null,
    detailsEditedAt: null,
    revision: 1,
  };
}
