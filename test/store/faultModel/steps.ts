import fc from "fast-check";

import { selectCaptureIds } from "../../../store/capturesSlice";
import { createDraft, saveCapture } from "../../../store/captureThunks";
import { deleteCaptures } from "../../../store/deleteThunks";
import { editCaptures } from "../../../store/editThunks";
import { runExport } from "../../../store/exportThunks";
import { savePair } from "../../../store/pairThunks";
import { selectProjectCaptureIds } from "../../../store/projectSelectors";
import { selectProjects } from "../../../store/projectsSlice";
import { activateProject, deleteProject, saveProject } from "../../../store/projectThunks";
import { verifyCaptures } from "../../../store/verifyThunks";
import type { FaultKind } from "../../support/faultyDevice";
import { buildReportOptions } from "../../support/reportBuilders";
import type { Simulation } from "./simulation";

/** `choices` are arbitrary integers that select among whatever exists when the operation runs. */
type Operation = (simulation: Simulation, choices: number[]) => unknown;

function chooseCaptureIds({ store }: Simulation, choices: number[]) {
  const ids = selectCaptureIds(store.getState());
  return ids.length === 0 ? [] : [...new Set(choices.map((choice) => ids[choice % ids.length]))];
}

function chooseProjectId({ store }: Simulation, [choice]: number[]) {
  const projectIds = [...selectProjects(store.getState()).map(({ id }) => id), null];
  return projectIds[choice % projectIds.length];
}

async function takeCapture(simulation: Simulation, choices: number[]) {
  const { store } = simulation;
  store.dispatch(activateProject(chooseProjectId(simulation, choices)));
  const kind = choices[0] % 5 === 0 ? "video" : "photo";
  // Without a seq in the name, most captures clash.
  const draft = {
    ...store.dispatch(createDraft(kind, null)),
    filenameTemplate: "{date:YYYYMMDD}{field:room}",
  };
  const cameraFileUri = await simulation.deliverCameraFile(kind);
  simulation.recordSave(await store.dispatch(saveCapture(draft, cameraFileUri)));
}

async function deleteChosenCaptures(simulation: Simulation, choices: number[]) {
  const ids = chooseCaptureIds(simulation, choices);
  const recordOutcome = simulation.recordDeleteStart(ids);
  recordOutcome((await simulation.store.dispatch(deleteCaptures(ids))).deletedIds);
}

async function deleteChosenProject(simulation: Simulation, choices: number[]) {
  const { store } = simulation;
  const projectId = chooseProjectId(simulation, choices);
  if (projectId === null) return;
  const disposal = choices.length === 1 ? "delete" : "unassign";
  const ids = disposal === "delete" ? selectProjectCaptureIds(store.getState(), projectId) : [];
  const recordOutcome = simulation.recordDeleteStart(ids);
  await store.dispatch(deleteProject(projectId, disposal));
  recordOutcome(ids.filter((id) => !selectCaptureIds(store.getState()).includes(id)));
}

const OPERATIONS = {
  capture: takeCapture,
  captureBurst: (simulation, choices) =>
    Promise.allSettled(choices.map((choice) => takeCapture(simulation, [choice]))),
  createProject({ store, device }) {
    const name = device.idGenerator.createId();
    store.dispatch(saveProject({ name, client: "", siteAddress: "", workFields: [], archived: false }));
  },
  edit(simulation, choices) {
    const fields = [{ key: "room", label: "Room", value: ["", "hall", "HALL"][choices[0] % 3] }];
    simulation.store.dispatch(editCaptures(chooseCaptureIds(simulation, choices), { fields }));
  },
  assign(simulation, choices) {
    const projectId = chooseProjectId(simulation, choices);
    simulation.store.dispatch(editCaptures(chooseCaptureIds(simulation, choices), { projectId }));
  },
  pair(simulation, [choice]) {
    const [beforeId, afterId] = chooseCaptureIds(simulation, [choice, choice + 1]);
    simulation.store.dispatch(savePair({ beforeId, afterId }));
  },
  verify: (simulation, choices) =>
    simulation.store.dispatch(verifyCaptures(chooseCaptureIds(simulation, choices))),
  delete: deleteChosenCaptures,
  deleteProject: deleteChosenProject,
  export(simulation, choices) {
    const type = choices[0] % 8 === 0 ? "pdf" : "zip";
    const captureIds = chooseCaptureIds(simulation, choices);
    return simulation.store.dispatch(
      runExport({ type, projectId: null, captureIds, options: buildReportOptions() }),
    );
  },
  relaunch: (simulation) => simulation.stopProcess(),
} satisfies Record<string, Operation>;

export interface Step {
  operationName: keyof typeof OPERATIONS;
  choices: number[];
  fault: { kind: FaultKind; precedingCallCount: number } | null;
  /** A fault in the launch that follows, if the step stops the process. */
  launchFault: Step["fault"];
  /** Whether the writes that the operation leaves in the background finish before the next step. */
  awaitsWrites: boolean;
}

const faultArbitrary = fc.option(
  fc.record({
    kind: fc.constantFrom<FaultKind>("throw", "diskFull", "truncatedWrite", "processStop"),
    precedingCallCount: fc.nat(16),
  }),
  { freq: 2 },
);

const operationNames = Object.keys(OPERATIONS) as Step["operationName"][];

export const stepsArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    operationName: fc.constantFrom("capture", "capture", ...operationNames),
    choices: fc.array(fc.nat(39), { minLength: 1, maxLength: 3 }),
    fault: faultArbitrary,
    launchFault: faultArbitrary,
    awaitsWrites: fc.boolean(),
  }),
  { minLength: 1, maxLength: 25, size: "max" },
);

export async function runOperation(simulation: Simulation, { operationName, choices }: Step) {
  await OPERATIONS[operationName](simulation, choices);
}
