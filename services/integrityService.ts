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

export interface HashInput {
  uri: string;
  sizeBytes: number;
  /** Null for a file over MAX_IN_MEMORY_HASH_BYTES, which the hasher streams. */
  bytes: Uint8Array | null;
}

async function readHashInput({ fileStore }: DeviceServices, uri: string): Promise<HashInput> {
  const info = await fileStore.getInfo(uri);
  if (info === null) throw new Error(`Cannot hash uri "${uri}": the file does not exist`);
  const bytes = info.sizeBytes > MAX_IN_MEMORY_HASH_BYTES ? null : await fileStore.readBytes(uri);
  return { uri, sizeBytes: info.sizeBytes, bytes };
}

function computeSha256({ hasher }: DeviceServices, { uri, bytes }: HashInput): Promise<string> {
  return bytes === null ? hasher.hashFile(uri) : hasher.hashBytes(bytes);
}

/** Rejects if the file cannot be read. */
export async function computeDigest(device: DeviceServices, uri: string): Promise<FileDigest> {
  const input = await readHashInput(device, uri);
  return { sha256: await computeSha256(device, input), sizeBytes: input.sizeBytes };
}

/** Resolves with null if the original cannot be read. */
export function readOriginal(device: DeviceServices, capture: Capture): Promise<HashInput | null> {
  return readHashInput(device, getOriginalUri(device, capture)).catch(() => null);
}

/** Hashes the original again and compares it with the recorded hash. Never rejects. */
export async function verifyCapture(
  device: DeviceServices,
  capture: Capture,
  pendingInput: Promise<HashInput | null> = readOriginal(device, capture),
): Promise<Verification> {
  const input = await pendingInput;
  const sha256 = input && (await computeSha256(device, input).catch(() => null));
  return {
    captureId: capture.id,
    result: getVerifyResult(capture.sha256, sha256),
    sha256,
    verifiedAt: createTimestamp(device.clock),
  };
}
