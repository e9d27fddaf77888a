import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { Asset } from "expo-asset";

import type { FontFiles, FontName } from "../types/media";
import { fileStore } from "./fileStore";

const FONT_MODULES: Record<FontName, number> = {
  regular: IBMPlexSans_400Regular,
  medium: IBMPlexSans_500Medium,
  semiBold: IBMPlexSans_600SemiBold,
  mono: IBMPlexMono_500Medium,
};

/** In a release build `downloadAsync` uses no network: it gives the bundled font a file URI. */
async function getFontUri(name: FontName): Promise<string> {
  const { localUri } = await Asset.fromModule(FONT_MODULES[name]).downloadAsync();
  if (localUri === null) throw new Error(`Font "${name}" has no local URI`);
  return localUri;
}

export const fontFiles: FontFiles = {
  readBytes: async (name) => fileStore.readBytes(await getFontUri(name)),
  readBase64: async (name) => fileStore.readBase64(await getFontUri(name)),
};
