import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { CaptureDetailsForm } from "../../components/CaptureDetailsForm";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Icon } from "../../components/Icon";
import { SwitchRow } from "../../components/SwitchRow";
import { colors, spacing } from "../../constants/theme";
import { getKeptValues } from "../../domain/captureDetails";
import { getShortHash } from "../../domain/integrity";
import { getToday } from "../../domain/timestamps";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useDetailsForm, type DetailsEdit } from "../../hooks/useDetailsForm";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useToast } from "../../hooks/useToast";
import { editCaptures } from "../../store/editThunks";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";
import type { Capture } from "../../types/records";
import { DetailsSheet } from "./DetailsSheet";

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
  const { clock } = useDeviceServices();
  const showToast = useToast();
  const { projectId } = capture;
  const form = useDetailsForm(capture, projectId);
  const [shouldKeepDetails, setShouldKeepDetails] = useState(false);
  // Kept details belong to the active project, which can have changed since the press.
  const canKeepDetails = useAppSelector((state) => selectSettings(state).activeProjectId === projectId);

  function saveDetails(edit: DetailsEdit): void {
    dispatch(editCaptures([capture.id], { ...edit, isInitialEntry: true }));
    if (shouldKeepDetails) {
      const keptDetails = {
        ...getKeptValues(capture, edit.fields),
        tag: edit.tag,
        projectId,
        day: getToday(clock),
      };
      dispatch(settingsChanged({ keptDetails }));
    }
    onClose();
  }

  function saveAndStopAsking(): void {
    const edit = form.validate();
    if (edit === null) return;
    saveDetails(edit);
    dispatch(settingsChanged({ askForDetails: false }));
    showToast("You can turn “Ask for details” back on in Settings.");
  }

  return (
    <DetailsSheet
      title={TITLE}
      header={<SavedCaptureSummary capture={capture} />}
      form={form}
      secondaryAction={{ label: "Skip", onPress: onClose }}
      onSave={saveDetails}
    >
      <CaptureDetailsForm form={form} />
      <View>
        {canKeepDetails && (
          <SwitchRow
            isFlush
            title="Keep for the next photos"
            subtitle="Stops asking until you clear them"
            value={shouldKeepDetails}
            onValueChange={setShouldKeepDetails}
          />
        )}
        <AppButton label="Don’t ask each time" variant="text" isCompact onPress={saveAndStopAsking} />
      </View>
    </DetailsSheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: 56, height: 56 },
  text: { flexShrink: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
