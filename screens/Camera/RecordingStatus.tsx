import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from "../../constants/theme";
import { formatDuration } from "../../domain/text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { OverlayLabel } from "./OverlayLabel";
import { useClockValue } from "./useClockValue";

const SECOND_MS = 1_000;

export function RecordingStatus({ startMs, isMuted }: { startMs: number; isMuted: boolean }): ReactElement {
  const elapsedTime = useClockValue(true, (nowMs) =>
    formatDuration(Math.floor(Math.max(0, nowMs - startMs) / SECOND_MS) * SECOND_MS),
  );
  useAnnouncement("Recording");

  return (
    <>
      <View accessible role="timer" aria-label={`Recording, ${elapsedTime}`} style={styles.timer}>
        <View style={styles.dot} />
        <AppText variant="mono" color={colors.textOnDark} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {elapsedTime}
        </AppText>
      </View>
      {isMuted && <OverlayLabel icon="microphone-off" text="No sound" style={styles.soundLabel} />}
    </>
  );
}

const styles = StyleSheet.create({
  timer: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.recording,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.textOnDark },
  soundLabel: { backgroundColor: colors.darkSurface },
});
