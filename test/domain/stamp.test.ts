import { RECOVERED_LABEL } from "../../domain/integrity";
import { getStampContent, type StampNames, type StampSubject } from "../../domain/stamp";
import type { StampField } from "../../types/records";
import { buildCapture, buildFix } from "../support/builders";

const NAMES = { projectName: "Kitchen Remodel", presetName: "Electrical" };
const TIME_FORMAT = { dateFormat: "MMM d, yyyy", uses24HourClock: false } as const;
const CAPTURE = buildCapture({
  takenAt: "2027-01-08T16:09:07.000-08:00",
  location: buildFix({ lat: 45.52306, lon: -122.67648, accuracyM: 5 }),
  fieldValues: { room: "Kitchen", circuit: "14" },
  fieldLabels: { room: "Room", circuit: "Circuit" },
  note: "GFCI box",
  sha256: "3f9a11c2".padEnd(64, "0"),
});

function getLineTexts(
  fields: StampField[],
  overrides: Partial<StampSubject> = {},
  names: StampNames = NAMES,
) {
  return getStampContent({ ...CAPTURE, ...overrides }, names, fields, TIME_FORMAT)?.lines.map(
    (line) => line.text,
  );
}

test("shows the time, date and UTC offset in the capture's own offset", () => {
  const content = getStampContent(CAPTURE, NAMES, ["dateTime"], TIME_FORMAT);

  expect(content).toEqual({
    clock: { time: "4:09", period: "PM", date: "Jan 8, 2027", utcOffset: "UTC−08:00" },
    lines: [],
  });
});

test("follows a 24-hour clock and the chosen date format", () => {
  const content = getStampContent(CAPTURE, NAMES, ["dateTime"], {
    dateFormat: "dd/MM/yyyy",
    uses24HourClock: true,
  });

  expect(content?.clock).toMatchObject({ time: "16:09", period: null, date: "08/01/2027" });
});

test.each<[StampField, string]>([
  ["project", "Kitchen Remodel"],
  ["location", "45.52306, −122.67648 ±5 m"],
  ["preset", "Electrical"],
  ["workFields", "Room: Kitchen · Circuit: 14"],
  ["note", "GFCI box"],
  ["hash", "Original’s fingerprint 3f9a11c2"],
])("shows only the %s when it is the only field", (field, expectedText) => {
  expect(getLineTexts([field])).toEqual([expectedText]);
});

test("orders the lines regardless of the order in which the fields were chosen", () => {
  expect(getLineTexts(["note", "preset", "project"])).toEqual(["Kitchen Remodel", "Electrical", "GFCI box"]);
});

test("says that the location is unavailable without a fix", () => {
  expect(getLineTexts(["location"], { location: null })).toEqual(["Location unavailable"]);
});

test("reserves the hash line for a draft", () => {
  expect(getLineTexts(["hash"], { sha256: undefined })).toEqual(["Original’s fingerprint ••••••••"]);
});

test("collapses a note's line breaks, so that they do not use up its lines", () => {
  expect(getLineTexts(["note"], { note: " Left of\n\n\n\nthe sink " })).toEqual(["Left of the sink"]);
});

test.each<StampField>(["dateTime", "hash"])("labels a recovered capture whose %s is shown", (field) => {
  expect(getLineTexts([field], { recovered: true })).toContain(RECOVERED_LABEL);
});

test("returns null when no field is chosen", () => {
  expect(getStampContent({ ...CAPTURE, recovered: true }, NAMES, [], TIME_FORMAT)).toBeNull();
});

test("returns null when every chosen field is empty", () => {
  const subject = { ...CAPTURE, fieldValues: {}, note: null };
  const names = { projectName: null, presetName: null };

  expect(
    getStampContent(subject, names, ["project", "preset", "workFields", "note"], TIME_FORMAT),
  ).toBeNull();
});
