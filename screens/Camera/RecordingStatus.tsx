import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "../../constants/theme";
import { formatDuration } from "../../domain/text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { OverlayLabel } from "./OverlayLabel";
import { StatusPill } from "./StatusPill";
import { useClockValue } from "./useClockValue";

const SECOND_MS = 1_000;

export function RecordingStatus({ startMs, isMuted }: { startMs: number; isMuted: boolean }): ReactElement {
  const elapsedTime = useClockValue(true, (nowMs) =>
    formatDuration(Math.floor(Math.max(0, nowMs - startMs) / SECOND_MS) * SECOND_MS),
  );
  useAnnouncement("Recording");

  return (
    <>
      <View accessible role="timer" aria-label={`Recording, ${elapsedTime}`}>
        <StatusPill
          text={elapsedTime}
          variant="mono"
          dotColor={colors.textOnDark}
          backgroundColor={colors.recording}
        />
      </View>
      {isMuted && <OverlayLabel icon="microphone-off" text="No sound" style={styles.soundLabel} />}
    </>
  );
}

const styles = StyleSheet.create({
  soundLabel: { backgroundColor: colors.darkSurface },
});
