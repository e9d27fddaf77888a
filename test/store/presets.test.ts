import { getNextFileName } from "../../store/fileNameThunks";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectPresets } from "../../store/presetsSlice";
import { deletePreset, savePreset } from "../../store/presetThunks";
import { projectSaved } from "../../store/projectsSlice";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";
import { buildPreset, buildProject, buildWorkField } from "../support/builders";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

const NOW = "2027-01-08T16:09:07.000-08:00";

async function setUpActivePreset(overrides = {}) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const preset = store.dispatch(savePreset(buildPreset(overrides), null));
  store.dispatch(settingsChanged({ activePresetId: preset.id }));
  return { device, store, preset };
}

test("an edit keeps the preset's ID and creation time across a relaunch", async () => {
  const { device, store, preset } = await setUpActivePreset();
  device.clock.advanceBy(60_000);

  store.dispatch(savePreset({ ...preset, name: "Wiring" }, preset.id));

  expect(selectPresets((await launchStore(device)).getState())).toEqual([{ ...preset, name: "Wiring" }]);
});

test("deleting the active preset clears it", async () => {
  const { store, preset } = await setUpActivePreset();

  store.dispatch(deletePreset(preset.id));

  expect(selectSettings(store.getState()).activePresetId).toBeNull();
});

test("deleting another preset keeps the active one", async () => {
  const { store, preset } = await setUpActivePreset();
  const otherPreset = store.dispatch(savePreset(buildPreset({ name: "Plumbing" }), null));

  store.dispatch(deletePreset(otherPreset.id));

  expect(selectSettings(store.getState()).activePresetId).toBe(preset.id);
});

test("a capture keeps the name of its deleted preset", async () => {
  const { device, store, preset } = await setUpActivePreset();
  const capture = await addCapture(store, device);

  store.dispatch(deletePreset(preset.id));

  expect(selectCaptureNames(store.getState(), capture).presetName).toBe("Electrical");
});

describe("getNextFileName", () => {
  test("predicts the next capture's name without reserving it", async () => {
    const template = "{project}_{preset}_{field:room}_{field:permit}_{seq}";
    const { device, store } = await setUpActivePreset({
      filenameTemplate: template,
      fieldValues: { room: "Pantry" },
      fieldLabels: { room: "Room" },
    });
    const project = buildProject({
      workFields: [
        buildWorkField({ defaultValue: "Hall" }),
        buildWorkField({ key: "permit", label: "Permit", defaultValue: "E 20" }),
      ],
    });
    store.dispatch(projectSaved(project));
    store.dispatch(settingsChanged({ activeProjectId: project.id }));
    await addCapture(store, device);
    const preset = { name: "Electrical", entries: [{ key: "room", label: "Room", value: "Pantry" }] };

    const fileName = store.dispatch(getNextFileName({ template, projectId: project.id, preset }, NOW));

    expect(fileName).toBe("Kitchen-Remodel_Electrical_Pantry_E-20_2.jpg");
    expect((await addCapture(store, device)).fileName).toBe(fileName);
  });

  test("includes the clash suffix", async () => {
    const template = "{date:YYYYMMDD}";
    const { device, store } = await setUpActivePreset({ filenameTemplate: template });
    await addCapture(store, device);

    const fileName = store.dispatch(getNextFileName({ template, projectId: null, preset: null }, NOW));

    expect(fileName).toBe("20270108_2.jpg");
  });
});
