import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { RECOVERED_LABEL } from "../../domain/integrity";
import { formatCoordinates } from "../../domain/location";
import { formatTime } from "../../domain/timestamps";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import type { Capture } from "../../types/records";
import { AppText } from "../AppText";
import { CaptureThumbnail } from "../CaptureThumbnail";
import { Icon, type IconName } from "../Icon";
import { Touchable } from "../Touchable";
import { CaptureBadges } from "./CaptureBadges";
import { formatCaptureSummary, formatFieldSummary } from "./captureDescription";
import { SelectionMark } from "./SelectionMark";
import { useCaptureItem, type CaptureItemProps } from "./useCaptureItem";

interface TimelineRowProps extends CaptureItemProps {
  /** The rows of a day form one card, so its first and last rows draw the corners. */
  isFirst: boolean;
  isLast: boolean;
}

function CaptionLine({ icon, text, color }: { icon: IconName; text: string; color: string }): ReactElement {
  return (
    <View style={styles.captionLine}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} numberOfLines={2} style={styles.caption}>
        {text}
      </AppText>
    </View>
  );
}

function CaptureDetails({
  capture,
  projectName,
}: {
  capture: Capture;
  projectName: string | null;
}): ReactElement {
  const fieldSummary = formatFieldSummary(capture);
  return (
    <>
      <AppText variant="bodySmall" numberOfLines={2}>
        {formatCaptureSummary(capture, projectName)}
      </AppText>
      {fieldSummary !== "" && (
        <CaptionLine icon="format-list-bulleted" text={fieldSummary} color={colors.secondaryText} />
      )}
      <CaptionLine
        icon={capture.location ? "map-marker-outline" : "map-marker-off-outline"}
        text={formatCoordinates(capture.location)}
        color={colors.secondaryText}
      />
      {capture.recovered && <CaptionLine icon="history" text={RECOVERED_LABEL} color={colors.warning} />}
    </>
  );
}

/** At large text sizes the details move under the thumbnail, where they have the row's full width. */
export const TimelineRow = memo(function TimelineRow({
  isFirst,
  isLast,
  ...itemProps
}: TimelineRowProps): ReactElement | null {
  const item = useCaptureItem(itemProps);
  const isLargeText = useIsLargeText();
  if (item === null) return null;
  const { capture, projectName, timeFormat, isSelected, touchableProps } = item;
  const details = <CaptureDetails capture={capture} projectName={projectName} />;

  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        isSelected && styles.selectedRow,
      ]}
    >
      <View style={styles.columns}>
        <CaptureThumbnail capture={capture} style={styles.thumbnail} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="heading">{formatTime(capture.takenAt, timeFormat)}</AppText>
            <CaptureBadges capture={capture} />
          </View>
          {!isLargeText && details}
        </View>
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      </View>
      {isLargeText && details}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  selectedRow: { backgroundColor: colors.primaryContainer },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.md },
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
