import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../constants/theme";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { AppText } from "./AppText";

interface DetailRowProps {
  label: string;
  value: string;
  isMono?: boolean;
}

/** A label and its value, as a row of a `Card`. */
export function DetailRow({ label, value, isMono = false }: DetailRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.container, !isLargeText && styles.row]}>
      <AppText variant="bodySmall" color={colors.secondaryText} style={!isLargeText && styles.label}>
        {label}
      </AppText>
      <AppText selectable variant={isMono ? "mono" : "bodySmall"} style={!isLargeText && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  label: { width: 88 },
  value: { flex: 1 },
});
