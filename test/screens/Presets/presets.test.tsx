import { fireEvent, screen } from "@testing-library/react-native";

import { presetSaved, selectPresets } from "../../../store/presetsSlice";
import { projectSaved } from "../../../store/projectsSlice";
import { settingsChanged } from "../../../store/settingsSlice";
import type { Preset } from "../../../types/records";
import { buildPreset, buildProject, buildWorkField } from "../../support/builders";
import { capturePhoto, readStoredCaptures } from "../../support/cameraActions";
import { fillInput, openNewPreset } from "../../support/presetActions";
import { relaunchApp, renderApp } from "../../support/renderApp";
import { pressBack } from "../../support/systemEvents";
import { createTestDevice, type TestDevice } from "../../support/testDevice";
import { launchStore } from "../../support/testStore";
import { pressButton } from "../../support/userActions";

const PROJECT = buildProject({
  workFields: [buildWorkField({ key: "circuit", label: "Circuit", type: "number", defaultValue: "7" })],
});

/** Starts in PROJECT, with the first of `presets` active. */
async function setUpApp(presets: Preset[] = []) {
  const device = createTestDevice();
  const store = await launchStore(device);
  store.dispatch(projectSaved(PROJECT));
  store.dispatch(projectSaved(buildProject({ id: "deck", name: "Back Deck" })));
  for (const preset of presets) store.dispatch(presetSaved(preset));
  store.dispatch(settingsChanged({ activeProjectId: PROJECT.id, activePresetId: presets[0]?.id ?? null }));
  return { device, user: await renderApp(device) };
}

async function setUpPresetEdit() {
  const { device, user } = await setUpApp([buildPreset()]);
  await pressButton(user, /^Preset: /);
  await pressButton(user, "Edit Electrical");
  return { device, user };
}

async function readStoredPresets(device: TestDevice) {
  return selectPresets((await launchStore(device)).getState());
}

