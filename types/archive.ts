import type { Capture, ComparePair, Preset, Project } from "./records";
import type { TaskProgress } from "./tasks";

export interface MeasuredCapture {
  capture: Capture;
  /** The original's current size on disk, which differs from `capture.sizeBytes` if the file changed or is gone. */
  fileSizeBytes: number;
}

/** The contents of one ZIP file. */
export interface ArchivePart {
  items: MeasuredCapture[];
  /** An upper bound of the ZIP file's size. */
  estimatedBytes: number;
}

/** The values that all parts of an archive share. */
export interface ArchiveContext {
  createdAt: string;
  partCount: number;
  projects: Project[];
  presets: Preset[];
  pairs: ComparePair[];
}

/** Reported while the files are written, so that progress also shows within a large video. */
export interface ArchiveProgress extends TaskProgress {
  writtenBytes: number;
  totalBytes: number;
}
