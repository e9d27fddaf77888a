import { File, Paths } from "expo-file-system";

import { readMovieHeader } from "../../adapters/movieHeader";

const encodeWords = (...words: number[]) =>
  Buffer.from(words.map((word) => word.toString(16).padStart(8, "0")).join(""), "hex");

function buildBox(type: string, ...parts: Buffer[]) {
  const payload = Buffer.concat(parts);
  return Buffer.concat([encodeWords(payload.length + 8), Buffer.from(type), payload]);
}

const buildTrack = (handlerType: string) =>
  buildBox("trak", buildBox("mdia", buildBox("hdlr", encodeWords(0, 0), Buffer.from(handlerType))));

/** Version 0: 7,500 ticks at 600 a second. */
const MOVIE_HEADER = buildBox("mvhd", encodeWords(0, 0, 0, 600, 7500), Buffer.alloc(80));
const MEDIA_DATA = buildBox("mdat", Buffer.from("soun moov mvex"));

function readBoxes(...boxes: Buffer[]) {
  const file = new File(Paths.cache, "video.mp4");
  file.write(Uint8Array.from(Buffer.concat(boxes)));
  return readMovieHeader(file.uri);
}

test("reads the duration of a silent video", () => {
  const movie = buildBox("moov", MOVIE_HEADER, buildTrack("vide"));

  expect(readBoxes(MEDIA_DATA, movie)).toEqual({ durationMs: 12_500, hasAudio: false });
});

test("finds an audio track after other tracks", () => {
  const movie = buildBox("moov", MOVIE_HEADER, buildTrack("vide"), buildTrack("meta"), buildTrack("soun"));

  expect(readBoxes(movie, MEDIA_DATA).hasAudio).toBe(true);
});

test("skips media data that has a 64-bit size", () => {
  const mediaData = Buffer.concat([encodeWords(1), Buffer.from("mdat"), encodeWords(0, 20, 0)]);

  expect(readBoxes(mediaData, buildBox("moov", MOVIE_HEADER)).durationMs).toBe(12_500);
});

test("reads a version 1 header", () => {
  const header = buildBox("mvhd", encodeWords(0x01000000, 0, 0, 0, 0, 10_000, 0, 25_000), Buffer.alloc(80));

  expect(readBoxes(buildBox("moov", header)).durationMs).toBe(2500);
});

test("leaves the duration of a fragmented video unknown", () => {
  expect(readBoxes(buildBox("moov", MOVIE_HEADER, buildBox("mvex"))).durationMs).toBeNull();
});

test.each([
  ["an empty file", Buffer.alloc(0)],
  ["a truncated file", buildBox("moov", MOVIE_HEADER).subarray(0, 20)],
  ["a box smaller than its header", Buffer.concat([encodeWords(1), Buffer.from("mdat"), encodeWords(0, 0)])],
])("finds nothing in %s", (_description, bytes) => {
  expect(readBoxes(bytes)).toEqual({ durationMs: null, hasAudio: false });
});
