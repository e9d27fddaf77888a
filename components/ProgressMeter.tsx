import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../constants/theme";
import { getPercentage } from "../domain/progress";
import { formatInteger } from "../domain/text";
import type { TaskProgress } from "../types/tasks";
import { AppText } from "./AppText";

interface ProgressMeterProps {
  /** The accessible name. */
  label: string;
  progress: TaskProgress;
}

/** A bar with the count and the percentage under it. */
export function ProgressMeter({ label, progress }: ProgressMeterProps): ReactElement {
  const percentage = getPercentage(progress);
  const countText = `${formatInteger(progress.completedCount)} of ${formatInteger(progress.totalCount)}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      aria-valuetext={countText}
      style={styles.meter}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <View style={styles.labels}>
        <AppText variant="bodySmall" color={colors.secondaryText}>
          {countText}
        </AppText>
        <AppText variant="labelStrong">{`${percentage}%`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  track: { height: 8, overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: "100%", backgroundColor: colors.primary },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
