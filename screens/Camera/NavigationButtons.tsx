import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectLatestCapture } from "../../store/capturesSlice";
import { selectSavingCount } from "../../store/sessionSlice";

interface TileButtonProps {
  label: string;
  isSaving?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function TileButton({ label, isSaving = false, onPress, children }: TileButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} aria-busy={isSaving} isOnDark onPress={onPress} style={styles.button}>
      <View aria-hidden style={styles.tile}>
        {children}
        {isSaving && (
          <ActivityIndicator color={colors.textOnDark} style={[StyleSheet.absoluteFill, styles.spinner]} />
        )}
      </View>
      <AppText variant="caption" color={colors.textOnDark} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {isSaving ? "Saving…" : label}
      </AppText>
    </Touchable>
  );
}

export function LibraryButton(): ReactElement {
  const navigation = useNavigation();
  const latestCapture = useAppSelector(selectLatestCapture);
  const isSaving = useAppSelector((state) => selectSavingCount(state) > 0);

  return (
    <TileButton label="Library" isSaving={isSaving} onPress={() => navigation.navigate("Library")}>
      {latestCapture ? (
        <View style={styles.outline}>
          <CaptureThumbnail capture={latestCapture} style={styles.thumbnail} />
        </View>
      ) : (
        <Icon name="image-multiple-outline" color={colors.textOnDark} />
      )}
    </TileButton>
  );
}

export function ProjectsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <TileButton label="Projects" onPress={() => navigation.navigate("Projects")}>
      <Icon name="folder-multiple-outline" color={colors.textOnDark} />
    </TileButton>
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
  outline: {
    overflow: "hidden",
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.textOnDark,
  },
  thumbnail: { width: 48, height: 48 },
  spinner: { backgroundColor: colors.scrim },
});
