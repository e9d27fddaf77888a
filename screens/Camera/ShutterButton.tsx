import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Not a `Touchable`: each tap of a double tap takes a photo. */
export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[styles.disc, (pressed || isBusy) && styles.pressed]}>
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
  disc: { flex: 1, justifyContent: "center", borderRadius: radii.pill, backgroundColor: colors.textOnDark },
  pressed: { backgroundColor: colors.secondaryTextOnDark, transform: [{ scale: 0.9 }] },
  disabled: { opacity: 0.3 },
});
