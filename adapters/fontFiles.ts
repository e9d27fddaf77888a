import { Asset } from "expo-asset";

import { FONT_ASSETS } from "../constants/fontAssets";
import type { FontFiles, FontName } from "../types/media";
import { fileStore } from "./fileStore";

/** In a release build `downloadAsync` uses no network: it gives the bundled font a file URI. */
async function getFontUri(name: FontName): Promise<string> {
  const { localUri } = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
  if (localUri === null) throw new Error(`Font "${name}" has no local URI`);
  return localUri;
}

export const fontFiles: FontFiles = {
  readBytes: async (name) => fileStore.readBytes(await getFontUri(name)),
  readBase64: async (name) => fileStore.readBase64(await getFontUri(name)),
};
