import { useEffect, useState, type ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { AppDialog } from "../../components/AppDialog";
import { formatCount } from "../../domain/text";
import { useAppSelector } from "../../hooks/useAppStore";
import { useToast } from "../../hooks/useToast";
import {
  selectHasCorruptData,
  selectRecoveredCount,
  selectWriteFailureCount,
} from "../../store/sessionSlice";

/** Reports failed writes, recovered captures and corrupt data, whichever screen is open. */
export function StorageNotices(): ReactElement {
  const showToast = useToast();
  const writeFailureCount = useAppSelector(selectWriteFailureCount);
  const recoveredCount = useAppSelector(selectRecoveredCount);
  const hasCorruptData = useAppSelector(selectHasCorruptData);
  const [isCorruptionAcknowledged, setIsCorruptionAcknowledged] = useState(false);
  const acknowledgeCorruption = (): void => setIsCorruptionAcknowledged(true);

  useEffect(() => {
    if (recoveredCount > 0)
      showToast(`${formatCount(recoveredCount, "capture")} recovered and added to your Library.`);
  }, [recoveredCount, showToast]);

  useEffect(() => {
    if (writeFailureCount === 0) return;
    showToast("Couldn’t save your latest changes. They’re kept for now, and Chalkline will try again.");
  }, [writeFailureCount, showToast]);

  return (
    <AppDialog
      isVisible={hasCorruptData && !isCorruptionAcknowledged}
      icon="alert-outline"
      tone="warning"
      title="Some saved details were damaged"
      message="Chalkline set them aside. Your photos and videos weren’t touched, but some notes, projects or settings may be missing."
      onDismiss={acknowledgeCorruption}
      actions={<AppButton label="OK" onPress={acknowledgeCorruption} />}
    />
  );
}
