import { presetSaved } from "../../store/presetsSlice";
import { projectSaved } from "../../store/projectsSlice";
import { settingsChanged } from "../../store/settingsSlice";
import { buildPreset, buildProject, buildWorkField } from "./builders";
import { createTestDevice } from "./testDevice";
import { launchStore } from "./testStore";

/** Stores the active project "Kitchen Remodel" with a field of each type and one preset, and "Back Deck". */
export async function setUpJobSite(device = createTestDevice()) {
  const kitchen = buildProject({
    workFields: [
      buildWorkField({ type: "choice", choices: ["Kitchen", "Pantry"] }),
      buildWorkField({ key: "depth", label: "Depth", type: "number" }),
      buildWorkField({ key: "permit", label: "Permit", defaultValue: "E-2041" }),
    ],
  });
  const deck = buildProject({
    name: "Back Deck",
    workFields: [buildWorkField({ key: "area", label: "Area" })],
  });
  const preset = buildPreset({
    projectId: kitchen.id,
    fieldValues: { room: "Kitchen", trade: "Wiring" },
    fieldLabels: { room: "Room", trade: "Trade" },
  });
  const store = await launchStore(device);
  store.dispatch(projectSaved(kitchen));
  store.dispatch(projectSaved(deck));
  store.dispatch(presetSaved(preset));
  store.dispatch(settingsChanged({ activeProjectId: kitchen.id }));
  return { device, store, kitchen, deck, preset };
}
