import type { TextStyle } from "react-native";

export const colors = {
  primary: "#2F6FA8",
  primaryContainer: "#E8F1F9",
  brand: "#347AB8",
  accentOnDark: "#8CC4F5",
  heading: "#1F3759",
  text: "#1C2530",
  secondaryText: "#5B6673",
  background: "#F4F6F8",
  surface: "#FFFFFF",
  titleStrip: "#F9FAFC",
  track: "#E7EBF0",
  border: "#DDE2E8",
  inputBorder: "#AAB3BD",
  success: "#1B7A3D",
  successContainer: "#E5F4EA",
  error: "#C62828",
  errorContainer: "#FDECEB",
  warning: "#9A4A00",
  warningContainer: "#FFF1DF",
  darkBackground: "#0B1017",
  darkSurface: "#282C33",
  darkOverlay: "rgba(11, 16, 23, 0.76)",
  textOnDark: "#FFFFFF",
  secondaryTextOnDark: "#C3CAD3",
  successOnDark: "#4CD37B",
  warningOnDark: "#FFB020",
  recording: "#D92D20",
  scrim: "rgba(11, 16, 23, 0.55)",
  ripple: "rgba(31, 55, 89, 0.12)",
  rippleOnDark: "rgba(255, 255, 255, 0.24)",
} as const;

export const fontFamilies = {
  regular: "IBMPlexSans_400Regular",
  medium: "IBMPlexSans_500Medium",
  semiBold: "IBMPlexSans_600SemiBold",
  mono: "IBMPlexMono_500Medium",
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.semiBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 14, lineHeight: 20 },
  monoSmall: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 8, control: 10, card: 12, dialog: 16, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Limits the growth of text in bars, whose height would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** The background that a component is drawn on. */
export type Appearance = "light" | "dark";
