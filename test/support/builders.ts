import type { Capture, ComparePair, LocationFix, Preset, Project, WorkFieldDef } from "../../types/records";
import { computeSha256 } from "./sha256";

/** The fake clock's initial time. */
const DEFAULT_TIMESTAMP = "2027-01-08T16:09:07.000-08:00";
const DEFAULT_TEMPLATE = "{date:YYYYMMDD}_{project}_{seq}";

let recordCount = 0;

function createRecordId(prefix: string) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

/** Builds a record only; `addCapture` also stores a file. */
export function buildCapture(overrides: Partial<Capture> = {}): Capture {
  const { id = createRecordId("capture"), kind = "photo", takenAt = DEFAULT_TIMESTAMP } = overrides;
  const isVideo = kind === "video";
  const extension = isVideo ? "mp4" : "jpg";
  return {
    id,
    kind,
    takenAt,
    projectId: null,
    presetId: null,
    presetName: null,
    filenameTemplate: DEFAULT_TEMPLATE,
    fieldValues: {},
    fieldLabels: {},
    note: null,
    location: null,
    tag: null,
    fileUri: `media/${id}.${extension}`,
    fileName: `${id}.${extension}`,
    mimeType: isVideo ? "video/mp4" : "image/jpeg",
    sizeBytes: 1000,
    width: 300,
    height: 400,
    durationMs: isVideo ? 3000 : null,
    hasAudio: false,
    sha256: computeSha256(id),
    hashRecordedAt: takenAt,
    recovered: false,
    seq: 1,
    lastVerify: null,
    lastVerifiedAt: null,
    mismatchSha256: null,
    detailsEditedAt: null,
    revision: 1,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: createRecordId("project"),
    name: "Kitchen Remodel",
    client: null,
    siteAddress: null,
    workFields: [],
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    archived: false,
    ...overrides,
  };
}

export function buildWorkField(overrides: Partial<WorkFieldDef> = {}): WorkFieldDef {
  return { key: "room", label: "Room", type: "text", choices: null, defaultValue: null, ...overrides };
}

export function buildPreset(overrides: Partial<Preset> = {}): Preset {
  return {
    id: createRecordId("preset"),
    name: "Electrical",
    projectId: null,
    category: null,
    fieldValues: {},
    fieldLabels: {},
    filenameTemplate: DEFAULT_TEMPLATE,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildPair(overrides: Partial<ComparePair> = {}): ComparePair {
  return {
    id: createRecordId("pair"),
    projectId: null,
    beforeId: createRecordId("capture"),
    afterId: createRecordId("capture"),
    title: null,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 45.52306,
    lon: -122.67648,
    accuracyM: 5,
    altitudeM: null,
    fixAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
