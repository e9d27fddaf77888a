import { addHours, startOfDay, subDays } from "date-fns";

import { createTimestamp } from "../../domain/timestamps";
import { listFieldEntries, toOrderedValues } from "../../domain/workFields";
import { getOriginalUri } from "../../services/mediaPaths";
import { createDraft, saveCapture } from "../../store/captureThunks";
import { selectAllCaptures, selectCaptureIds } from "../../store/capturesSlice";
import { type AppStore, createAppStore } from "../../store/createAppStore";
import { pairSaved } from "../../store/pairsSlice";
import { flushChanges } from "../../store/persistence";
import { presetSaved } from "../../store/presetsSlice";
import { projectSaved } from "../../store/projectsSlice";
import { settingsChanged } from "../../store/settingsSlice";
import { startApp } from "../../store/startupThunks";
import { verifyCaptures } from "../../store/verifyThunks";
import { selectWorkFields } from "../../store/workFieldSelectors";
import type { DeviceServices } from "../../types/device";
import type { Capture } from "../../types/records";
import { fetchAssetBytes } from "../browser/assetFiles";
import type { Scenario } from "../scenarios";
import { PAST_VISITS, type SampleCapture, type SampleVisit, TODAY_VISITS } from "./sampleCaptures";
import { SAMPLE_VIDEO } from "./sampleMedia";
import { SAMPLE_PRESETS, SAMPLE_PROJECTS, toSampleValues } from "./sampleProjects";
import { createSiteFix } from "./sampleSites";
import { seedLargeLibrary } from "./seedLargeLibrary";

const CAPTURE_INTERVAL_MS = 7 * 60_000 + 13_000;
const TODAY_VISITS_END_HOUR = 9;
const PROJECT_AGE_DAYS = 40;

/** The app's own store over a device whose clock the seeding sets. Sites and presets use their keys as IDs. */
interface SeedContext {
  store: AppStore;
  device: DeviceServices;
  setNowMs(nowMs: number): void;
}

/** Early in the day, today's visits are compressed into the time that has passed since midnight. */
function getCaptureTimeMs({ daysAgo, startHour }: SampleVisit, index: number): number {
  const midnight = startOfDay(subDays(Date.now(), daysAgo));
  const midnightMs = midnight.getTime();
  const scale = Math.min(
    1,
    (Date.now() - midnightMs) / (addHours(midnight, TODAY_VISITS_END_HOUR).getTime() - midnightMs),
  );
  const offsetMs = addHours(midnight, startHour).getTime() - midnightMs + (index + 1) * CAPTURE_INTERVAL_MS;
  return midnightMs + Math.floor(offsetMs * scale);
}

function addProjectsAndPresets({ store, device }: SeedContext): void {
  const createdAt = createTimestamp(device.clock);
  for (const [id, project] of Object.entries(SAMPLE_PROJECTS)) {
    store.dispatch(projectSaved({ ...project, id, createdAt, updatedAt: createdAt }));
  }
  for (const [id, { site, ...preset }] of Object.entries(SAMPLE_PRESETS)) {
    store.dispatch(presetSaved({ ...preset, id, projectId: site, createdAt }));
  }
}

function addPair(
  { store, device }: SeedContext,
  { id: afterId, projectId, takenAt }: Capture,
  title: string,
): void {
  const before = selectAllCaptures(store.getState()).find(
    (capture) => capture.projectId === projectId && capture.tag === "before",
  );
  if (!before) throw new Error(`Sample pair "${title}" has no Before photo in project "${projectId}".`);
  const id = device.idGenerator.createId();
  store.dispatch(pairSaved({ id, projectId, beforeId: before.id, afterId, title, createdAt: takenAt }));
}

async function addCapture(context: SeedContext, { site }: SampleVisit, sample: SampleCapture): Promise<void> {
  const { store, device } = context;
  const isVideo = sample.asset === SAMPLE_VIDEO;
  const cameraFileUri = `${device.camera.outputDirectory}sample.${isVideo ? "mp4" : "jpg"}`;
  await device.fileStore.write(cameraFileUri, await fetchAssetBytes(sample.asset));

  store.dispatch(settingsChanged({ activeProjectId: site, activePresetId: sample.preset ?? null }));
  const fix = site && createSiteFix(site, device.clock.getNowMs());
  const draft = store.dispatch(createDraft(isVideo ? "video" : "photo", fix));
  const entries = [draft, toSampleValues(sample.values ?? {})].flatMap(listFieldEntries);
  const details = {
    ...toOrderedValues(selectWorkFields(store.getState(), site), entries),
    tag: sample.tag ?? null,
    note: sample.note ?? null,
  };
  const capture = await store.dispatch(saveCapture({ ...draft, ...details }, cameraFileUri));
  if (sample.pairTitle) addPair(context, capture, sample.pairTitle);
}

async function addVisits(context: SeedContext, visits: SampleVisit[]): Promise<void> {
  for (const visit of visits) {
    for (const [index, sample] of visit.captures.entries()) {
      context.setNowMs(getCaptureTimeMs(visit, index));
      await addCapture(context, visit, sample);
    }
  }
}

/** Leaves a photo in the camera's cache, as a process that stops before the save does. */
async function addUnsavedCameraFile({ store, device }: SeedContext): Promise<void> {
  const photo = selectAllCaptures(store.getState()).find(({ kind }) => kind === "photo");
  if (!photo) throw new Error("The sample data has no photo to copy.");
  await device.fileStore.copy(getOriginalUri(device, photo), `${device.camera.outputDirectory}unsaved.jpg`);
}

/** Stores the sample data through the app's own store, so that it always has the current format. */
export async function seedSampleData(previewDevice: DeviceServices, scenarios: Scenario[]): Promise<void> {
  let nowMs = subDays(Date.now(), PROJECT_AGE_DAYS).getTime();
  const device = { ...previewDevice, clock: { ...previewDevice.clock, getNowMs: () => nowMs } };
  const store = createAppStore(device);
  const context: SeedContext = { store, device, setNowMs: (nextNowMs) => (nowMs = nextNowMs) };

  await store.dispatch(startApp());
  addProjectsAndPresets(context);
  await addVisits(context, PAST_VISITS);
  await store.dispatch(verifyCaptures(selectCaptureIds(store.getState())));
  await addVisits(context, TODAY_VISITS);
  if (scenarios.includes("large-library")) await seedLargeLibrary(store, device);
  if (scenarios.includes("recovered")) await addUnsavedCameraFile(context);
  const videoAudio = scenarios.includes("microphone-denied");
  store.dispatch(settingsChanged({ activeProjectId: "kitchen", activePresetId: "electrical", videoAudio }));
  if (!(await store.dispatch(flushChanges()))) throw new Error("The sample data was not stored.");
}
