import type { SharedFile } from "./device";
import type { StampField } from "./records";

export type ShareAction = "share" | "save";
export type PhotoVariant = "stamped" | "original";

export interface ShareOptions {
  action: ShareAction;
  /** Videos are always sent as originals. */
  photoVariant: PhotoVariant;
  stampFields: readonly StampField[];
}

/** A copy in the cache directory, under the name that recipients see. */
export interface StagedFile extends SharedFile {
  fileName: string;
}

export type SkipReason = "missing" | "decodeFailed" | "copyFailed";

export interface SkippedFile {
  fileName: string;
  reason: SkipReason;
}

export interface StagingResult {
  stagedFiles: StagedFile[];
  skippedFiles: SkippedFile[];
}
