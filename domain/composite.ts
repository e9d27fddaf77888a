import type { CaptureTag } from "../types/records";
import { createUniqueFileName } from "./fileNames";
import type { PairPhotos } from "./pairs";
import { getStampContent, type StampContent } from "./stamp";
import { formatCompactDay, getDay, type TimeFormat } from "./timestamps";

export interface CompositeContent {
  fileName: string;
  /** Empty if the pair has neither a title nor a project. */
  heading: string;
  stamps: Record<CaptureTag, StampContent | null>;
}

const NO_NAMES = { projectName: null, presetName: null };

/** The stamps show only the time, so that a composite never discloses a location. */
export function getCompositeContent(
  { before, after }: PairPhotos,
  projectName: string | null,
  title: string | null,
  timeFormat: TimeFormat,
): CompositeContent {
  const names = [projectName, title].filter((name) => name !== null);
  // The names come last, because the length limit cuts the end.
  const baseName = [formatCompactDay(getDay(after.takenAt)), "Before-After", ...names].join("_");
  return {
    fileName: createUniqueFileName(baseName, "jpg"),
    heading: names.join(" · ").replace(/\s+/g, " "),
    stamps: {
      before: getStampContent(before, NO_NAMES, ["dateTime"], timeFormat),
      after: getStampContent(after, NO_NAMES, ["dateTime"], timeFormat),
    },
  };
}
