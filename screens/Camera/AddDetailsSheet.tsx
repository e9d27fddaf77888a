import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { ButtonRow } from "../../components/ButtonRow";
import { CaptureDetailsForm, getDetailsValues, toCaptureEdit } from "../../components/CaptureDetailsForm";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Icon } from "../../components/Icon";
import { Sheet } from "../../components/Sheet";
import { colors, spacing } from "../../constants/theme";
import { getShortHash } from "../../domain/integrity";
import { useAppDispatch } from "../../hooks/useAppStore";
import { editCaptures } from "../../store/editThunks";
import type { Capture } from "../../types/records";

const TITLE = "Add details";

function SavedCaptureSummary({ capture }: { capture: Capture }): ReactElement {
  return (
    <View style={styles.summary}>
      <CaptureThumbnail capture={capture} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" color={colors.heading}>
          {TITLE}
        </AppText>
        <View style={styles.status}>
          <Icon name="check-circle" size={16} color={colors.success} />
          <AppText variant="bodySmall" color={colors.success} style={styles.text}>
            Saved · fingerprint{" "}
            <AppText variant="mono" color={colors.success}>
              {getShortHash(capture.sha256)}
            </AppText>
          </AppText>
        </View>
      </View>
    </View>
  );
}

interface AddDetailsSheetProps {
  capture: Capture;
  onClose: () => void;
}

/** Open while mounted. Only Skip discards what was typed; a swipe down or Back saves it. */
export function AddDetailsSheet({ capture, onClose }: AddDetailsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [values, setValues] = useState(() => getDetailsValues(capture));

  function saveAndClose(): void {
    dispatch(editCaptures([capture.id], toCaptureEdit(values)));
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={TITLE}
      header={<SavedCaptureSummary capture={capture} />}
      onDismiss={saveAndClose}
      footer={
        <ButtonRow>
          <AppButton label="Skip" variant="tonal" onPress={onClose} />
          <AppButton label="Save details" onPress={saveAndClose} />
        </ButtonRow>
      }
    >
      <CaptureDetailsForm values={values} onChange={setValues} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: 56, height: 56 },
  text: { flexShrink: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
