/** The stored records. A change to one of these types is a change to the stored format. */

export type WorkFieldType = "text" | "number" | "choice";

export interface WorkFieldDef {
  /** Derived from the field's first label; a rename does not change it. */
  key: string;
  label: string;
  type: WorkFieldType;
  choices: string[] | null;
  defaultValue: string | null;
}

export interface Project {
  id: string;
  name: string;
  client: string | null;
  siteAddress: string | null;
  workFields: WorkFieldDef[];
  createdAt: string;
  updatedAt: string;
  archived: boolean;
}

/** Work field values and their labels, both by field key. Empty values are omitted. */
export interface LabeledValues {
  fieldValues: Record<string, string>;
  fieldLabels: Record<string, string>;
}

export interface Preset extends LabeledValues {
  id: string;
  name: string;
  /** Null for a global preset. */
  projectId: string | null;
  category: string | null;
  filenameTemplate: string;
  createdAt: string;
}

export interface LocationFix {
  lat: number;
  lon: number;
  /** Null when the platform reports no usable accuracy. */
  accuracyM: number | null;
  altitudeM: number | null;
  fixAt: string;
}

export type CaptureKind = "photo" | "video";
export type CaptureTag = "before" | "after";
export type VerifyResult = "match" | "mismatch" | "missing";

/** The values that a shutter press fixes. */
export interface CaptureDraft extends LabeledValues {
  id: string;
  kind: CaptureKind;
  /** ISO 8601 with the device's UTC offset, such as `2027-01-08T16:09:07.000-08:00`. */
  takenAt: string;
  projectId: string | null;
  presetId: string | null;
  /** The preset's name when it was applied, for use after the preset is deleted. */
  presetName: string | null;
  /** The template that `fileName` is regenerated from. */
  filenameTemplate: string;
  note: string | null;
  location: LocationFix | null;
  tag: CaptureTag | null;
}

/** Upright dimensions in pixels; both are 0 if the file could not be parsed. */
export interface MediaMetadata {
  width: number;
  height: number;
  durationMs: number | null;
  hasAudio: boolean;
}

/** The properties of a stored original. Nothing changes them after they are recorded. */
export interface OriginalFile extends MediaMetadata {
  /** Relative to the document directory, whose absolute path changes on an iOS update. */
  fileUri: string;
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  hashRecordedAt: string;
  /** True if recovery found no sidecar: `takenAt` is the file's modification time and the hash was recorded later. */
  recovered: boolean;
}

export interface Capture extends CaptureDraft, OriginalFile {
  fileName: string;
  seq: number;
  lastVerify: VerifyResult | null;
  lastVerifiedAt: string | null;
  /** The file's hash at the last verification, if that was a mismatch. */
  mismatchSha256: string | null;
  /** The last change of the details after "Add details". */
  detailsEditedAt: string | null;
  /** Incremented on every change; of two stored copies, the higher revision wins. */
  revision: number;
}

export interface ComparePair {
  id: string;
  /** The project of the After capture. */
  projectId: string | null;
  beforeId: string;
  afterId: string;
  title: string | null;
  createdAt: string;
}

export type ExportType = "pdf" | "zip";

export interface ExportJob {
  id: string;
  type: ExportType;
  projectId: string | null;
  captureIds: string[];
  status: "queued" | "building" | "done" | "failed" | "cancelled";
  /** The directory of the job's output files, relative to the cache directory. */
  outputUri: string | null;
  error: string | null;
  createdAt: string;
}

/** The highest `seq` that left a project's day by a delete or a move, so that it is not reused. */
export interface RetiredSeq {
  /** The key from `getSeqKey`. */
  id: string;
  seq: number;
}

export type StampField = "dateTime" | "location" | "project" | "preset" | "workFields" | "note" | "hash";

/** A date-fns format string. */
export type DateFormat = "MMM d, yyyy" | "d MMM yyyy" | "MM/dd/yyyy" | "dd/MM/yyyy" | "yyyy-MM-dd";

export type LibraryLayout = "timeline" | "grid";

/**
 * "Keep for the next photos": applies only while the active project and the day are the same. A field that the
 * user emptied is kept as an empty value, which overrides its default.
 */
export interface KeptDetails extends LabeledValues {
  tag: CaptureTag | null;
  projectId: string | null;
  /** `YYYY-MM-DD`. */
  day: string;
}

export interface Settings {
  locationEnabled: boolean;
  stampFields: StampField[];
  defaultTemplate: string;
  videoAudio: boolean;
  dateFormat: DateFormat;
  activeProjectId: string | null;
  activePresetId: string | null;
  askForDetails: boolean;
  keptDetails: KeptDetails | null;
  libraryLayout: LibraryLayout;
  reportCompany: string;
  reportPreparedBy: string;
}

/** The outcome of hashing one original again. */
export interface Verification {
  captureId: string;
  result: VerifyResult;
  /** The file's current hash; null if the file is missing. */
  sha256: string | null;
  verifiedAt: string;
}
