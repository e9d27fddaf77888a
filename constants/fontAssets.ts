import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";

import type { FontName } from "../types/media";

/** The bundler's asset reference for each font file. */
export const FONT_ASSETS: Record<FontName, number> = {
  regular: IBMPlexSans_400Regular,
  medium: IBMPlexSans_500Medium,
  semiBold: IBMPlexSans_600SemiBold,
  mono: IBMPlexMono_500Medium,
};
