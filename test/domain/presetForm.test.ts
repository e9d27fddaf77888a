import {
  createCopyName,
  createPresetForm,
  toPresetValues,
  validatePresetForm,
} from "../../domain/presetForm";
import type { PresetForm, PresetFormContext } from "../../domain/presetForm";
import { buildPreset, buildWorkField } from "../support/builders";

const CIRCUIT_FIELD = buildWorkField({ key: "circuit", label: "Circuit", type: "number" });

function buildContext(overrides: Partial<PresetFormContext> = {}): PresetFormContext {
  return { workFields: [CIRCUIT_FIELD], decimalSeparator: ".", otherPresets: [], ...overrides };
}

function buildForm(overrides: Partial<PresetForm> = {}): PresetForm {
  return { ...createPresetForm(buildPreset(), buildContext()), ...overrides };
}

function buildRow(label: string, text: string, rowId = "row") {
  return { rowId, savedKey: null, label, text };
}

describe("the name", () => {
  test.each([
    [" ", "Enter a name for this preset."],
    ["a".repeat(59), null],
    ["a".repeat(60), null],
    ["a".repeat(61), "Use 60 characters or fewer."],
  ])("%j gives %j", (name, expectedError) => {
    expect(validatePresetForm(buildForm({ name }), buildContext()).name).toBe(expectedError);
  });

  test("clashes with the same name in another case and spacing", () => {
    const context = buildContext({ otherPresets: [buildPreset({ name: "Electrical" })] });

    expect(validatePresetForm(buildForm({ name: " electrical " }), context).name).toMatch(/already have/);
  });

  test.each([{ category: "Closeout" }, { projectId: "other" }])(
    "may repeat that of a preset with %j",
    (other) => {
      const context = buildContext({ otherPresets: [buildPreset(other)] });

      expect(validatePresetForm(buildForm(), context).name).toBeNull();
    },
  );
});

test.each([
  [39, null],
  [40, null],
  [41, "Use 40 characters or fewer."],
])("a category of %i characters gives %j", (length, expectedError) => {
  const form = buildForm({ category: "a".repeat(length) });

  expect(validatePresetForm(form, buildContext()).category).toBe(expectedError);
});

describe("default values", () => {
  test("a decimal comma is stored as a point", () => {
    const values = toPresetValues(buildForm({ fieldTexts: { circuit: "1,5" } }), buildContext());

    expect(values).toMatchObject({ fieldValues: { circuit: "1.5" }, fieldLabels: { circuit: "Circuit" } });
  });

  test("text in a number field is an error", () => {
    const errors = validatePresetForm(buildForm({ fieldTexts: { circuit: "1,2,3" } }), buildContext());

    expect(errors.fields.circuit).toMatch(/^Enter a number/);
  });

  test("saving an untouched form in a comma locale changes no value", () => {
    const labeledValues = {
      fieldValues: { circuit: "1.234", trade: "Plumbing" },
      fieldLabels: { circuit: "Circuit", trade: "Trade" },
    };
    const context = buildContext({ decimalSeparator: "," });

    const values = toPresetValues(createPresetForm(buildPreset(labeledValues), context), context);

    expect(values).toMatchObject(labeledValues);
  });

  test("a custom value is stored under the key of its label", () => {
    const values = toPresetValues(
      buildForm({ customRows: [buildRow(" Crew Lead ", " Sam ")] }),
      buildContext(),
    );

    expect(values.fieldValues).toEqual({ "crew-lead": "Sam" });
    expect(values.fieldLabels).toEqual({ "crew-lead": "Crew Lead" });
  });

  test("a saved custom value keeps its key when its label changes", () => {
    const form = buildForm({ customRows: [{ ...buildRow("Discipline", "Plumbing"), savedKey: "trade" }] });

    expect(toPresetValues(form, buildContext()).fieldLabels).toEqual({ trade: "Discipline" });
  });

  test("an empty row is ignored", () => {
    const form = buildForm({ customRows: [buildRow(" ", "")] });

    expect(validatePresetForm(form, buildContext()).customRows).toEqual({});
    expect(toPresetValues(form, buildContext()).fieldValues).toEqual({});
  });

  test.each([
    ["", "Sam", { label: "Enter a label.", text: null }],
    ["Crew", "", { label: null, text: "Enter a value." }],
    ["circuit ", "4", { label: "“Circuit” is already above.", text: null }],
    ["a".repeat(40), "b".repeat(200), undefined],
    [
      "a".repeat(41),
      "b".repeat(201),
      { label: "Use 40 characters or fewer.", text: "Use 200 characters or fewer." },
    ],
  ])("validates custom row %#", (label, text, expectedErrors) => {
    const form = buildForm({ customRows: [buildRow(label, text)] });

    expect(validatePresetForm(form, buildContext()).customRows.row).toEqual(expectedErrors);
  });

  test("of two rows with one label, the second has the error", () => {
    const form = buildForm({ customRows: [buildRow("Crew", "A", "first"), buildRow("CREW", "B", "second")] });

    expect(Object.keys(validatePresetForm(form, buildContext()).customRows)).toEqual(["second"]);
  });
});

describe("createCopyName", () => {
  test("numbers the copy of a copy", () => {
    const presets = [buildPreset(), buildPreset({ name: "Electrical copy" })];

    expect(createCopyName(buildForm({ name: "Electrical copy" }), presets)).toBe("Electrical copy 2");
  });

  test("stays within 60 characters without splitting an emoji", () => {
    expect(createCopyName(buildForm({ name: "🔧".repeat(30) }), [])).toBe(`${"🔧".repeat(27)} copy`);
  });
});
