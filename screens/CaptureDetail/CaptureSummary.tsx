import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { RecoveredBadge } from "../../components/RecoveredBadge";
import { TagBadge } from "../../components/TagBadge";
import { colors, spacing } from "../../constants/theme";
import { formatDateTime } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectTimeFormat } from "../../store/settingsSlice";
import type { Capture } from "../../types/records";

/** The time, the tag and the start of the note. `DetailsCard` has the whole note. */
export function CaptureSummary({ capture }: { capture: Capture }): ReactElement {
  const timeFormat = useAppSelector(selectTimeFormat);
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="title" color={colors.heading} style={styles.title}>
          {formatDateTime(capture.takenAt, timeFormat)}
        </AppText>
        {capture.tag !== null && <TagBadge tag={capture.tag} />}
      </View>
      {capture.recovered && <RecoveredBadge />}
      {capture.note !== null && <AppText numberOfLines={2}>{capture.note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
