import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "../../assets/logo.png";
import { AppText } from "../../components/AppText";
import { colors, MAX_BAR_FONT_SCALE, spacing } from "../../constants/theme";

export function CameraTopBar(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <Image source={logo} aria-hidden style={styles.logo} />
      <AppText
        role="heading"
        variant="heading"
        color={colors.textOnDark}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        Chalkline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  logo: { width: 28, height: 28 },
});
