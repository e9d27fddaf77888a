import { screen } from "@testing-library/react-native";

import { presetSaved } from "../../../store/presetsSlice";
import { projectSaved } from "../../../store/projectsSlice";
import type { CaptureDraft } from "../../../types/records";
import { buildPreset, buildProject, buildWorkField } from "../../support/builders";
import { readStoredCaptures } from "../../support/cameraActions";
import { chooseMenuItem, openLibraryWith } from "../../support/libraryActions";
import { pressBack } from "../../support/systemEvents";

const PROJECT = buildProject({
  workFields: [buildWorkField(), buildWorkField({ key: "depth", label: "Depth", type: "number" })],
});
const PRESET = buildPreset({ name: "Electrical", filenameTemplate: "{preset}_{seq}" });

function buildDraft(note: string, room: string): Partial<CaptureDraft> {
  return { projectId: PROJECT.id, note, fieldValues: { room }, fieldLabels: { room: "Room" } };
}

/** Opens Edit details for two captures whose notes and rooms differ. */
async function openBulkEdit() {
  const library = await openLibraryWith([buildDraft("One", "Hall"), buildDraft("Two", "Attic")], (store) => {
    store.dispatch(projectSaved(PROJECT));
    store.dispatch(presetSaved(PRESET));
  });
  await library.startSelection();
  await library.pressButton("Select all");
  await chooseMenuItem(library.user, "Edit details");
  return library;
}

test("changes only the details that were changed", async () => {
  const { device, user, pressButton, pressControl } = await openBulkEdit();

  await pressControl("radio", "Before");
  await user.type(screen.getByLabelText("Depth"), "1,5");
  await pressButton("Save details");

  await screen.findByText("2 captures updated");
  expect(await readStoredCaptures(device)).toMatchObject([
    { tag: "before", note: "One", fieldValues: { room: "Hall", depth: "1.5" } },
    { tag: "before", note: "Two", fieldValues: { room: "Attic", depth: "1.5" } },
  ]);
});

test("typing into a detail that differs and erasing it again leaves each capture's own value", async () => {
  const { device, user, pressButton, pressControl } = await openBulkEdit();

  for (const label of ["Room", "Note"]) await user.type(await screen.findByLabelText(label), "x{Backspace}");
  await pressControl("radio", "After");
  await pressButton("Save details");

  await screen.findByText("2 captures updated");
  expect(await readStoredCaptures(device)).toMatchObject([
    buildDraft("One", "Hall"),
    buildDraft("Two", "Attic"),
  ]);
});

test.each([
  [
    "Room",
    [
      { note: "One", fieldValues: {} },
      { note: "Two", fieldValues: {} },
    ],
  ],
  [
    "Note",
    [
      { note: null, fieldValues: { room: "Hall" } },
      { note: null, fieldValues: { room: "Attic" } },
    ],
  ],
])("Erase %s removes that detail where the captures differ, and no other", async (label, expectedDetails) => {
  const { device, pressButton, pressControl } = await openBulkEdit();

  await pressControl("checkbox", `Erase ${label}`);
  await pressButton("Save details");

  await screen.findByText("2 captures updated");
  const storedCaptures = await readStoredCaptures(device);
  expect(storedCaptures.map(({ note, fieldValues }) => ({ note, fieldValues }))).toEqual(expectedDetails);
});

test("a value that is typed after Erase is saved instead", async () => {
  const { device, user, pressButton, pressControl } = await openBulkEdit();

  await pressControl("checkbox", "Erase Room");

  await user.paste(screen.getByLabelText("Room"), "Pantry");
  await pressButton("Save details");

  await screen.findByText("2 captures updated");
  expect(await readStoredCaptures(device)).toMatchObject([
    buildDraft("One", "Pantry"),
    buildDraft("Two", "Pantry"),
  ]);
});

test("a chosen preset renames every capture", async () => {
  const { device, pressButton, pressControl } = await openBulkEdit();

  await pressButton("Preset, No preset");
  await pressControl("radio", /^Electrical/);
  await pressButton("Save details");

  await screen.findByText("2 captures updated");
  expect(await readStoredCaptures(device)).toMatchObject([
    { fileName: "Electrical_1.jpg" },
    { fileName: "Electrical_2.jpg" },
  ]);
});

test("rejects a number that does not parse", async () => {
  const { user, pressButton } = await openBulkEdit();

  await user.type(await screen.findByLabelText("Depth"), "12abc");
  await pressButton("Save details");

  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
  expect(screen.getByText("Correct “Depth” to save.")).toBeOnTheScreen();
});

test("Back asks before it discards an edit", async () => {
  const { user } = await openBulkEdit();
  await user.type(await screen.findByLabelText("Note"), "Leak");

  await pressBack();

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
