import { generateCsv } from "../../domain/archive/csv";
import { generateJson } from "../../domain/archive/json";
import type { ArchiveContext } from "../../types/archive";
import type { Capture } from "../../types/records";
import { parseCsv } from "../support/archiveReader";
import { buildCapture, buildFix, buildProject, buildWorkField } from "../support/builders";

const CONTEXT: ArchiveContext = {
  createdAt: "2027-01-08T16:09:07.000-08:00",
  partCount: 1,
  projects: [],
  presets: [],
  pairs: [],
};

function writeCsv(captures: Capture[], overrides: Partial<ArchiveContext> = {}) {
  return [...generateCsv(captures, { ...CONTEXT, ...overrides })].join("");
}

function readJson(captures: Capture[]) {
  return JSON.parse([...generateJson(captures, CONTEXT, 1)].join(""));
}

function buildCaptureWithField(label: string, value: string, key = "key") {
  return buildCapture({ fieldValues: { [key]: value }, fieldLabels: { [key]: label } });
}

test("the CSV starts with a byte order mark and ends each row with CRLF", () => {
  const csv = writeCsv([buildCapture(), buildCapture()]);

  expect(csv).toMatch(/^\uFEFF([^\r\n]+\r\n){3}$/);
});

test("a note with a comma, quotes, other scripts and a line break round-trips", () => {
  const note = 'Miejscowość, "厨房"\nsecond line';

  expect(parseCsv(writeCsv([buildCapture({ note })]))).toMatchObject([{ Note: note }]);
});

test.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)", "=1+1\nsecond line", "-1\n=2", "\t=1"])(
  "the note %j stays text",
  (note) => {
    expect(parseCsv(writeCsv([buildCapture({ note })]))[0].Note).toBe(`'${note}`);
  },
);

test("a negative longitude and a negative number field stay unquoted numbers", () => {
  const capture = { ...buildCaptureWithField("Level", "-0.25"), location: buildFix({ lon: -122.3 }) };

  const csv = writeCsv([capture]);

  expect(parseCsv(csv)).toMatchObject([{ Longitude: "-122.3", Level: "-0.25" }]);
  expect(csv).toContain(",-0.25,45.52306,-122.3,");
});

test("digits with leading zeros are quoted as text", () => {
  expect(writeCsv([buildCaptureWithField("Serial", "00123")])).toContain(',"00123",');
});

test("a field label that is a formula stays text", () => {
  expect(parseCsv(writeCsv([buildCaptureWithField("=A1", "x")]))).toMatchObject([{ "'=A1": "x" }]);
});

test("each work field has one column, under the project's current label", () => {
  const workFields = [buildWorkField({ label: "Area" }), buildWorkField({ key: "crew", label: "Crew" })];
  const captures = [buildCaptureWithField("Room", "Kitchen", "room"), buildCaptureWithField("Circuit", "12")];

  const rows = parseCsv(writeCsv(captures, { projects: [buildProject({ workFields })] }));

  expect(rows).toMatchObject([
    { Area: "Kitchen", Crew: "", Circuit: "" },
    { Area: "", Crew: "", Circuit: "12" },
  ]);
  expect(rows[0]).not.toHaveProperty("Room");
});

test("a field that is labeled like a fixed column gets a heading of its own", () => {
  const capture = { ...buildCaptureWithField("Note", "field value"), note: "capture note" };

  expect(parseCsv(writeCsv([capture]))).toMatchObject([{ Note: "capture note", "Note (2)": "field value" }]);
});

test("both manifests label a recovered capture", () => {
  const captures = [buildCapture({ recovered: true }), buildCapture()];
  const label = "Time estimated, fingerprint recorded later";

  expect(parseCsv(writeCsv(captures))).toMatchObject([{ Recovered: label }, { Recovered: "" }]);
  expect(readJson(captures).captures).toMatchObject([{ recoveredLabel: label }, { recoveredLabel: null }]);
});

test.each([99, 100, 101, 250])("both manifests list all of %i captures in order", (captureCount) => {
  const captures = Array.from({ length: captureCount }, () => buildCapture());
  const expectedIds = captures.map(({ id }) => id);

  expect(readJson(captures).captures.map(({ id }) => id)).toEqual(expectedIds);
  expect(parseCsv(writeCsv(captures)).map((row) => row["Capture ID"])).toEqual(expectedIds);
});

test("the JSON has the format version and the disclaimer", () => {
  expect(readJson([buildCapture()])).toMatchObject({
    formatVersion: 1,
    disclaimer: expect.stringContaining("not legal proof, certification or a guarantee against alteration"),
  });
});
