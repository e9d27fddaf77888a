import { formatIntegritySummary, summarizeIntegrity, summarizeProject } from "../../domain/projectCaptures";
import { getProjectValues, type ProjectValues, searchProjects, validateProject } from "../../domain/projects";
import type { Capture } from "../../types/records";
import { buildCapture, buildProject } from "../support/builders";

const NAME_IN_USE = "You already have a project with this name.";

function buildValues(overrides: Partial<ProjectValues>) {
  return { ...getProjectValues(undefined), name: "Back Deck", ...overrides };
}

describe("validateProject", () => {
  test.each([
    ["kitchen remodel ", "Kitchen Remodel"],
    ["Kitchen  Remodel", "Kitchen Remodel"],
    ["Cafe\u0301", "Café"],
    ["КУХНЯ", "Кухня"],
  ])("%p clashes with %p", (name, existingName) => {
    const projects = [buildProject({ name: existingName })];

    expect(validateProject(buildValues({ name }), projects).name).toBe(NAME_IN_USE);
  });

  test("a blank name is refused", () => {
    expect(validateProject(buildValues({ name: " \t" }), []).name).toBe("Enter a name for the project.");
  });

  test("a project does not clash with itself", () => {
    const project = buildProject();

    expect(validateProject(getProjectValues(project), [project], project.id).name).toBeNull();
  });

  test("an archived project's name is free", () => {
    const projects = [buildProject({ name: "Back Deck", archived: true })];

    expect(validateProject(buildValues({}), projects).name).toBeNull();
  });

  test("an archived project can be saved under a name in use, but not unarchived", () => {
    const projects = [buildProject({ name: "Back Deck" })];

    expect(validateProject(buildValues({ archived: true }), projects, "other").name).toBeNull();
    expect(validateProject(buildValues({ archived: false }), projects, "other").name).toBe(NAME_IN_USE);
  });

  test.each([
    ["name", 80],
    ["client", 200],
    ["siteAddress", 200],
  ] as const)("%s holds up to %i characters", (key, limit) => {
    const getError = (length: number) => validateProject(buildValues({ [key]: "x".repeat(length) }), [])[key];

    expect([limit - 1, limit, limit + 1].map(getError)).toEqual([
      null,
      null,
      `Use ${limit} characters or fewer.`,
    ]);
  });
});

test.each([
  ["CAFE", ["Café Núñez"]],
  ["nunez café", ["Café Núñez"]],
  ["o'brien", ["Back Deck"]],
  ["deck orchard", ["Back Deck"]],
  ["厨", ["厨房"]],
  [".*", []],
  ["  ", ["Café Núñez", "Back Deck", "厨房"]],
])("a search for %p finds %j", (query, expectedNames) => {
  const projects = [
    buildProject({ name: "Café Núñez" }),
    buildProject({ name: "Back Deck", client: "O’Brien", siteAddress: "7 Orchard Lane" }),
    buildProject({ name: "厨房" }),
  ];

  expect(searchProjects(projects, query).map(({ name }) => name)).toEqual(expectedNames);
});

test("the cover skips a missing file, which still sets the last capture day", () => {
  const missing = buildCapture({ takenAt: "2027-01-08T23:30:00.000-08:00", lastVerify: "missing" });
  const older = buildCapture({ takenAt: "2027-01-06T09:00:00.000-08:00" });

  expect(summarizeProject([missing, older])).toEqual({
    captureCount: 2,
    lastCaptureDay: "2027-01-08",
    cover: older,
  });
});

describe("the integrity summary", () => {
  const buildChecked = (lastVerify: Capture["lastVerify"], day = "2027-01-08") =>
    buildCapture({ lastVerify, lastVerifiedAt: `${day}T10:00:00.000-08:00` });

  test.each([
    ["Fingerprints not checked yet", [buildCapture()]],
    ["2 of 2 matched today", [buildChecked("match"), buildChecked("match")]],
    ["1 of 1 matched on Jan 6, 2027", [buildChecked("match", "2027-01-06")]],
    ["2 of 2 matched when last checked", [buildChecked("match"), buildChecked("match", "2027-01-06")]],
    ["1 of 2 matched, 1 not checked yet", [buildChecked("match"), buildCapture()]],
    ["1 of 2 needs a look", [buildChecked("mismatch"), buildCapture()]],
    ["2 of 3 need a look", [buildChecked("mismatch"), buildChecked("missing"), buildChecked("match")]],
  ])("reads %p", (expected, captures) => {
    expect(formatIntegritySummary(summarizeIntegrity(captures), "2027-01-08", "MMM d, yyyy")).toBe(expected);
  });
});
