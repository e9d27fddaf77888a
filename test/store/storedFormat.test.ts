import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { selectAllCaptures, selectCaptureIds } from "../../store/capturesSlice";
import { verifyCaptures } from "../../store/verifyThunks";
import storedValues from "../fixtures/format-1/keyValues.json";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

const MEDIA_DIRECTORY = path.join(__dirname, "../fixtures/format-1/media");

const storedCaptures = Object.entries(storedValues)
  .filter(([key]) => key.startsWith("captures/"))
  .flatMap(([, value]) => value.data)
  .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));

function createVersion1Device() {
  const device = createTestDevice();
  for (const [key, value] of Object.entries(storedValues))
    device.keyValueStore.values.set(key, JSON.stringify(value));
  for (const name of readdirSync(MEDIA_DIRECTORY)) {
    device.fileStore.putFile(`media/${name}`, readFileSync(path.join(MEDIA_DIRECTORY, name)));
  }
  return device;
}

describe("an installation of format version 1", () => {
  test("opens with every record whole", async () => {
    const state = (await launchStore(createVersion1Device())).getState();

    expect(selectAllCaptures(state)).toMatchObject(storedCaptures);
    expect(state).toMatchObject({
      projects: storedValues.projects.data,
      presets: storedValues.presets.data,
      pairs: storedValues.pairs.data,
      exportJobs: storedValues.exportJobs.data,
    });
    expect({ ...state.settings, id: "settings" }).toMatchObject(storedValues.settings.data[0]);
  });

  test("verifies every original as a match", async () => {
    const store = await launchStore(createVersion1Device());

    const verifications = await store.dispatch(verifyCaptures(selectCaptureIds(store.getState())));

    expect(verifications.map(({ result }) => result)).toEqual(["match", "match", "match", "match"]);
  });

  test("continues seq after its deleted fourth capture", async () => {
    const device = createVersion1Device();

    expect((await addCapture(await launchStore(device), device, { id: "new" })).seq).toBe(5);
  });

  test("returns every capture from its sidecars alone", async () => {
    const device = createVersion1Device();
    device.keyValueStore.values.clear();

    const captures = selectAllCaptures((await launchStore(device)).getState());

    expect(captures).toMatchObject(
      storedCaptures.map(({ id, takenAt, projectId, sha256, recovered }) => ({
        id,
        takenAt,
        projectId,
        sha256,
        recovered,
      })),
    );
  });
});
