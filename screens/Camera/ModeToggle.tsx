import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme";
import type { CaptureKind } from "../../types/records";

const MODE_OPTIONS: readonly { value: CaptureKind; label: string }[] = [
  { value: "photo", label: "Photo" },
  { value: "video", label: "Video" },
];

interface ModeToggleProps {
  mode: CaptureKind;
  isDisabled: boolean;
  onChange: (mode: CaptureKind) => void;
}

export function ModeToggle({ mode, isDisabled, onChange }: ModeToggleProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Camera mode" style={styles.row}>
      {MODE_OPTIONS.map(({ value, label }) => {
        const isSelected = value === mode;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            isOnDark
            isDisabled={isDisabled && !isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="labelStrong"
                color={isSelected ? colors.darkBackground : colors.textOnDark}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", borderRadius: radii.pill },
  pill: { paddingHorizontal: 20, paddingVertical: spacing.sm, borderRadius: radii.pill },
  selected: { backgroundColor: colors.textOnDark },
});
