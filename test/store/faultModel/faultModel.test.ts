import fc from "fast-check";

import { selectAllCaptures } from "../../../store/capturesSlice";
import { flushPromises } from "../../support/flushPromises";
import { createJpeg } from "../../support/jpeg";
import { computeSha256 } from "../../support/sha256";
import { Simulation } from "./simulation";
import { runOperation, type Step, stepsArbitrary } from "./steps";

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 300);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const listDuplicates = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);

async function runSteps(simulation: Simulation, steps: Step[]) {
  await simulation.launch(null);
  for (const step of steps) {
    await simulation.run(step.fault, () => runOperation(simulation, step));
    if (step.awaitsWrites) await flushPromises();
    if (simulation.isStopped()) await simulation.launch(step.launchFault);
  }
  await simulation.launch(null);
}

function expectEveryFileOnceUnlessDeleted({ store, expectationByHash }: Simulation) {
  const listHashes = (expectations: string[]) =>
    [...expectationByHash.keys()].filter((sha256) => expectations.includes(expectationByHash.get(sha256)));
  const undecidedHashes = listHashes(["deleting"]);
  const hashes = selectAllCaptures(store.getState()).map(({ sha256 }) => sha256);

  expect(listDuplicates(hashes)).toEqual([]);
  expect(hashes.filter((sha256) => !undecidedHashes.includes(sha256)).sort()).toEqual(
    listHashes(["kept"]).sort(),
  );
}

function expectOriginalsUnchanged({ store, device, savedCaptures }: Simulation) {
  for (const capture of selectAllCaptures(store.getState())) {
    expect(computeSha256(device.fileStore.getBytes(capture.fileUri))).toBe(capture.sha256);
    const { id, takenAt, hashRecordedAt } =
      savedCaptures.find(({ sha256 }) => sha256 === capture.sha256) ?? capture;
    expect(capture).toMatchObject({ id, takenAt, hashRecordedAt });
  }
}

function expectReferencesResolve({ store }: Simulation) {
  const { captures, pairs, projects } = store.getState();
  const projectIds = [null, ...projects.map(({ id }) => id)];

  expect(captures.ids).toEqual(
    expect.arrayContaining(pairs.flatMap(({ beforeId, afterId }) => [beforeId, afterId])),
  );
  expect(projectIds).toEqual(
    expect.arrayContaining(selectAllCaptures(store.getState()).map(({ projectId }) => projectId)),
  );
}

function expectUniqueNames({ store }: Simulation) {
  const captures = selectAllCaptures(store.getState());

  expect(listDuplicates(captures.map(({ fileName }) => fileName.toLowerCase()))).toEqual([]);
  expect(listDuplicates(captures.map(({ projectId, seq }) => `${projectId}/${seq}`))).toEqual([]);
}

function expectNoPartialExport({ store, device: { fileStore } }: Simulation) {
  const { exportJobs } = store.getState();
  const doneJobs = exportJobs.filter(({ status }) => status === "done");
  const isJobOutput = (uri: string) =>
    doneJobs.some(({ outputUri }) => uri.startsWith(fileStore.cacheDirectory + outputUri));

  expect(exportJobs.filter(({ status }) => status === "queued" || status === "building")).toEqual([]);
  expect(
    fileStore.listFileUris(`${fileStore.cacheDirectory}exports/`).filter((uri) => !isJobOutput(uri)),
  ).toEqual([]);
}

test(
  "the library is consistent after any sequence of operations, faults and relaunches",
  async () => {
    const jpeg = await createJpeg({ width: 16, height: 16 });

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = new Simulation(jpeg);
      await runSteps(simulation, steps);

      expectEveryFileOnceUnlessDeleted(simulation);
      expectOriginalsUnchanged(simulation);
      expectReferencesResolve(simulation);
      expectUniqueNames(simulation);
      expectNoPartialExport(simulation);
    });

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * 1000,
);
