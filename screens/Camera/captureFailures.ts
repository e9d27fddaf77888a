import { formatCount } from "../../domain/text";
import type { CaptureKind } from "../../types/records";

export interface CaptureFailure {
  kind: CaptureKind;
  /** "capture": the camera delivered no file. "save": the file was not saved, and the next launch recovers it. */
  step: "capture" | "save";
}

export const CAPTURE_VERBS: Record<CaptureKind, string> = { photo: "taken", video: "recorded" };

function describeFailuresOfKind(failures: readonly CaptureFailure[], kind: CaptureKind): string[] {
  const steps = failures.filter((failure) => failure.kind === kind).map(({ step }) => step);
  const notSavedCount = steps.filter((step) => step === "save").length;
  const notCapturedCount = steps.length - notSavedCount;
  const sentences: string[] = [];
  if (notCapturedCount > 0) {
    sentences.push(`${formatCount(notCapturedCount, kind)} couldn’t be ${CAPTURE_VERBS[kind]}. Try again.`);
  }
  if (notSavedCount > 0) {
    sentences.push(
      `${formatCount(notSavedCount, kind)} couldn’t be saved. Chalkline will try to recover ${notSavedCount === 1 ? "it" : "them"} the next time it starts.`,
    );
  }
  return sentences;
}

/** Returns an empty string if there are no failures. */
export function describeFailures(failures: readonly CaptureFailure[]): string {
  return [...describeFailuresOfKind(failures, "photo"), ...describeFailuresOfKind(failures, "video")].join(
    " ",
  );
}
