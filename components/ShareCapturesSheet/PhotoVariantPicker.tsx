import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { colors, radii, spacing } from "../../constants/theme";
import { getStampContent, type StampContent } from "../../domain/stamp";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { getOriginalUri } from "../../services/mediaPaths";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectTimeFormat } from "../../store/settingsSlice";
import type { Capture, StampField } from "../../types/records";
import type { PhotoVariant } from "../../types/sharing";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { StampOverlay } from "../StampOverlay";
import { Touchable } from "../Touchable";

/** Keeps the stamp legible on a small card. At this scale the widest panel still fits. */
const STAMP_PREVIEW_SCALE = 1.25;

interface PhotoVariantPickerProps {
  photo: Capture;
  stampFields: readonly StampField[];
  value: PhotoVariant;
  onChange: (value: PhotoVariant) => void;
}

export function PhotoVariantPicker({
  photo,
  stampFields,
  value,
  onChange,
}: PhotoVariantPickerProps): ReactElement {
  const names = useAppSelector((state) => selectCaptureNames(state, photo), shallowEqual);
  const timeFormat = useAppSelector(selectTimeFormat);
  const isLargeText = useIsLargeText();
  const stampContent = getStampContent(photo, names, stampFields, timeFormat);

  return (
    <View role="radiogroup" aria-label="Photo version" style={[styles.group, !isLargeText && styles.row]}>
      <VariantCard
        title="Stamped copy"
        description={
          stampContent ? "A copy with the stamp on the photo" : "Nothing is chosen to show on the stamp"
        }
        photo={photo}
        stampContent={stampContent}
        isSelected={value === "stamped"}
        onSelect={() => onChange("stamped")}
      />
      <VariantCard
        title="Original"
        description="The file as taken, with no stamp"
        photo={photo}
        stampContent={null}
        isSelected={value === "original"}
        onSelect={() => onChange("original")}
      />
    </View>
  );
}

interface VariantCardProps {
  title: string;
  description: string;
  photo: Capture;
  stampContent: StampContent | null;
  isSelected: boolean;
  onSelect: () => void;
}

function VariantCard({
  title,
  description,
  photo,
  stampContent,
  isSelected,
  onSelect,
}: VariantCardProps): ReactElement {
  const device = useDeviceServices();
  const { ImageView } = device.imageTools;
  const isLargeText = useIsLargeText();
  const [previewWidth, setPreviewWidth] = useState(0);
  const stampSide = previewWidth * STAMP_PREVIEW_SCALE;

  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onSelect}
      style={[styles.card, !isLargeText && styles.cardInRow, isSelected && styles.selectedCard]}
    >
      <View
        aria-hidden
        style={[styles.preview, isLargeText && styles.widePreview]}
        onLayout={(event) => setPreviewWidth(event.nativeEvent.layout.width)}
      >
        <ImageView uri={getOriginalUri(device, photo)} contentFit="cover" style={StyleSheet.absoluteFill} />
        <StampOverlay content={stampContent} photoSize={{ width: stampSide, height: stampSide }} />
      </View>
      <View style={styles.caption}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <Icon
            name={isSelected ? "check-circle" : "circle-outline"}
            size={20}
            color={isSelected ? colors.primary : colors.secondaryText}
          />
        </View>
        <AppText variant="bodySmall" color={colors.secondaryText}>
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: "row" },
  card: { overflow: "hidden", borderWidth: 2, borderColor: colors.border, borderRadius: radii.card },
  cardInRow: { flex: 1 },
  selectedCard: { borderColor: colors.primary },
  preview: { aspectRatio: 1, overflow: "hidden", backgroundColor: colors.track },
  widePreview: { aspectRatio: 3 / 2 },
  caption: { padding: spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
});
