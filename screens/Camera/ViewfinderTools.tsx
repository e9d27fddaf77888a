import type { ComponentProps, ReactElement, ReactNode } from "react";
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

function ToolButton(props: ComponentProps<typeof AppIconButton>): ReactElement {
  return <AppIconButton {...props} appearance="dark" style={styles.button} />;
}

export function FlashButton({
  flash,
  onChange,
}: {
  flash: FlashMode;
  onChange: (flash: FlashMode) => void;
}): ReactElement {
  const { icon, label, next } = FLASH_OPTIONS[flash];
  return <ToolButton icon={icon} label={label} onPress={() => onChange(next)} />;
}

export function TorchButton({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <ToolButton
      icon={isOn ? "flashlight" : "flashlight-off"}
      label={isOn ? "Light: on" : "Light: off"}
      color={isOn ? colors.accentOnDark : colors.textOnDark}
      onPress={() => onChange(!isOn)}
    />
  );
}

interface ViewfinderToolsProps {
  facing: CameraFacing;
  zoom: number;
  canFlip: boolean;
  onFlip: () => void;
  onZoomBy: (delta: number) => void;
  /** The flash or torch button. */
  children: ReactNode;
}

/** The zoom buttons replace the pinch for a screen reader, for gloves and for one hand. */
export function ViewfinderTools({
  facing,
  zoom,
  canFlip,
  onFlip,
  onZoomBy,
  children,
}: ViewfinderToolsProps): ReactElement {
  return (
    <View style={styles.column}>
      {children}
      <ToolButton
        icon="camera-flip-outline"
        label={facing === "back" ? "Switch to front camera" : "Switch to back camera"}
        isDisabled={!canFlip}
        onPress={onFlip}
      />
      <ToolButton
        icon="magnify-plus-outline"
        label="Zoom in"
        isDisabled={zoom === 1}
        onPress={() => onZoomBy(ZOOM_STEP)}
      />
      {zoom > 0 && (
        <ToolButton icon="magnify-minus-outline" label="Zoom out" onPress={() => onZoomBy(-ZOOM_STEP)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: "absolute", top: spacing.sm, right: spacing.sm, gap: spacing.sm },
  button: { backgroundColor: colors.darkOverlay },
});
