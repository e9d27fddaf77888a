import {
  createFieldDraft,
  createFieldKey,
  toWorkField,
  validateFieldDraft,
  type WorkFieldDraft,
} from "../../domain/workFieldDrafts";
import { buildWorkField } from "../support/builders";

function buildDraft(overrides: Partial<WorkFieldDraft>) {
  return { ...createFieldDraft(null, "."), label: "Room", ...overrides };
}

function getErrors(overrides: Partial<WorkFieldDraft>) {
  return validateFieldDraft(buildDraft(overrides), [], ".");
}

test.each([
  [0, "Enter a label for the field."],
  [39, null],
  [40, null],
  [41, "Use 40 characters or fewer."],
])("a label of %i characters has the error %p", (length, expected) => {
  expect(getErrors({ label: "x".repeat(length) }).label).toBe(expected);
});

test("a label that differs from another only in case is refused", () => {
  const errors = validateFieldDraft(buildDraft({ label: " ROOM" }), [buildWorkField({ label: "Room" })], ".");

  expect(errors.label).toBe("This project already has a field with this label.");
});

test.each([
  [29, null],
  [30, null],
  [31, "A field can have up to 30 choices."],
])("adding choice number %i has the error %p", (choiceNumber, expected) => {
  const choices = Array.from({ length: choiceNumber - 1 }, (_, index) => `Room ${index}`);

  expect(getErrors({ type: "choice", choices, pendingChoice: "Attic" }).pendingChoice).toBe(expected);
});

test.each([
  [199, null],
  [200, null],
  [201, "Use 200 characters or fewer."],
])("a choice of %i characters has the error %p", (length, expected) => {
  expect(getErrors({ type: "choice", pendingChoice: "x".repeat(length) }).pendingChoice).toBe(expected);
});

test("a choice field needs a choice", () => {
  expect(getErrors({ type: "choice" }).pendingChoice).toBe("Add at least one choice.");
});

test("a repeated choice is refused", () => {
  const errors = getErrors({ type: "choice", choices: ["Hall"], pendingChoice: "hall " });

  expect(errors.pendingChoice).toBe("This choice is already in the list.");
});

test("a choice that was typed and not added is saved", () => {
  const draft = buildDraft({ type: "choice", choices: ["Hall"], pendingChoice: " Attic " });

  expect(toWorkField(draft, "room", ".").choices).toEqual(["Hall", "Attic"]);
});

test("a default whose choice was removed is dropped", () => {
  const draft = buildDraft({ type: "choice", choices: ["Hall"], defaultValue: "Attic" });

  expect(toWorkField(draft, "room", ".").defaultValue).toBeNull();
});

test("a number's default of 1,5 is stored as 1.5, and 1,2,3 gets a message", () => {
  expect(toWorkField(buildDraft({ type: "number", defaultValue: "1,5" }), "room", ".").defaultValue).toBe(
    "1.5",
  );
  expect(getErrors({ type: "number", defaultValue: "1,2,3" }).defaultValue).toMatch(/^Enter a number/);
});

test("a default of 1.234 survives an edit on a phone with a decimal comma", () => {
  const field = buildWorkField({ type: "number", defaultValue: "1.234" });

  expect(toWorkField(createFieldDraft(field, ","), field.key, ",")).toEqual(field);
});

test("a new field does not take the key of a renamed one", () => {
  expect(createFieldKey("Room", [buildWorkField({ key: "room", label: "Area" })])).toBe("room-2");
});
