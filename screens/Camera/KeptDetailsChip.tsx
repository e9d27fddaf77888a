import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { TAG_LABELS } from "../../constants/messages";
import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectKeptDetails } from "../../store/captureThunks";
import { settingsChanged } from "../../store/settingsSlice";
import type { KeptDetails } from "../../types/records";
import { KeptDetailsSheet } from "./KeptDetailsSheet";
import { useCurrentDay } from "./useClockValue";

/** "Before · Kitchen · 14" */
function summarizeDetails({ tag, fieldValues }: KeptDetails): string {
  const parts = [tag && TAG_LABELS[tag], ...Object.values(fieldValues)];
  return parts.filter(Boolean).join(" · ") || "No details";
}

export function KeptDetailsChip({ isActive }: { isActive: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const today = useCurrentDay(isActive);
  const keptDetails = useAppSelector((state) => selectKeptDetails(state, today));
  const [isEditing, setIsEditing] = useState(false);
  if (keptDetails === null && isEditing) setIsEditing(false);
  if (keptDetails === null) return null;
  const summary = summarizeDetails(keptDetails);

  function clearDetails(): void {
    dispatch(settingsChanged({ keptDetails: null }));
  }

  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={`Kept details: ${summary}`}
        isOnDark
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <Icon name="pin-outline" size={18} color={colors.accentOnDark} />
        <AppText
          variant="label"
          color={colors.textOnDark}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.summary}
        >
          {summary}
        </AppText>
      </Touchable>
      <AppIconButton icon="close" label="Clear kept details" appearance="dark" onPress={clearDetails} />
      {isEditing && (
        <KeptDetailsSheet
          keptDetails={keptDetails}
          onClear={clearDetails}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    borderRadius: radii.pill,
    backgroundColor: colors.darkOverlay,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
  },
  summary: { flexShrink: 1 },
});
