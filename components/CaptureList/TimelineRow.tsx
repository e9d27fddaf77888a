import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { RECOVERED_LABEL } from "../../domain/integrity";
import { formatCoordinates } from "../../domain/location";
import { formatTime } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectCaptureById } from "../../store/capturesSlice";
import { selectProjectById } from "../../store/projectsSlice";
import { selectTimeFormat } from "../../store/settingsSlice";
import { AppText } from "../AppText";
import { CaptureThumbnail } from "../CaptureThumbnail";
import { Icon, type IconName } from "../Icon";
import { Touchable } from "../Touchable";
import { CaptureBadges } from "./CaptureBadges";
import { describeCapture, formatCaptureSummary } from "./captureDescription";

interface TimelineRowProps {
  captureId: string;
  /** The rows of a day form one card, so its first and last rows draw the corners. */
  isFirst: boolean;
  isLast: boolean;
  onPress: (captureId: string) => void;
}

function CaptionLine({ icon, text, color }: { icon: IconName; text: string; color: string }): ReactElement {
  return (
    <View style={styles.captionLine}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={styles.caption}>
        {text}
      </AppText>
    </View>
  );
}

export const TimelineRow = memo(function TimelineRow({
  captureId,
  isFirst,
  isLast,
  onPress,
}: TimelineRowProps): ReactElement | null {
  const capture = useAppSelector((state) => selectCaptureById(state, captureId));
  const projectName = useAppSelector(
    (state) => selectProjectById(state, capture?.projectId ?? null)?.name ?? null,
  );
  const timeFormat = useAppSelector(selectTimeFormat);
  if (!capture) return null;

  return (
    <Touchable
      aria-label={describeCapture(capture, projectName, timeFormat)}
      onPress={() => onPress(captureId)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <CaptureThumbnail capture={capture} style={styles.thumbnail} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="heading">{formatTime(capture.takenAt, timeFormat)}</AppText>
          <CaptureBadges capture={capture} />
        </View>
        <AppText variant="bodySmall" numberOfLines={2}>
          {formatCaptureSummary(capture, projectName)}
        </AppText>
        <CaptionLine
          icon={capture.location ? "map-marker-outline" : "map-marker-off-outline"}
          text={formatCoordinates(capture.location)}
          color={colors.secondaryText}
        />
        {capture.recovered && <CaptionLine icon="history" text={RECOVERED_LABEL} color={colors.warning} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  thumbnail: { width: 76, height: 76 },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  captionLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  caption: { flex: 1 },
});
