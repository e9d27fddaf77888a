import type { StagedFile } from "./sharing";

export interface ExportFile extends StagedFile {
  sizeBytes: number;
}

/** The result of building a report or an archive. */
export interface ExportOutput {
  /** Empty if every capture was skipped. */
  files: ExportFile[];
  includedIds: string[];
  /** Captures whose original is missing or, in a report, does not decode. */
  skippedIds: string[];
  /** The included captures whose original no longer matches its recorded hash. */
  mismatchedIds: string[];
  /** Null for an archive. */
  pageCount: number | null;
}
