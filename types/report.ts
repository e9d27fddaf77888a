import type { PixelSize } from "./media";
import type { Capture, DateFormat } from "./records";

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

/** A downsized, upright JPEG. */
export interface ReportImage extends PixelSize {
  base64: string;
}

export interface ReportEntry {
  /** Holds the result of the report's own verification. */
  capture: Capture;
  /** Counts from 1, in the report's order. */
  number: number;
  image: ReportImage;
  /** Null unless the report's captures belong to several projects. */
  projectName: string | null;
  presetName: string | null;
}

export interface ReportPair {
  title: string | null;
  before: ReportEntry;
  after: ReportEntry;
}

/** Everything that a report shows. */
export interface Report {
  options: ReportOptions;
  createdAt: string;
  timeFormat: { dateFormat: DateFormat; uses24HourClock: boolean };
  hasLocation: boolean;
  cover: Pick<ReportEntry, "capture" | "image"> | null;
  pairs: ReportPair[];
  /** In the order of `sortForReport`. */
  entries: ReportEntry[];
  skippedCaptures: Capture[];
}

/** TrueType files as base64. */
export type ReportFonts = Record<"regular" | "semiBold" | "mono", string>;
