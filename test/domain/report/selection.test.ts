import { getDefaultPaper } from "../../../domain/report/paper";
import { chooseCoverCapture, listUnpairedPhotos, sortForReport } from "../../../domain/report/selection";
import { buildCapture, buildPair } from "../../support/builders";

const afterPhoto = buildCapture({ tag: "after", takenAt: "2027-01-07T09:00:00.000-08:00" });
const beforePhoto = buildCapture({ tag: "before", takenAt: "2027-01-06T09:00:00.000-08:00" });
const newestPhoto = buildCapture({ takenAt: "2027-01-08T09:00:00.000-08:00" });

test.each([
  ["the chosen photo", [afterPhoto, beforePhoto], beforePhoto.id, beforePhoto],
  ["the newest After photo by default", [newestPhoto, afterPhoto], null, afterPhoto],
  ["the newest photo if the chosen one is absent", [beforePhoto, newestPhoto], afterPhoto.id, newestPhoto],
  [
    "no video or missing file",
    [buildCapture({ kind: "video" }), buildCapture({ lastVerify: "missing" })],
    null,
    null,
  ],
])("puts %s on the cover", (_name, captures, coverCaptureId, expected) => {
  expect(chooseCoverCapture(captures, coverCaptureId)).toBe(expected);
});

test("orders by the capture's own day before the instant", () => {
  const inTokyo = buildCapture({ takenAt: "2027-01-09T01:00:00.000+09:00" });

  expect(sortForReport([inTokyo, newestPhoto, beforePhoto])).toEqual([beforePhoto, newestPhoto, inTokyo]);
});

test("lists only the tagged photos that belong to no pair", () => {
  const pairs = [buildPair({ beforeId: beforePhoto.id })];

  expect(listUnpairedPhotos(pairs, [beforePhoto, afterPhoto, newestPhoto])).toEqual([afterPhoto]);
});

test.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["PL", "a4"],
  [null, "letter"],
])("defaults to the paper of region %s", (regionCode, expected) => {
  expect(getDefaultPaper(regionCode)).toBe(expected);
});
