import { useCallback, useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { LOW_FREE_SPACE_BYTES } from "../../constants/limits";
import { colors, spacing } from "../../constants/theme";
import { formatByteSize, formatCount } from "../../domain/text";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useToast } from "../../hooks/useToast";
import {
  measureStorageUsage,
  removeDerivedFiles,
  type StorageUsage,
} from "../../services/storageUsageService";
import { selectCaptureIds } from "../../store/capturesSlice";
import { selectLoadStatus } from "../../store/sessionSlice";

function SizeText({ sizeBytes }: { sizeBytes: number | undefined }): ReactElement {
  return (
    <AppText variant="labelStrong" color={colors.heading}>
      {sizeBytes === undefined ? "–" : formatByteSize(sizeBytes)}
    </AppText>
  );
}

export function StorageCard(): ReactElement {
  const device = useDeviceServices();
  const showToast = useToast();
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const captureCount = useAppSelector(selectCaptureIds).length;
  const [measurement, setMeasurement] = useState<StorageUsage | "pending" | "failed">("pending");
  const [isConfirming, setIsConfirming] = useState(false);
  const usage = typeof measurement === "string" ? undefined : measurement;

  const refreshUsage = useCallback(() => {
    measureStorageUsage(device).then(setMeasurement, () => setMeasurement("failed"));
  }, [device]);
  useEffect(refreshUsage, [refreshUsage]);

  async function clearDerivedFiles(): Promise<void> {
    const message = await removeDerivedFiles(device).then(
      () => "Temporary copies cleared",
      () => "Some temporary copies couldn’t be cleared. Try again.",
    );
    setIsConfirming(false);
    showToast(message);
    refreshUsage();
  }

  return (
    <>
      <Card
        title="Storage"
        trailing={usage && <SizeText sizeBytes={usage.mediaBytes + usage.derivedBytes} />}
      >
        {measurement === "failed" && (
          <Notice
            tone="error"
            message="Storage couldn’t be measured."
            action={{ label: "Try again", onPress: refreshUsage }}
            style={styles.notice}
          />
        )}
        <ListRow
          icon="image-multiple-outline"
          title="Photos and videos"
          subtitle={isLoaded ? formatCount(captureCount, "capture") : "Counting…"}
          trailing={<SizeText sizeBytes={usage?.mediaBytes} />}
        />
        <ListRow
          icon="file-clock-outline"
          title="Temporary copies"
          subtitle="Shares, exports, previews"
          trailing={<SizeText sizeBytes={usage?.derivedBytes} />}
        />
        <ListRow
          icon="cellphone"
          title="Storage left"
          subtitle="On this phone"
          trailing={<SizeText sizeBytes={usage?.freeSpaceBytes} />}
        />
        {usage && usage.freeSpaceBytes < LOW_FREE_SPACE_BYTES && (
          <Notice
            tone="warning"
            message="Storage is low. Clear temporary copies, or export finished projects and then delete them."
            style={styles.notice}
          />
        )}
        <ListRow
          icon="broom"
          title="Clear temporary copies"
          actionColor={colors.primary}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="broom"
        title="Clear temporary copies?"
        message="Your photos and videos stay, and so does anything you saved to a folder. If you just shared something, wait until it has been sent."
        confirmLabel="Clear"
        onConfirm={clearDerivedFiles}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.md },
});
