import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton } from "../../components/AppIconButton";
import type { IconName } from "../../components/Icon";
import { colors, spacing } from "../../constants/theme";
import type { CameraFacing, FlashMode } from "../../types/media";

/** A power of two, so that steps in and out return exactly to 0. */
const ZOOM_STEP = 0.125;

const FLASH_OPTIONS: Record<FlashMode, { icon: IconName; label: string; next: FlashMode }> = {
  auto: { icon: "flash-auto", label: "Flash: auto", next: "on" },
  on: { icon: "flash", label: "Flash: on", next: "off" },
  off: { icon: "flash-off", label: "Flash: off", next: "auto" },
};

interface ViewfinderToolsProps {
  flash: FlashMode;
  facing: CameraFacing;
  zoom: number;
  canFlip: boolean;
  onFlashChange: (flash: FlashMode) => void;
  onFlip: () => void;
  onZoomBy: (delta: number) => void;
}

/** The zoom buttons replace the pinch for a screen reader, for gloves and for one hand. */
export function ViewfinderTools({
  flash,
  facing,
  zoom,
  canFlip,
  onFlashChange,
  onFlip,
  onZoomBy,
}: ViewfinderToolsProps): ReactElement {
  const { icon, label, next } = FLASH_OPTIONS[flash];
  const buttonProps = { appearance: "dark", style: styles.button } as const;
  return (
    <View style={styles.column}>
      <AppIconButton {...buttonProps} icon={icon} label={label} onPress={() => onFlashChange(next)} />
      <AppIconButton
        {...buttonProps}
        icon="camera-flip-outline"
        label={facing === "back" ? "Switch to front camera" : "Switch to back camera"}
        isDisabled={!canFlip}
        onPress={onFlip}
      />
      <AppIconButton
        {...buttonProps}
        icon="magnify-plus-outline"
        label="Zoom in"
        isDisabled={zoom === 1}
        onPress={() => onZoomBy(ZOOM_STEP)}
      />
      {zoom > 0 && (
        <AppIconButton
          {...buttonProps}
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => onZoomBy(-ZOOM_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: "absolute", top: spacing.sm, right: spacing.sm, gap: spacing.sm },
  button: { backgroundColor: colors.darkOverlay },
});
