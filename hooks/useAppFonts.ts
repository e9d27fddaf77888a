import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

import { FONT_ASSETS } from "../constants/fontAssets";
import { fontFamilies } from "../constants/theme";

/** Returns whether loading has settled. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: FONT_ASSETS.regular,
    [fontFamilies.medium]: FONT_ASSETS.medium,
    [fontFamilies.semiBold]: FONT_ASSETS.semiBold,
    [fontFamilies.mono]: FONT_ASSETS.mono,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
