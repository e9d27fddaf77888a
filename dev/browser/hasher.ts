import { Buffer } from "buffer";

import type { FileStore, Hasher } from "../../types/storage";

async function hashBytes(bytes: Uint8Array): Promise<string> {
  return Buffer.from(await crypto.subtle.digest("SHA-256", new Uint8Array(bytes))).toString("hex");
}

export function createBrowserHasher(fileStore: FileStore): Hasher {
  return { hashBytes, hashFile: async (uri) => hashBytes(await fileStore.readBytes(uri)) };
}
