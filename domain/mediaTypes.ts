import type { CaptureKind } from "../types/records";
import { getExtension } from "./fileNames";

export interface MediaType {
  kind: CaptureKind;
  mimeType: string;
}

const MEDIA_TYPES_BY_EXTENSION = new Map<string, MediaType>([
  ["jpg", { kind: "photo", mimeType: "image/jpeg" }],
  ["mp4", { kind: "video", mimeType: "video/mp4" }],
  ["mov", { kind: "video", mimeType: "video/quicktime" }],
  ["webm", { kind: "video", mimeType: "video/webm" }],
]);

/** Returns null for a file that a camera does not produce. */
export function getMediaType(fileName: string): MediaType | null {
  return MEDIA_TYPES_BY_EXTENSION.get(getExtension(fileName)) ?? null;
}
