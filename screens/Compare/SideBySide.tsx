import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { TAG_LABELS } from "../../constants/messages";
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from "../../constants/theme";
import { layOutPair } from "../../domain/pairLayout";
import { PAIR_SIDES } from "../../domain/pairs";
import type { PixelSize } from "../../types/media";
import type { CaptureTag } from "../../types/records";
import { ComparePhoto } from "./ComparePhoto";
import type { SelectedPhotos } from "./usePairSelection";

interface SideBySideProps {
  photos: SelectedPhotos;
  bounds: PixelSize;
  onChoose: (side: CaptureTag) => void;
}

/** Both photos in full; each opens its capture. A side without a photo opens the picker. */
export function SideBySide({ photos, bounds, onChoose }: SideBySideProps): ReactElement {
  const navigation = useNavigation();
  const layout = layOutPair(photos, bounds, spacing.sm);
  const captureIds = PAIR_SIDES.flatMap((side) => photos[side]?.id ?? []);

  function renderSide(side: CaptureTag): ReactElement {
    const photo = photos[side];
    const { x, y, ...size } = layout[side];
    const style = [styles.tile, size, { left: x, top: y }];
    if (photo) {
      return (
        <Touchable
          key={side}
          aria-label={`Open the ${TAG_LABELS[side]} photo`}
          isOnDark
          onPress={() => navigation.navigate("CaptureDetail", { captureId: photo.id, captureIds })}
          style={style}
        >
          <ComparePhoto photo={photo} side={side} size={size} />
        </Touchable>
      );
    }
    const label = `Choose the ${TAG_LABELS[side]} photo`;
    return (
      <Touchable
        key={side}
        aria-label={label}
        onPress={() => onChoose(side)}
        style={[style, styles.emptyTile]}
      >
        <Icon name="image-plus-outline" size={32} color={colors.primary} />
        <AppText
          variant="labelStrong"
          color={colors.primary}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.emptyLabel}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return <View style={layout.size}>{PAIR_SIDES.map(renderSide)}</View>;
}

const styles = StyleSheet.create({
  tile: { position: "absolute", overflow: "hidden", borderRadius: radii.card },
  emptyTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  emptyLabel: { textAlign: "center" },
});