describe("the picker", () => {
  test("lists the global presets and the project's own, but not another project's", async () => {
    const { user } = await setUpApp([
      buildPreset({ name: "Electrical", projectId: PROJECT.id }),
      buildPreset({ name: "Plumbing" }),
      buildPreset({ name: "Railing", projectId: "deck" }),
    ]);

    await pressButton(user, /^Preset: /);

    expect(screen.getByRole("radio", { name: "Electrical, This project" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Plumbing, All projects" })).not.toBeChecked();
    expect(screen.queryByText("Railing")).not.toBeOnTheScreen();
  });

  test("explains presets when there are none", async () => {
    const { user } = await setUpApp();

    await pressButton(user, /^Preset: /);

    expect(screen.getByText(/^No presets yet/)).toBeOnTheScreen();
  });

  test("makes a new preset active, also after a relaunch", async () => {
    const { device, user } = await setUpApp();
    await openNewPreset(user);
    await fillInput(user, "Name", "Electrical");

    await pressButton(user, "Save preset");
    await relaunchApp(device);

    expect(screen.getByRole("button", { name: "Preset: Electrical" })).toBeOnTheScreen();
  });
});

describe("Preset Edit", () => {
  test("a preset's own value reaches a photo and its name with no project", async () => {
    const device = createTestDevice();
    const user = await renderApp(device);
    await openNewPreset(user);
    await fillInput(user, "Name", "Plumbing");
    await pressButton(user, /^Add default values/);
    await fillInput(user, "Label", "Crew");
    await fillInput(user, "Value", "Team B");
    await pressButton(user, "Insert Crew");
    await pressButton(user, "Save preset");

    await capturePhoto(user);

    expect(await readStoredCaptures(device)).toMatchObject([
      { fileName: "20270108_No-project_1_Team-B.jpg", fieldLabels: { crew: "Crew" } },
    ]);
  });

  test("saves the category, the scope and a work field's value", async () => {
    const { device, user } = await setUpPresetEdit();
    await fillInput(user, "Category", "Rough-in");
    await user.press(screen.getByRole("radio", { name: "Kitchen Remodel" }));
    await pressButton(user, /^Add default values/);
    await fillInput(user, "Circuit", "1,5");

    await pressButton(user, "Save preset");

    expect(await readStoredPresets(device)).toMatchObject([
      { category: "Rough-in", projectId: PROJECT.id, fieldValues: { circuit: "1.5" } },
    ]);
  });

  test("an empty name blocks saving", async () => {
    const { device, user } = await setUpApp();
    await openNewPreset(user);

    await pressButton(user, "Save preset");

    expect(screen.getByText("Enter a name for this preset.")).toBeOnTheScreen();
    expect(await readStoredPresets(device)).toEqual([]);
  });

  test("an invalid number blocks saving", async () => {
    const { user } = await setUpPresetEdit();
    await pressButton(user, /^Add default values/);
    await fillInput(user, "Circuit", "1,2,3");

    await pressButton(user, "Save preset");

    expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
  });

  test("duplicating saves the edits to a copy and leaves the source unchanged", async () => {
    const { device, user } = await setUpPresetEdit();
    await fillInput(user, "Category", "Closeout");

    await pressButton(user, "Duplicate preset");
    await pressButton(user, "Save preset");

    const presets = await readStoredPresets(device);
    expect(presets.map(({ name, category }) => [name, category]).sort()).toEqual([
      ["Electrical copy", "Closeout"],
      ["Electrical", null],
    ]);
  });

  test("cancelling the delete confirmation keeps the preset", async () => {
    const { device, user } = await setUpPresetEdit();

    await pressButton(user, "Delete preset");
    await pressButton(user, "Cancel");

    expect(await readStoredPresets(device)).toHaveLength(1);
  });

  test("deleting the active preset selects No preset", async () => {
    const { device, user } = await setUpPresetEdit();

    await pressButton(user, "Delete preset");
    await pressButton(user, "Delete");

    expect(await screen.findByRole("radio", { name: /^No preset/ })).toBeChecked();
    expect(await readStoredPresets(device)).toEqual([]);
  });

  test("an added row that stays blank is not a change", async () => {
    const { user } = await setUpPresetEdit();
    await pressButton(user, /^Add default values/);
    await pressButton(user, "Add a value");

    await pressButton(user, "Close");

    expect(await screen.findByRole("heading", { name: "Choose a preset" })).toBeOnTheScreen();
  });

  test("Back asks before discarding changes", async () => {
    const { user } = await setUpPresetEdit();
    await fillInput(user, "Name", "Wiring");

    await pressBack();
    await pressButton(user, "Keep editing");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Wiring");
  });
});

describe("the template editor", () => {
  test("chips insert one after another at the cursor, and the example follows", async () => {
    const { user } = await setUpPresetEdit();
    const input = screen.getByLabelText("Template");
    fireEvent(input, "focus");
    fireEvent(input, "selectionChange", { nativeEvent: { selection: { start: 0, end: 0 } } });

    await pressButton(user, "Insert Preset");
    await pressButton(user, "Insert Circuit");

    expect(input).toHaveDisplayValue("{preset}_{field:circuit}_{date:YYYYMMDD}_{project}_{seq}");
    expect(screen.getByText("Electrical_7_20270108_Kitchen-Remodel_1.jpg")).toBeOnTheScreen();
  });

  test("an unknown token is quoted as it is typed", async () => {
    const { user } = await setUpPresetEdit();

    await fillInput(user, "Template", "{client}_{seq}");

    expect(screen.getByRole("alert")).toHaveTextContent(/“\{client\}”/);
  });

  test("an unknown token blocks saving", async () => {
    const { device, user } = await setUpPresetEdit();
    await fillInput(user, "Template", "{client}_{seq}");

    await pressButton(user, "Save preset");

    expect(await readStoredPresets(device)).toMatchObject([
      { filenameTemplate: "{date:YYYYMMDD}_{project}_{seq}" },
    ]);
  });

  test("a field token without a work field gets a hint", async () => {
    const { user } = await setUpPresetEdit();

    await fillInput(user, "Template", "{field:rom}_{seq}");

    expect(screen.getByText(/no “rom” work field/)).toBeOnTheScreen();
  });
});
