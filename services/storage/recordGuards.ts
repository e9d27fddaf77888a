/**
 * Checks the fields without which a stored record would crash a screen. They are plain comparisons because
 * a schema library takes eight times as long as parsing the JSON on Hermes.
 */
import type {
  Capture,
  CaptureDraft,
  ComparePair,
  ExportJob,
  OriginalFile,
  Preset,
  Project,
  RetiredSeq,
  Settings,
} from "../../types/records";

type Fields = Record<string, unknown>;

export type SettingsRecord = Settings & { id: "settings" };

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;
const SHA256_LENGTH = 64;

export function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

function hasId(value: unknown): value is Fields {
  return isObject(value) && typeof value.id === "string";
}

function isLocation(value: unknown): boolean {
  return isObject(value) && typeof value.lat === "number" && typeof value.lon === "number";
}

export function isHashedDraft(value: unknown): value is CaptureDraft & OriginalFile & Fields {
  return (
    hasId(value) &&
    (value.kind === "photo" || value.kind === "video") &&
    typeof value.takenAt === "string" &&
    TIMESTAMP_PATTERN.test(value.takenAt) &&
    typeof value.fileUri === "string" &&
    typeof value.sha256 === "string" &&
    value.sha256.length === SHA256_LENGTH &&
    typeof value.hashRecordedAt === "string" &&
    typeof value.filenameTemplate === "string" &&
    (value.projectId === null || typeof value.projectId === "string") &&
    (value.note === null || typeof value.note === "string") &&
    (value.location === null || isLocation(value.location)) &&
    isObject(value.fieldValues) &&
    isObject(value.fieldLabels)
  );
}

export function isCapture(value: unknown): value is Capture {
  return (
    isHashedDraft(value) &&
    typeof value.fileName === "string" &&
    typeof value.seq === "number" &&
    typeof value.revision === "number"
  );
}

export function isProject(value: unknown): value is Project {
  return hasId(value) && typeof value.name === "string" && Array.isArray(value.workFields);
}

export function isPreset(value: unknown): value is Preset {
  return (
    hasId(value) &&
    typeof value.name === "string" &&
    typeof value.filenameTemplate === "string" &&
    isObject(value.fieldValues) &&
    isObject(value.fieldLabels)
  );
}

export function isComparePair(value: unknown): value is ComparePair {
  return hasId(value) && typeof value.beforeId === "string" && typeof value.afterId === "string";
}

export function isExportJob(value: unknown): value is ExportJob {
  return hasId(value) && typeof value.createdAt === "string" && Array.isArray(value.captureIds);
}

export function isRetiredSeq(value: unknown): value is RetiredSeq {
  return hasId(value) && typeof value.seq === "number";
}

export function isSettingsRecord(value: unknown): value is SettingsRecord {
  return (
    hasId(value) &&
    Array.isArray(value.stampFields) &&
    typeof value.defaultTemplate === "string" &&
    typeof value.dateFormat === "string"
  );
}
