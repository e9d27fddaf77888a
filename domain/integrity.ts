import type { Capture, Verification, VerifyResult } from "../types/records";

export const INTEGRITY_DISCLAIMER =
  "This check is made on this phone. It is not legal proof, certification or a guarantee against alteration.";

export const HASH_SCOPE_NOTICE =
  "The fingerprint covers the file only. The time comes from this phone’s clock, and details can be edited.";

/** Shown wherever the time or the hash of a `recovered` capture appears. */
export const RECOVERED_LABEL = "Time estimated, fingerprint recorded later";

export const VERIFY_RESULT_LABELS: Record<VerifyResult, string> = {
  match: "Match",
  mismatch: "Mismatch",
  missing: "File missing",
};

export function getShortHash(sha256: string): string {
  return sha256.slice(0, 8);
}

/** `currentSha256` is null for a file that cannot be read. */
export function getVerifyResult(recordedSha256: string, currentSha256: string | null): VerifyResult {
  if (currentSha256 === null) return "missing";
  return currentSha256 === recordedSha256 ? "match" : "mismatch";
}

export function applyVerification(capture: Capture, verification: Verification): Capture {
  return {
    ...capture,
    lastVerify: verification.result,
    lastVerifiedAt: verification.verifiedAt,
    mismatchSha256: verification.result === "mismatch" ? verification.sha256 : null,
    revision: capture.revision + 1,
  };
}
