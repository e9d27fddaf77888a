import { readFileSync } from "node:fs";

import type { FontFiles, FontName } from "../../../types/media";

export const FONT_PATHS: Record<FontName, string> = {
  regular: require.resolve("@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf"),
  medium: require.resolve("@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf"),
  semiBold: require.resolve("@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf"),
  mono: require.resolve("@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf"),
};

/** Reads the same TrueType files that the app bundles. */
export function createFontFiles(): FontFiles {
  return {
    readBytes: async (name) => new Uint8Array(readFileSync(FONT_PATHS[name])),
    readBase64: async (name) => readFileSync(FONT_PATHS[name], "base64"),
  };
}
