import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { colors, spacing } from "../../constants/theme";
import { formatIntegritySummary, type IntegritySummary } from "../../domain/projectCaptures";
import { useAppSelector } from "../../hooks/useAppStore";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useToday } from "../../hooks/useToday";
import { selectTimeFormat } from "../../store/settingsSlice";

interface IntegritySummaryRowProps {
  summary: IntegritySummary;
  onVerifyAll: () => Promise<void>;
}

function getStatusIcon({ counts }: IntegritySummary): { name: IconName; color: string } {
  if (counts.mismatch > 0) return { name: "shield-alert-outline", color: colors.error };
  if (counts.missing > 0) return { name: "shield-alert-outline", color: colors.warning };
  if (counts.unchecked > 0) return { name: "shield-outline", color: colors.secondaryText };
  return { name: "shield-check-outline", color: colors.success };
}

export function IntegritySummaryRow({ summary, onVerifyAll }: IntegritySummaryRowProps): ReactElement {
  const { dateFormat } = useAppSelector(selectTimeFormat);
  const today = useToday();
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={[styles.status, !isLargeText && styles.statusInRow]}>
        <Icon {...getStatusIcon(summary)} />
        <AppText variant="bodySmall" style={styles.text}>
          {formatIntegritySummary(summary, today, dateFormat)}
        </AppText>
      </View>
      <AppButton label="Verify all" variant="text" isCompact onPress={onVerifyAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingLeft: spacing.lg, paddingRight: spacing.xs },
  column: { paddingHorizontal: spacing.lg },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  statusInRow: { flex: 1 },
  text: { flex: 1 },
});
