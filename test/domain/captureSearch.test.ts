import { createCaptureSearch } from "../../domain/captureSearch";
import { buildCapture, buildPreset, buildProject } from "../support/builders";

const PROJECT = buildProject({ name: "Café Müller" });
const PRESET = buildPreset({ name: "Electrical" });
const CAPTURE = buildCapture({
  projectId: PROJECT.id,
  presetId: PRESET.id,
  presetName: "Wiring",
  note: "Owner’s new panel\n(200 A)",
  fieldValues: { room: "Mudroom", depth: "1.5" },
  fieldLabels: { room: "Room", depth: "Depth" },
  fileName: "20270108_Site_7.jpg",
  sha256: "9f86d081".padEnd(64, "e"),
});
const OTHER_CAPTURE = buildCapture({ fileName: "other.jpg", sha256: "0".repeat(64) });

function searchFor(query: string, presets = [PRESET]) {
  return createCaptureSearch([PROJECT], presets)([CAPTURE, OTHER_CAPTURE], query);
}

test.each([
  ["the note", "panel"],
  ["a field value", "mudroom"],
  ["the project, without its accents", "cafe muller"],
  ["the project, with decomposed accents", "cafe\u0301"],
  ["the preset, in another case", "ELECTRICAL"],
  ["the file name", "20270108_site_7.JPG"],
  ["the start of the hash", "9F86"],
  ["the whole hash", CAPTURE.sha256],
  ["the hash in groups, as it is displayed", "9F86D081 eeeeeeee ee"],
  ["a number as it was typed, with a trailing zero", "1.50"],
  ["a straight apostrophe", "owner's"],
  ["a number with a decimal comma", "1,5"],
  ["regular expression characters", "(200"],
  ["words from several details, in any order and spacing", "  mudroom   café pan "],
])("finds a capture by %s", (_description, query) => {
  expect(searchFor(query)).toEqual([CAPTURE]);
});

test.each([
  ["one of the words is absent", "panel roof"],
  ["the word is from the middle of the hash", "d081"],
  ["the hash prefix is shorter than four characters", "9f8"],
  ["the word is the preset's former name", "wiring"],
  ["the number is only part of a stored one", "001"],
  ["the word is the name of an absent value", "null"],
])("finds nothing if %s", (_description, query) => {
  expect(searchFor(query)).toEqual([]);
});

test("finds a capture by the name of its deleted preset", () => {
  expect(searchFor("wiring", [])).toEqual([CAPTURE]);
});

test("a blank query matches every capture", () => {
  expect(searchFor("  ")).toEqual([CAPTURE, OTHER_CAPTURE]);
});

test("an edited record is searched by its new text", () => {
  const searchCaptures = createCaptureSearch([PROJECT], [PRESET]);
  searchCaptures([CAPTURE], "panel");
  const editedCapture = { ...CAPTURE, note: "Roof" };

  expect(searchCaptures([editedCapture], "roof")).toEqual([editedCapture]);
  expect(searchCaptures([editedCapture], "panel")).toEqual([]);
});

test.each([
  ["Łazienka", "lazienka"],
  ["Sørensen", "sorensen"],
  ["Straße", "strasse"],
  ["kapı", "KAPI"],
])("finds the note %s by %s", (note, query) => {
  const capture = buildCapture({ note });

  expect(createCaptureSearch([], [])([capture], query)).toEqual([capture]);
});
