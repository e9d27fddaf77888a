import { EDIT_BATCH_SIZE, editCapturesInBatches } from "../../store/bulkEditThunks";
import { capturesAdded, selectAllCaptures, selectCaptureIds } from "../../store/capturesSlice";
import { projectSaved } from "../../store/projectsSlice";
import { buildCapture, buildProject } from "../support/builders";
import { createTestDevice } from "../support/testDevice";
import { launchStore } from "../support/testStore";

const CAPTURE_COUNT = EDIT_BATCH_SIZE + 1;

async function setUpLibrary() {
  const store = await launchStore(createTestDevice());
  const project = buildProject();
  const captures = Array.from({ length: CAPTURE_COUNT }, (_, index) =>
    buildCapture({ seq: index + 1, takenAt: `2027-01-08T09:00:00.${String(index).padStart(3, "0")}-08:00` }),
  );
  store.dispatch(projectSaved(project));
  store.dispatch(capturesAdded(captures));
  return { store, projectId: project.id, ids: selectCaptureIds(store.getState()) };
}

test("moved captures are numbered in the order in which they were taken, across batches", async () => {
  const { store, projectId, ids } = await setUpLibrary();

  await store.dispatch(editCapturesInBatches(ids, { projectId }));

  expect(selectAllCaptures(store.getState()).map(({ fileName }) => fileName)).toEqual(
    ids.map((_, index) => `20270108_Kitchen-Remodel_${CAPTURE_COUNT - index}.jpg`),
  );
});

test("a cancel stops after the current batch and resolves with its count", async () => {
  const { store, ids } = await setUpLibrary();
  const controller = new AbortController();

  const editedCount = await store.dispatch(
    editCapturesInBatches(
      ids,
      { tag: "before" },
      { signal: controller.signal, onProgress: () => controller.abort() },
    ),
  );

  expect(editedCount).toBe(EDIT_BATCH_SIZE);
  expect(selectAllCaptures(store.getState()).filter(({ tag }) => tag === "before")).toHaveLength(
    EDIT_BATCH_SIZE,
  );
});
