export type PaperSize = "letter" | "a4";

/** Empty text is omitted from the report. */
export interface CoverDetails {
  title: string;
  /** Null selects the newest After photo, or else the newest photo. */
  coverCaptureId: string | null;
  client: string;
  site: string;
  company: string;
  preparedBy: string;
}

export interface ReportOptions extends CoverDetails {
  hasCover: boolean;
  hasDetails: boolean;
  hasPairs: boolean;
  paper: PaperSize;
}

export interface ReportRequest {
  captureIds: readonly string[];
  /** Names the output file. Null for captures of no project, or of several. */
  projectId: string | null;
  options: ReportOptions;
  /** Ends with "/". */
  outputDirectoryUri: string;
}
