import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Icon } from "../../components/Icon";
import { RecoveredBadge } from "../../components/RecoveredBadge";
import { Touchable } from "../../components/Touchable";
import { TAG_LABELS } from "../../constants/messages";
import { colors, radii, spacing } from "../../constants/theme";
import { RECOVERED_LABEL } from "../../domain/integrity";
import { PAIR_SIDES } from "../../domain/pairs";
import { formatDay, formatTime, getDay } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { selectTimeFormat } from "../../store/settingsSlice";
import type { Capture, CaptureTag } from "../../types/records";
import type { SelectedPhotos } from "./usePairSelection";

interface PhotoSlotsProps {
  photos: SelectedPhotos;
  onChoose: (side: CaptureTag) => void;
}

/** Each side's timestamp, on the button that changes its photo. */
export function PhotoSlots({ photos, onChoose }: PhotoSlotsProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.slots, !isLargeText && styles.row]}>
      {PAIR_SIDES.map((side) => (
        <View key={side} style={!isLargeText && styles.cell}>
          <PhotoSlot side={side} photo={photos[side]} onPress={() => onChoose(side)} />
        </View>
      ))}
    </View>
  );
}

interface PhotoSlotProps {
  side: CaptureTag;
  photo: Capture | undefined;
  onPress: () => void;
}

function PhotoSlot({ side, photo, onPress }: PhotoSlotProps): ReactElement {
  const timeFormat = useAppSelector(selectTimeFormat);
  const day = photo ? formatDay(getDay(photo.takenAt), timeFormat.dateFormat) : "Not chosen";
  const time = photo && formatTime(photo.takenAt, timeFormat);
  const nameParts = [`${TAG_LABELS[side]} photo`, day, time, photo?.recovered && RECOVERED_LABEL];

  return (
    <Touchable
      aria-label={nameParts.filter(Boolean).join(", ")}
      accessibilityHint="Chooses another photo"
      onPress={onPress}
      style={styles.slot}
    >
      <View style={styles.summary}>
        {photo ? (
          <CaptureThumbnail capture={photo} style={styles.thumbnail} />
        ) : (
          <View style={styles.thumbnail} />
        )}
        <View style={styles.cell}>
          <View style={styles.labelRow}>
            <AppText variant="captionStrong" color={colors.primary}>
              {TAG_LABELS[side]}
            </AppText>
            <Icon name="chevron-down" size={16} color={colors.primary} />
          </View>
          <AppText variant="labelStrong">{day}</AppText>
          {time !== undefined && (
            <AppText variant="caption" color={colors.secondaryText}>
              {time}
            </AppText>
          )}
        </View>
      </View>
      {photo?.recovered && <RecoveredBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slots: { gap: spacing.sm },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
  slot: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  thumbnail: { width: 42, height: 52, borderRadius: radii.tile, backgroundColor: colors.track },
  labelRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
