import type { Capture } from "../types/records";

/** Orders by instant, newest first; `seq` breaks a tie. */
export function sortNewestFirst(captures: readonly Capture[]): Capture[] {
  return captures
    .map((capture) => ({ capture, instantMs: Date.parse(capture.takenAt) }))
    .sort((a, b) => b.instantMs - a.instantMs || b.capture.seq - a.capture.seq)
    .map(({ capture }) => capture);
}

export function isNewer(capture: Capture, other: Capture): boolean {
  return (Date.parse(capture.takenAt) - Date.parse(other.takenAt) || capture.seq - other.seq) >= 0;
}
