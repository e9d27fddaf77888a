import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import BlobUtil from "react-native-blob-util";

import type { Hasher } from "../types/storage";

function encodeHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export const hasher: Hasher = {
  async hashBytes(bytes) {
    // The cast excludes SharedArrayBuffer, which Hermes does not have.
    return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
  },

  async hashFile(uri) {
    const path = decodeURIComponent(uri.replace(/^file:\/\//, ""));
    return BlobUtil.fs.hash(path, "sha256");
  },
};
