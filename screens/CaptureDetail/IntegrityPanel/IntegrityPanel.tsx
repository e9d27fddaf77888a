import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppIconButton } from "../../../components/AppIconButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Footnote } from "../../../components/Footnote";
import { colors, spacing } from "../../../constants/theme";
import { HASH_SCOPE_NOTICE, INTEGRITY_DISCLAIMER } from "../../../domain/integrity";
import { formatFullTimestamp } from "../../../domain/timestamps";
import { useAppSelector } from "../../../hooks/useAppStore";
import { selectTimeFormat } from "../../../store/settingsSlice";
import type { Capture } from "../../../types/records";
import { HashBlock } from "./HashBlock";
import { HashExplanationSheet } from "./HashExplanationSheet";
import type { PanelStatus } from "./panelStatus";
import { StatusStrip } from "./StatusStrip";

interface IntegrityPanelProps {
  capture: Capture;
  status: PanelStatus;
  onVerify: () => void;
  onCopyHash: () => Promise<void>;
}

export function IntegrityPanel({ capture, status, onVerify, onCopyHash }: IntegrityPanelProps): ReactElement {
  const timeFormat = useAppSelector(selectTimeFormat);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);

  return (
    <Card title="Integrity">
      <View>
        <StatusStrip capture={capture} status={status} onVerify={onVerify} />
        <View style={styles.body}>
          <View style={styles.hashHeading}>
            <View accessible style={styles.hashTitles}>
              <AppText variant="labelStrong">Recorded fingerprint (SHA-256)</AppText>
              <AppText variant="caption" color={colors.secondaryText}>
                {formatFullTimestamp(capture.hashRecordedAt, timeFormat)}
              </AppText>
            </View>
            <AppIconButton
              icon="content-copy"
              label="Copy fingerprint"
              color={colors.primary}
              onPress={onCopyHash}
              style={styles.copyButton}
            />
          </View>
          <HashBlock label="Recorded fingerprint" sha256={capture.sha256} />
          {capture.mismatchSha256 !== null && (
            <>
              <AppText variant="labelStrong">Fingerprint now</AppText>
              <HashBlock label="Fingerprint now" sha256={capture.mismatchSha256} isMismatch />
            </>
          )}
          {/* Directly under the hashes, so that it is in view with a mismatch on a small phone. */}
          <Footnote text={INTEGRITY_DISCLAIMER} />
          <AppText variant="bodySmall" style={styles.scopeNotice}>
            {HASH_SCOPE_NOTICE}
          </AppText>
          <AppButton
            label="What does this mean?"
            variant="text"
            isCompact
            onPress={() => setIsExplanationVisible(true)}
            style={styles.explanationButton}
          />
        </View>
        <HashExplanationSheet
          capture={capture}
          isVisible={isExplanationVisible}
          onDismiss={() => setIsExplanationVisible(false)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  hashHeading: { flexDirection: "row", alignItems: "center" },
  hashTitles: { flex: 1 },
  copyButton: { marginRight: -spacing.md },
  scopeNotice: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // The negative margins align the label with the paragraph and keep the full touch target.
  explanationButton: {
    alignSelf: "flex-start",
    marginLeft: -spacing.md,
    marginTop: -spacing.lg,
    marginBottom: -spacing.md,
  },
});
