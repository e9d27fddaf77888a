import type { IconName } from "../../../components/Icon";
import { VERIFY_RESULT_STYLES } from "../../../components/verifyResultStyles";
import type { Tone } from "../../../constants/tones";
import { RECOVERED_LABEL, VERIFY_RESULT_LABELS } from "../../../domain/integrity";
import type { Capture, VerifyResult } from "../../../types/records";

export type PanelStatus = VerifyResult | "unchecked" | "checking";

interface StatusContent {
  title: string;
  sentence: string;
  tone: Tone;
  /** Null shows a spinner. */
  icon: IconName | null;
}

export const STATUS_CONTENT: Record<PanelStatus, StatusContent> = {
  unchecked: {
    title: "Recorded",
    sentence: "Verify reads the file again and compares it with its recorded fingerprint.",
    tone: "info",
    icon: "fingerprint",
  },
  checking: {
    title: "Checking…",
    sentence: "The file is being compared with its recorded fingerprint.",
    tone: "info",
    icon: null,
  },
  match: {
    ...VERIFY_RESULT_STYLES.match,
    title: VERIFY_RESULT_LABELS.match,
    sentence: "The file is the same as when its fingerprint was recorded.",
    // The strip draws its own circle.
    icon: "check-bold",
  },
  mismatch: {
    ...VERIFY_RESULT_STYLES.mismatch,
    title: VERIFY_RESULT_LABELS.mismatch,
    sentence: "The file is not the same as when its fingerprint was recorded.",
  },
  missing: {
    ...VERIFY_RESULT_STYLES.missing,
    title: VERIFY_RESULT_LABELS.missing,
    sentence: "The file can’t be read, but its details and fingerprint are still here.",
  },
};

export function getPanelStatus(capture: Capture, isChecking: boolean): PanelStatus {
  return isChecking ? "checking" : (capture.lastVerify ?? "unchecked");
}

export function formatStatusAnnouncement(status: PanelStatus, { recovered }: Capture): string {
  const { title, sentence } = STATUS_CONTENT[status];
  if (status === "checking") return title;
  const statusText =
    status === "unchecked" ? "Fingerprint recorded, not checked yet." : `${title}. ${sentence}`;
  return recovered ? `${statusText} ${RECOVERED_LABEL}.` : statusText;
}
