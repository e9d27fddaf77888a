import { subDays } from "date-fns";

import { createTimestamp } from "../../domain/timestamps";
import { getOriginalUri } from "../../services/mediaPaths";
import { type Sidecar, writeSidecar } from "../../services/sidecarService";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectAllCaptures } from "../../store/capturesSlice";
import type { AppStore } from "../../store/createAppStore";
import { restoreCaptures } from "../../store/restoreThunks";
import type { DeviceServices } from "../../types/device";
import type { Capture } from "../../types/records";

const LARGE_LIBRARY_CAPTURE_COUNT = 12_000;

async function copyCapture(device: DeviceServices, source: Capture, daysEarlier: number): Promise<Capture> {
  const id = device.idGenerator.createId();
  const takenAt = createTimestamp(device.clock, subDays(source.takenAt, daysEarlier).getTime());
  const copy = {
    ...source,
    id,
    takenAt,
    hashRecordedAt: takenAt,
    location: source.location && { ...source.location, fixAt: takenAt },
    fileUri: source.fileUri.replace(source.id, id),
  };
  await device.fileStore.copy(getOriginalUri(device, source), getOriginalUri(device, copy));
  return copy;
}

/** Repeats the stored captures on earlier days. Each copy has its own file, which shares the source's memory. */
export async function seedLargeLibrary(store: AppStore, device: DeviceServices): Promise<void> {
  const sources = selectAllCaptures(store.getState());
  const sidecars: Sidecar[] = [];
  for (let index = sources.length; index < LARGE_LIBRARY_CAPTURE_COUNT; index += 1) {
    const source = sources[index % sources.length] as Capture;
    const capture = await copyCapture(device, source, Math.floor(index / sources.length));
    const { projectName } = selectCaptureNames(store.getState(), capture);
    const sidecar = { capture, projectName, seq: null };
    await writeSidecar(device, sidecar);
    sidecars.push(sidecar);
  }
  store.dispatch(restoreCaptures(sidecars));
}
