import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

import { fontFamilies } from "../constants/theme";

/** Returns whether loading has settled. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: IBMPlexSans_400Regular,
    [fontFamilies.medium]: IBMPlexSans_500Medium,
    [fontFamilies.semiBold]: IBMPlexSans_600SemiBold,
    [fontFamilies.mono]: IBMPlexMono_500Medium,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
