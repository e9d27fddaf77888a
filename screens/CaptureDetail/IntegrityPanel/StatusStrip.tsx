import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { RecoveredBadge } from "../../../components/RecoveredBadge";
import { colors, radii, spacing } from "../../../constants/theme";
import { TONE_COLORS } from "../../../constants/tones";
import { formatRelativeDateTime, type TimeFormat } from "../../../domain/timestamps";
import { useAppSelector } from "../../../hooks/useAppStore";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useToday } from "../../../hooks/useToday";
import { selectTimeFormat } from "../../../store/settingsSlice";
import type { Capture } from "../../../types/records";
import { type PanelStatus, STATUS_CONTENT } from "./panelStatus";

const ICON_CIRCLE_SIZE = 44;

interface StatusStripProps {
  capture: Capture;
  status: PanelStatus;
  onVerify: () => void;
}

/** "Checked today, 9:44 AM" or "Checked Jan 6, 2027, 9:44 AM" */
function formatLastCheck(verifiedAt: string | null, today: string, timeFormat: TimeFormat): string {
  if (verifiedAt === null) return "Not checked yet";
  const dateTime = formatRelativeDateTime(verifiedAt, today, timeFormat);
  return `Checked ${dateTime.replace(/^(Today|Yesterday)/, (dayName) => dayName.toLowerCase())}`;
}

/** Verify has the same position in every status, so it keeps the screen reader's focus and needs no scrolling. */
export function StatusStrip({ capture, status, onVerify }: StatusStripProps): ReactElement {
  const today = useToday();
  const timeFormat = useAppSelector(selectTimeFormat);
  const isLargeText = useIsLargeText();
  const { title, sentence, tone, icon } = STATUS_CONTENT[status];
  const { foreground, container } = TONE_COLORS[tone];
  const isChecking = status === "checking";
  const hasResult = capture.lastVerify !== null;

  return (
    <View style={[styles.strip, { backgroundColor: container }]}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={[styles.row, !isLargeText && styles.flexible]}>
          <View style={[styles.iconCircle, { backgroundColor: foreground }]}>
            {icon === null ? (
              <ActivityIndicator color={colors.textOnDark} aria-hidden />
            ) : (
              <Icon name={icon} color={colors.textOnDark} />
            )}
          </View>
          <View accessible style={styles.flexible}>
            <AppText variant="title" color={foreground}>
              {title}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {isChecking ? "Reading the file" : formatLastCheck(capture.lastVerifiedAt, today, timeFormat)}
            </AppText>
          </View>
        </View>
        <AppButton
          label="Verify"
          variant={hasResult ? "tonal" : "primary"}
          isDisabled={isChecking}
          onPress={onVerify}
          style={[styles.verifyButton, hasResult && styles.outlinedButton]}
        />
      </View>
      <AppText variant="bodySmall">{sentence}</AppText>
      {capture.recovered && <RecoveredBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  column: { gap: spacing.sm },
  flexible: { flex: 1 },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  verifyButton: { borderWidth: 1, borderColor: colors.primary },
  outlinedButton: { backgroundColor: colors.surface },
});
