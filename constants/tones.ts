import { colors } from "./theme";

/** The meaning of a result or a message. A tone is always shown with an icon and a word. */
export type Tone = "info" | "success" | "warning" | "error";

export const TONE_COLORS: Record<Tone, { foreground: string; container: string }> = {
  info: { foreground: colors.primary, container: colors.primaryContainer },
  success: { foreground: colors.success, container: colors.successContainer },
  warning: { foreground: colors.warning, container: colors.warningContainer },
  error: { foreground: colors.error, container: colors.errorContainer },
};
