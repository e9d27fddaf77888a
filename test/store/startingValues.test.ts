import { activatePreset, savePreset } from "../../store/presetThunks";
import { settingsChanged } from "../../store/settingsSlice";
import { buildPreset } from "../support/builders";
import { setUpJobSite } from "../support/jobSite";
import { createTestDevice } from "../support/testDevice";
import { addCapture } from "../support/testStore";

/** Keeps the values of the preset "Electrical", except for the room, which the user has changed. */
async function setUpKeptDetails() {
  const { device, store, kitchen, preset } = await setUpJobSite();
  store.dispatch(activatePreset(preset.id));
  const keptDetails = {
    fieldValues: { room: "Pantry", permit: "E-2041", trade: "Wiring" },
    fieldLabels: { room: "Room", permit: "Permit", trade: "Trade" },
    tag: null,
    projectId: kitchen.id,
    day: "2027-01-08",
  };
  store.dispatch(settingsChanged({ keptDetails }));
  return { device, store };
}

test("another preset replaces the kept values that the user did not enter", async () => {
  const { device, store } = await setUpKeptDetails();
  const plumbing = buildPreset({
    name: "Plumbing",
    fieldValues: { room: "Kitchen", permit: "P-7", trade: "Pipes" },
    fieldLabels: { room: "Room", permit: "Permit", trade: "Trade" },
  });

  store.dispatch(activatePreset(store.dispatch(savePreset(plumbing, null)).id));

  expect((await addCapture(store, device)).fieldValues).toEqual({
    room: "Pantry",
    permit: "P-7",
    trade: "Pipes",
  });
});

test("clearing the preset removes its values from the kept details", async () => {
  const { device, store } = await setUpKeptDetails();

  store.dispatch(activatePreset(null));

  expect((await addCapture(store, device)).fieldValues).toEqual({ room: "Pantry", permit: "E-2041" });
});

test.each([
  ["1,5", ".", "1.5"],
  ["1.200", ",", "1200"],
  ["1.234", ",", "1.234"],
  ["12abc", ".", undefined],
])(
  "a preset's text %s in a number field, with the decimal separator %s, is stored as %s",
  async (text, decimalSeparator, expectedValue) => {
    const device = createTestDevice();
    device.locale.decimalSeparator = decimalSeparator;
    const { store } = await setUpJobSite(device);
    const preset = buildPreset({ fieldValues: { depth: text }, fieldLabels: { depth: "Depth" } });

    store.dispatch(activatePreset(store.dispatch(savePreset(preset, null)).id));

    expect((await addCapture(store, device)).fieldValues.depth).toBe(expectedValue);
  },
);
