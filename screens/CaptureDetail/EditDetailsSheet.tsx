import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { ButtonRow } from "../../components/ButtonRow";
import { CaptureDetailsForm } from "../../components/CaptureDetailsForm";
import { DiscardDialog } from "../../components/DiscardDialog";
import { Footnote } from "../../components/Footnote";
import { ListRow } from "../../components/ListRow";
import { PresetPickerSheet } from "../../components/PresetPickerSheet";
import { ProjectPickerSheet } from "../../components/ProjectPickerSheet";
import { Sheet } from "../../components/Sheet";
import { WorkFieldErrorSummary } from "../../components/WorkFieldErrorSummary";
import { isPresetAvailable, NO_PRESET_LABEL } from "../../domain/presetGroups";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { useAppSelector, useAppStore } from "../../hooks/useAppStore";
import { useDetailsForm } from "../../hooks/useDetailsForm";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useToast } from "../../hooks/useToast";
import { selectCaptureNames } from "../../store/captureSelectors";
import { editCaptures } from "../../store/editThunks";
import { selectPresetById } from "../../store/presetsSlice";
import { selectPresetValues, selectStartingValues } from "../../store/workFieldSelectors";
import type { Capture } from "../../types/records";

interface EditDetailsSheetProps {
  capture: Capture;
  onClose: () => void;
}

/** Open while mounted. */
export function EditDetailsSheet({ capture, onClose }: EditDetailsSheetProps): ReactElement {
  const store = useAppStore();
  const showToast = useToast();
  const [openPicker, setOpenPicker] = useState<"project" | "preset" | null>(null);
  const [projectId, setProjectId] = useState(capture.projectId);
  const [presetId, setPresetId] = useState(capture.presetId);
  const form = useDetailsForm(capture, projectId);
  const isPresetChanged = presetId !== capture.presetId;
  const hasChanges = form.hasChanges || projectId !== capture.projectId || isPresetChanged;
  const { requestClose, dialogProps } = useDiscardConfirmation(hasChanges, onClose);
  const { projectName, presetName } = useAppSelector(
    (state) =>
      selectCaptureNames(state, {
        projectId,
        presetId,
        presetName: isPresetChanged ? null : capture.presetName,
      }),
    shallowEqual,
  );

  function closePicker(): void {
    setOpenPicker(null);
  }

  function changePreset(nextPresetId: string | null): void {
    if (nextPresetId !== presetId) {
      const state = store.getState();
      form.workFields.applyPreset(
        selectPresetValues(state, projectId, selectPresetById(state, nextPresetId)),
        selectStartingValues(state, capture.projectId, selectPresetById(state, capture.presetId)),
      );
    }
    setPresetId(nextPresetId);
    closePicker();
  }

  function changeProject(nextProjectId: string | null): void {
    const preset = selectPresetById(store.getState(), presetId);
    if (preset && !isPresetAvailable(preset, nextProjectId)) changePreset(null);
    setProjectId(nextProjectId);
    closePicker();
  }

  function saveDetails(): void {
    const edit = form.validate();
    if (edit === null) return;
    if (hasChanges) {
      store.dispatch(editCaptures([capture.id], { ...edit, projectId, presetId }));
      showToast("Details saved");
    }
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={openPicker === null && !dialogProps.isVisible}
        title="Edit details"
        onDismiss={requestClose}
        footer={
          <>
            <WorkFieldErrorSummary form={form.workFields} />
            <ButtonRow>
              <AppButton label="Cancel" variant="tonal" onPress={requestClose} />
              <AppButton label="Save details" onPress={saveDetails} />
            </ButtonRow>
          </>
        }
      >
        <View>
          <ListRow
            isFlush
            icon="folder-outline"
            title="Project"
            subtitle={projectName ?? NO_PROJECT_LABEL}
            onPress={() => setOpenPicker("project")}
          />
          <ListRow
            isFlush
            icon="tune-variant"
            title="Preset"
            subtitle={presetName ?? NO_PRESET_LABEL}
            onPress={() => setOpenPicker("preset")}
          />
        </View>
        <CaptureDetailsForm form={form} />
        <Footnote text={`Editing details never changes the ${capture.kind} or its fingerprint.`} />
      </Sheet>
      <ProjectPickerSheet
        isVisible={openPicker === "project"}
        selectedProjectId={projectId}
        onSelect={changeProject}
        onDismiss={closePicker}
      />
      <PresetPickerSheet
        isVisible={openPicker === "preset"}
        projectId={projectId}
        selectedPresetId={presetId}
        onSelect={changePreset}
        onDismiss={closePicker}
      />
      <DiscardDialog {...dialogProps} />
    </>
  );
}
