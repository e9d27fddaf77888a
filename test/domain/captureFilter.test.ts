import { filterCaptures, hasCriteria, type CaptureFilter } from "../../domain/captureFilter";
import { buildCapture } from "../support/builders";

const CAPTURES = [
  buildCapture({
    id: "a",
    projectId: "kitchen",
    presetId: "wiring",
    tag: "after",
    takenAt: "2027-01-08T10:00:00.000-08:00",
  }),
  buildCapture({ id: "b", projectId: "kitchen", kind: "video", takenAt: "2027-01-07T10:00:00.000-08:00" }),
  buildCapture({
    id: "c",
    projectId: "kitchen",
    presetId: "wiring",
    tag: "before",
    takenAt: "2027-01-06T10:00:00.000-08:00",
  }),
  buildCapture({
    id: "d",
    projectId: "deck",
    presetId: "wiring",
    tag: "before",
    takenAt: "2027-01-05T10:00:00.000-08:00",
  }),
  buildCapture({ id: "e", takenAt: "2027-01-04T10:00:00.000-08:00" }),
];

function getMatchingIds(filter: CaptureFilter, captures = CAPTURES) {
  return filterCaptures(captures, filter).map(({ id }) => id);
}

test.each<[CaptureFilter, string[]]>([
  [{}, ["a", "b", "c", "d", "e"]],
  [{ kind: "photo" }, ["a", "c", "d", "e"]],
  [{ kind: "video" }, ["b"]],
  [{ projectId: "kitchen" }, ["a", "b", "c"]],
  [{ projectId: null }, ["e"]],
  [{ presetId: "wiring" }, ["a", "c", "d"]],
  [{ presetId: null }, ["b", "e"]],
  [{ tag: "before" }, ["c", "d"]],
  [{ tag: "after" }, ["a"]],
  [{ tag: null }, ["b", "e"]],
  [{ dayRange: { firstDay: "2027-01-05", lastDay: "2027-01-07" } }, ["b", "c", "d"]],
])("%j alone matches %j", (filter, expectedIds) => {
  expect(getMatchingIds(filter)).toEqual(expectedIds);
});

test("combined criteria match only the captures that meet all of them", () => {
  const dayRange = { firstDay: "2027-01-05", lastDay: "2027-01-08" };

  expect(
    getMatchingIds({ kind: "photo", projectId: "kitchen", presetId: "wiring", tag: "before", dayRange }),
  ).toEqual(["c"]);
  expect(getMatchingIds({ kind: "video", tag: "before" })).toEqual([]);
});

test("a day range includes both end days in each capture's own offset", () => {
  const captures = [
    buildCapture({ id: "dayAfter", takenAt: "2027-01-09T00:00:00.000+11:00" }),
    buildCapture({ id: "lastInstant", takenAt: "2027-01-08T23:59:59.999-08:00" }),
    buildCapture({ id: "firstInstant", takenAt: "2027-01-06T00:00:00.000+11:00" }),
    buildCapture({ id: "dayBefore", takenAt: "2027-01-05T23:59:59.999-08:00" }),
  ];

  const matchingIds = getMatchingIds(
    { dayRange: { firstDay: "2027-01-06", lastDay: "2027-01-08" } },
    captures,
  );

  expect(matchingIds).toEqual(["lastInstant", "firstInstant"]);
});

test("null is a criterion and undefined is not", () => {
  expect(hasCriteria({ projectId: null })).toBe(true);
  expect(hasCriteria({ projectId: undefined })).toBe(false);
});
