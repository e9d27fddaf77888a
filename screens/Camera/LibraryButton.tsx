import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectLatestCapture } from "../../store/capturesSlice";
import { selectSavingCount } from "../../store/sessionSlice";

export function LibraryButton(): ReactElement {
  const navigation = useNavigation();
  const latestCapture = useAppSelector(selectLatestCapture);
  const isSaving = useAppSelector((state) => selectSavingCount(state) > 0);

  return (
    <Touchable
      aria-label="Library"
      aria-busy={isSaving}
      isOnDark
      onPress={() => navigation.navigate("Library")}
      style={styles.button}
    >
      <View aria-hidden style={[styles.tile, latestCapture && styles.outlined]}>
        {latestCapture ? (
          <CaptureThumbnail capture={latestCapture} style={styles.thumbnail} />
        ) : (
          <Icon name="image-multiple-outline" color={colors.textOnDark} />
        )}
        {isSaving && (
          <ActivityIndicator color={colors.textOnDark} style={[StyleSheet.absoluteFill, styles.spinner]} />
        )}
      </View>
      <AppText variant="caption" color={colors.textOnDark} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {isSaving ? "Saving…" : "Library"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 72,
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  tile: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.darkSurface,
  },
  outlined: { borderWidth: 2, borderColor: colors.textOnDark },
  thumbnail: { width: 48, height: 48 },
  spinner: { backgroundColor: colors.scrim },
});
