import { File, type FileHandle, FileMode } from "expo-file-system";

import type { MediaMetadata } from "../types/records";

/** A box of the ISO base media file format, which MP4 and QuickTime share. Offsets enclose its payload. */
interface Box {
  type: string;
  startOffset: number;
  endOffset: number;
}

const BOX_HEADER_BYTES = 8;

function readView(handle: FileHandle, offset: number, byteCount: number): DataView {
  handle.offset = offset;
  const bytes = handle.readBytes(byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

function getFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

function readBox(handle: FileHandle, offset: number, parentEndOffset: number): Box {
  const view = readView(handle, offset, 2 * BOX_HEADER_BYTES);
  const type = getFourCharacterCode(view, 4);
  const size = view.getUint32(0);
  // A size of 1 means that a 64-bit size follows; 0 means that the box extends to the end.
  if (size === 1) return { type, startOffset: offset + 16, endOffset: offset + getUint64(view, 8) };
  return { type, startOffset: offset + 8, endOffset: size === 0 ? parentEndOffset : offset + size };
}

/** Returns the boxes reached from `parent` by following the types in `path`. */
function findBoxes(handle: FileHandle, parent: Box, path: readonly string[]): Box[] {
  const [type, ...remainingPath] = path;
  if (type === undefined) return [parent];

  const matches: Box[] = [];
  let offset = parent.startOffset;
  while (offset + BOX_HEADER_BYTES <= parent.endOffset) {
    const box = readBox(handle, offset, parent.endOffset);
    if (box.endOffset < box.startOffset || box.endOffset > parent.endOffset) break;
    if (box.type === type) matches.push(...findBoxes(handle, box, remainingPath));
    offset = box.endOffset;
  }
  return matches;
}

function readDurationMs(handle: FileHandle, root: Box): number | null {
  const [headerBox] = findBoxes(handle, root, ["moov", "mvhd"]);
  // An interrupted iOS recording stays fragmented, and its header covers only the first fragment.
  const isFragmented = findBoxes(handle, root, ["moov", "mvex"]).length > 0;
  if (headerBox === undefined || isFragmented) return null;

  const view = readView(handle, headerBox.startOffset, 32);
  const has64BitTimes = view.getUint8(0) === 1;
  const ticksPerSecond = view.getUint32(has64BitTimes ? 20 : 12);
  const tickCount = has64BitTimes ? getUint64(view, 24) : view.getUint32(16);
  return ticksPerSecond > 0 ? Math.round((tickCount / ticksPerSecond) * 1000) : null;
}

function hasAudioTrack(handle: FileHandle, root: Box): boolean {
  return findBoxes(handle, root, ["moov", "trak", "mdia", "hdlr"]).some(
    (box) => getFourCharacterCode(readView(handle, box.startOffset, 12), 8) === "soun",
  );
}

/**
 * Reads only box headers, whatever the file's size. expo-video cannot do this job on iOS: it lists only audio
 * tracks that have a language and a selection group, and a player takes the audio session from the camera.
 */
export function readMovieHeader(uri: string): Pick<MediaMetadata, "durationMs" | "hasAudio"> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    const root: Box = { type: "", startOffset: 0, endOffset: handle.size ?? 0 };
    return { durationMs: readDurationMs(handle, root), hasAudio: hasAudioTrack(handle, root) };
  } finally {
    handle.close();
  }
}
