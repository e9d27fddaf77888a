import { MAX_IN_MEMORY_HASH_BYTES } from "../constants/limits";
import { getVerifyResult } from "../domain/integrity";
import { createTimestamp } from "../domain/timestamps";
import type { DeviceServices } from "../types/device";
import type { Capture, Verification } from "../types/records";
import { getOriginalUri } from "./mediaPaths";

interface FileDigest {
  sha256: string;
  sizeBytes: number;
}

/** Rejects if the file cannot be read. */
export async function computeDigest({ fileStore, hasher }: DeviceServices, uri: string): Promise<FileDigest> {
  const info = await fileStore.getInfo(uri);
  if (info === null) throw new Error(`Cannot hash uri "${uri}": the file does not exist`);
  const sha256 =
    info.sizeBytes > MAX_IN_MEMORY_HASH_BYTES
      ? await hasher.hashFile(uri)
      : await hasher.hashBytes(await fileStore.readBytes(uri));
  return { sha256, sizeBytes: info.sizeBytes };
}

/** Reads the original again and compares it with the recorded hash. Never rejects. */
export async function verifyCapture(device: DeviceServices, capture: Capture): Promise<Verification> {
  const digest = await computeDigest(device, getOriginalUri(device, capture)).catch(() => null);
  const sha256 = digest?.sha256 ?? null;
  return {
    captureId: capture.id,
    result: getVerifyResult(capture.sha256, sha256),
    sha256,
    verifiedAt: createTimestamp(device.clock),
  };
}
