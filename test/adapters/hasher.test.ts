import BlobUtil from "react-native-blob-util";

import { hasher } from "../../adapters/hasher";

jest.mock("react-native-blob-util", () => ({ fs: { hash: jest.fn() } }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual("node:crypto").subtle.digest(algorithm, bytes),
}));

test("gives the FIPS 180 digest of 'abc', with its leading zeros", async () => {
  expect(await hasher.hashBytes(Uint8Array.of(97, 98, 99))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("gives the streaming hasher a decoded path instead of a URI", async () => {
  await hasher.hashFile("file:///var/App%20Data/video.mov");

  expect(BlobUtil.fs.hash).toHaveBeenCalledWith("/var/App Data/video.mov", "sha256");
});
