import type { Tone } from "../constants/tones";
import type { VerifyResult } from "../types/records";
import type { IconName } from "./Icon";

export const VERIFY_RESULT_STYLES: Record<VerifyResult, { icon: IconName; tone: Tone }> = {
  match: { icon: "check-circle", tone: "success" },
  mismatch: { icon: "alert", tone: "error" },
  missing: { icon: "file-question-outline", tone: "warning" },
};
