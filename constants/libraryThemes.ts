import { DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { colors, fontFamilies } from "./theme";

// Each weight is its own family, and Android falls back to the system font if fontWeight is also bold.
const REGULAR_FONT = { fontFamily: fontFamilies.regular, fontWeight: "400" } as const;
const MEDIUM_FONT = { fontFamily: fontFamilies.medium, fontWeight: "400" } as const;
const SEMI_BOLD_FONT = { fontFamily: fontFamilies.semiBold, fontWeight: "400" } as const;

const regularFonts = configureFonts({ config: { ...REGULAR_FONT, letterSpacing: 0 } });

export const PAPER_THEME: MD3Theme = {
  ...MD3LightTheme,
  fonts: { ...regularFonts, labelLarge: { ...regularFonts.labelLarge, ...SEMI_BOLD_FONT } },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.textOnDark,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.heading,
    secondary: colors.primary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.heading,
    tertiary: colors.heading,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.heading,
    error: colors.error,
    errorContainer: colors.errorContainer,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.track,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    inverseSurface: colors.darkSurface,
    inverseOnSurface: colors.textOnDark,
    inversePrimary: colors.accentOnDark,
    backdrop: colors.scrim,
    elevation: {
      level0: "transparent",
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
  fonts: { regular: REGULAR_FONT, medium: MEDIUM_FONT, bold: SEMI_BOLD_FONT, heavy: SEMI_BOLD_FONT },
};
