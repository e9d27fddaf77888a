import type { ExportJob } from "./records";
import type { ReportOptions } from "./report";
import type { StagedFile } from "./sharing";

interface ExportScope {
  /** Null for captures of no project, or of several. */
  projectId: string | null;
  captureIds: readonly string[];
}

export type ExportRequest = ExportScope & ({ type: "zip" } | { type: "pdf"; options: ReportOptions });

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

/** A done job whose output files still exist. */
export interface RecentExport {
  job: ExportJob;
  files: ExportFile[];
}
