import fc from "fast-check";

import { createUniqueFileName } from "../../domain/fileNames";
import { expandTemplate } from "../../domain/fileNameTemplate";
import { NameIndex } from "../../domain/nameIndex";
import { getFieldKey } from "../../domain/workFields";

const VALUES = {
  takenAt: "2027-01-08T16:09:07.000-08:00",
  projectName: "Kitchen Remodel",
  presetName: "Electrical",
  fieldValues: { room: "Pantry" },
  seq: 3,
};
const isNeverTaken = () => false;

describe("templates", () => {
  test.each([
    ["{date:YYYYMMDD}", "20270108"],
    ["{time:HHmmss}", "160907"],
    ["{project}", "Kitchen Remodel"],
    ["{preset}", "Electrical"],
    ["{field:room}", "Pantry"],
    ["{field:permit}", ""],
    ["{field:constructor}", ""],
    ["{seq}", "3"],
    ["{ Date: yyyymmdd }_{Field: Room }", "20270108_Pantry"],
  ])("expands %s to %j", (template, expected) => {
    expect(expandTemplate(template, VALUES)).toBe(expected);
  });

  test("expands an absent project to No-project and an absent preset to nothing", () => {
    expect(expandTemplate("{project}{preset}", { ...VALUES, projectName: null, presetName: null })).toBe(
      "No-project",
    );
  });

  test("does not expand a token inside a value", () => {
    expect(expandTemplate("{project}", { ...VALUES, projectName: "{seq} $&" })).toBe("{seq} $&");
  });

  test("finds a field by the key of a label in another script", () => {
    const values = { ...VALUES, fieldValues: { [getFieldKey("Номер  комнаты")]: "12" } };

    expect(expandTemplate("{field:номер-комнаты}", values)).toBe("12");
  });
});

describe("file names", () => {
  test("replaces each disallowed character with one hyphen", () => {
    expect(createUniqueFileName('Unit 4/B: "E"🏠e\u0301', "jpg", isNeverTaken)).toBe("Unit-4-B---E---.jpg");
  });

  test.each([
    [99, 99],
    [100, 100],
    [101, 100],
  ])("text of %i characters gives a base name of %i", (length, expectedLength) => {
    expect(createUniqueFileName("a".repeat(length), "jpg", isNeverTaken)).toBe(
      `${"a".repeat(expectedLength)}.jpg`,
    );
  });

  test("appends _2 and _3 on a clash that ignores case", () => {
    const index = new NameIndex();

    const fileNames = ["Deck", "deck", "DECK"].map((text) => index.allocateFileName(text, "jpg"));

    expect(fileNames).toEqual(["Deck.jpg", "deck_2.jpg", "DECK_3.jpg"]);
  });

  test("counts the clash suffix toward the length limit", () => {
    const index = new NameIndex();
    index.allocateFileName("a".repeat(100), "jpg");

    expect(index.allocateFileName("a".repeat(100), "jpg")).toBe(`${"a".repeat(98)}_2.jpg`);
  });

  test("avoids a name that Windows reserves", () => {
    expect(createUniqueFileName("COM1", "jpg", isNeverTaken)).toBe("COM1_2.jpg");
  });
});

describe("for any template and text", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary", maxLength: 200, size: "max" }),
    fc.constantFrom("a", "A", "../"),
  );
  const token = fc.constantFrom("{time:HHmmss}", "{project}", "{preset}", "{field:room}", "{seq}");
  const template = fc.array(fc.oneof(token, text)).map((parts) => `${parts.join("")}{date:YYYYMMDD}`);
  const values = fc.record({ projectName: text, presetName: text, fieldValues: fc.record({ room: text }) });
  const fileNames = fc
    .tuple(template, fc.array(values, { minLength: 1, maxLength: 15 }))
    .map(([pattern, valueSets]) => {
      const index = new NameIndex();
      return valueSets.map((valueSet) =>
        index.allocateFileName(expandTemplate(pattern, { ...VALUES, ...valueSet }), "jpg"),
      );
    });
  const assertForAll = (predicate) => fc.assert(fc.property(fileNames, predicate), { seed: 1, numRuns: 200 });

  test("a name has only allowed characters", () => {
    assertForAll((names) => names.forEach((name) => expect(name).toMatch(/^[A-Za-z0-9_-]+\.jpg$/)));
  });

  test("a name has at most 100 characters before the extension", () => {
    assertForAll((names) =>
      names.forEach((name) => expect(name.length - ".jpg".length).toBeLessThanOrEqual(100)),
    );
  });

  test("names are unique ignoring case", () => {
    assertForAll((names) => expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(names.length));
  });
});
