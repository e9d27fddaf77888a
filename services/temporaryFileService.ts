import type { DeviceServices } from "../types/device";

/** An app that received a shared file may still be reading it this long afterwards. */
const RETENTION_MS = 60 * 60 * 1000;

export function getTemporaryRootUri({ fileStore }: DeviceServices): string {
  return `${fileStore.cacheDirectory}temporary/`;
}

/** Returns the URI of a new directory for derived files. Its name starts with its creation time. */
export function createTemporaryDirectoryUri(device: DeviceServices): string {
  return `${getTemporaryRootUri(device)}${device.clock.getNowMs()}_${device.idGenerator.createId()}/`;
}

export async function removeExpiredTemporaryFiles(device: DeviceServices): Promise<void> {
  const rootUri = getTemporaryRootUri(device);
  for (const name of await device.fileStore.listDirectory(rootUri)) {
    const ageMs = device.clock.getNowMs() - Number.parseInt(name, 10);
    if (ageMs > RETENTION_MS) await device.fileStore.remove(`${rootUri}${name}/`);
  }
}
