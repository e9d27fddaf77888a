import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { colors, spacing } from "../../constants/theme";
import { formatIntegritySummary, type IntegritySummary } from "../../domain/projectCaptures";
import { useAppSelector } from "../../hooks/useAppStore";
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
  return (
    <View style={styles.row}>
      <Icon {...getStatusIcon(summary)} />
      <AppText variant="bodySmall" style={styles.text}>
        {formatIntegritySummary(summary, today, dateFormat)}
      </AppText>
      <AppButton label="Verify all" variant="text" isCompact onPress={onVerifyAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.lg, paddingRight: spacing.xs },
  text: { flex: 1, marginLeft: spacing.sm, paddingVertical: spacing.sm },
});
