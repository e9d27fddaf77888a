import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import type { DayGroup } from "../../domain/dayGroups";
import { formatCount } from "../../domain/text";
import { formatDayHeading } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { useToday } from "../../hooks/useToday";
import { selectTimeFormat } from "../../store/settingsSlice";
import { AppText } from "../AppText";

export function DayHeading({ group }: { group: DayGroup }): ReactElement {
  const today = useToday();
  const { dateFormat } = useAppSelector(selectTimeFormat);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" color={colors.heading}>
        {formatDayHeading(group.day, today, dateFormat)}
      </AppText>
      <AppText variant="bodySmall" color={colors.secondaryText}>
        {formatCount(group.captureIds.length, "capture")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
