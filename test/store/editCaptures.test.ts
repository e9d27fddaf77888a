import { selectCaptureById } from "../../store/capturesSlice";
import { editCaptures } from "../../store/editThunks";
import { pairSaved, selectPairs } from "../../store/pairsSlice";
import { presetSaved } from "../../store/presetsSlice";
import { projectSaved } from "../../store/projectsSlice";
import { settingsChanged } from "../../store/settingsSlice";
import { buildPair, buildPreset, buildProject } from "../support/builders";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

async function setUpCapture(draftOverrides = {}) {
  const device = createTestDevice();
  const store = await launchStore(device);
  store.dispatch(projectSaved(buildProject({ id: "kitchen" })));
  const capture = await addCapture(store, device, draftOverrides);
  const applyEdit = (edit) => {
    store.dispatch(editCaptures([capture.id], edit));
    return selectCaptureById(store.getState(), capture.id);
  };
  return { device, store, capture, applyEdit };
}

test("an edit records its time", async () => {
  const { device, applyEdit } = await setUpCapture();
  device.clock.advanceBy(60_000);

  expect(applyEdit({ note: "Leak" }).detailsEditedAt).toBe("2027-01-08T16:10:07.000-08:00");
});

test("details entered right after the capture are not recorded as an edit", async () => {
  const { applyEdit } = await setUpCapture();

  expect(applyEdit({ note: "Leak", isInitialEntry: true })).toMatchObject({
    note: "Leak",
    detailsEditedAt: null,
  });
});

test("an edit that changes nothing leaves the record as it is", async () => {
  const { capture, applyEdit } = await setUpCapture();

  expect(applyEdit({ note: "  ", tag: null })).toBe(capture);
});

test("a note edit keeps the file name after the default template changes", async () => {
  const { store, capture, applyEdit } = await setUpCapture();
  store.dispatch(settingsChanged({ defaultTemplate: "{seq}" }));

  expect(applyEdit({ note: "Leak" }).fileName).toBe(capture.fileName);
});

test("filling in a field regenerates the file name", async () => {
  const { applyEdit } = await setUpCapture({ filenameTemplate: "{field:room}_{seq}" });

  expect(applyEdit({ fields: [{ key: "room", label: "Room", value: "Hall" }] }).fileName).toBe("Hall_1.jpg");
});

test("a field that is filled in later takes its position in the project's order", async () => {
  const { store, applyEdit } = await setUpCapture({
    fieldValues: { permit: "E-1" },
    fieldLabels: { permit: "Permit" },
  });
  const workFields = ["Room", "Permit"].map((label) => ({
    key: label.toLowerCase(),
    label,
    type: "text" as const,
    choices: null,
    defaultValue: null,
  }));
  store.dispatch(projectSaved(buildProject({ id: "loft", name: "Loft", workFields })));

  const capture = applyEdit({ projectId: "loft", fields: [{ key: "room", label: "Room", value: "Hall" }] });

  expect(Object.keys(capture.fieldValues)).toEqual(["room", "permit"]);
});

test("changing the preset applies its template", async () => {
  const { store, applyEdit } = await setUpCapture();
  store.dispatch(presetSaved(buildPreset({ id: "electrical", filenameTemplate: "{preset}_{seq}" })));

  expect(applyEdit({ presetId: "electrical" }).fileName).toBe("Electrical_1.jpg");
});

test("a moved capture takes the destination's next seq", async () => {
  const { device, store, applyEdit } = await setUpCapture();
  await addCapture(store, device, { projectId: "kitchen" });

  expect(applyEdit({ projectId: "kitchen" }).fileName).toBe("20270108_Kitchen-Remodel_2.jpg");
});

test("the seq of a moved capture is not reused after a relaunch", async () => {
  const { device, applyEdit } = await setUpCapture();
  applyEdit({ projectId: "kitchen" });

  expect((await addCapture(await launchStore(device), device)).seq).toBe(2);
});

test("a pair follows its After capture to another project", async () => {
  const { device, store, capture, applyEdit } = await setUpCapture();
  store.dispatch(
    pairSaved(buildPair({ beforeId: (await addCapture(store, device)).id, afterId: capture.id })),
  );

  applyEdit({ projectId: "kitchen" });

  expect(selectPairs(store.getState())).toMatchObject([{ projectId: "kitchen" }]);
});
