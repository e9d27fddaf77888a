import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";

const ACTION_LABELS = { photo: "Take photo", record: "Start recording", stop: "Stop recording" } as const;

interface ShutterButtonProps {
  action: keyof typeof ACTION_LABELS;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Not a `Touchable`: each tap of a double tap takes a photo. */
export function ShutterButton({ action, isBusy, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={ACTION_LABELS[action]}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[styles.disc, styles[action], (pressed || isBusy) && styles.pressed]}>
          {isBusy && <ActivityIndicator color={colors.darkBackground} aria-hidden />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.textOnDark,
  },
  disc: { flex: 1, justifyContent: "center", borderRadius: radii.pill },
  photo: { backgroundColor: colors.textOnDark },
  record: { backgroundColor: colors.recording },
  stop: { margin: spacing.lg, borderRadius: radii.tile, backgroundColor: colors.recording },
  pressed: { backgroundColor: colors.secondaryTextOnDark, transform: [{ scale: 0.9 }] },
  disabled: { opacity: 0.3 },
});
