import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { Buffer } from "buffer";

import type { FontFiles, FontName } from "../../types/media";
import { fetchAssetBytes } from "./assetFiles";

const FONT_ASSETS: Record<FontName, number> = {
  regular: IBMPlexSans_400Regular,
  medium: IBMPlexSans_500Medium,
  semiBold: IBMPlexSans_600SemiBold,
  mono: IBMPlexMono_500Medium,
};

export const browserFontFiles: FontFiles = {
  readBytes: (name) => fetchAssetBytes(FONT_ASSETS[name]),
  readBase64: async (name) => Buffer.from(await fetchAssetBytes(FONT_ASSETS[name])).toString("base64"),
};
