import type { DeviceServices } from "../types/device";

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredBytes: number,
    readonly freeSpaceBytes: number,
  ) {
    super(`requiredBytes (${requiredBytes}) exceeds freeSpaceBytes (${freeSpaceBytes})`);
    this.name = "InsufficientSpaceError";
  }
}

/** Rejects with `InsufficientSpaceError` if less than `requiredBytes` is free. */
export async function assertFreeSpace({ fileStore }: DeviceServices, requiredBytes: number): Promise<void> {
  const freeSpaceBytes = await fileStore.getFreeSpaceBytes();
  if (requiredBytes > freeSpaceBytes) throw new InsufficientSpaceError(requiredBytes, freeSpaceBytes);
}
