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
import { isPresetAvailable } from "../../domain/presetGroups";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { useAppSelector, useAppStore } from "../../hooks/useAppStore";
import { useDetailsForm } from "../../hooks/useDetailsForm";
import { useToast } from "../../hooks/useToast";
import { selectCaptureNames } from "../../store/captureSelectors";
import { editCaptures } from "../../store/editThunks";
import { selectPresetById } from "../../store/presetsSlice";
import type { Capture } from "../../types/records";

interface EditDetailsSheetProps {
  capture: Capture;
  onClose: () => void;
}

/** Open while mounted. */
export function EditDetailsSheet({ capture, onClose }: EditDetailsSheetProps): ReactElement {
  const store = useAppStore();
  const showToast = useToast();
  const [step, setStep] = useState<"form" | "project" | "preset" | "discard">("form");
  const [projectId, setProjectId] = useState(capture.projectId);
  const [presetId, setPresetId] = useState(capture.presetId);
  const form = useDetailsForm(capture, projectId);
  const isPresetChanged = presetId !== capture.presetId;
  const hasChanges = form.hasChanges || projectId !== capture.projectId || isPresetChanged;
  const { projectName, presetName } = useAppSelector(
    (state) =>
      selectCaptureNames(state, {
        projectId,
        presetId,
        presetName: isPresetChanged ? null : capture.presetName,
      }),
    shallowEqual,
  );

  function showForm(): void {
    setStep("form");
  }

  function changeProject(nextProjectId: string | null): void {
    const preset = selectPresetById(store.getState(), presetId);
    if (preset && !isPresetAvailable(preset, nextProjectId)) setPresetId(null);
    setProjectId(nextProjectId);
    showForm();
  }

  function changePreset(nextPresetId: string | null): void {
    const preset = selectPresetById(store.getState(), nextPresetId);
    if (preset && preset.id !== presetId) form.workFields.fillEmptyFields(preset);
    setPresetId(nextPresetId);
    showForm();
  }

  function requestClose(): void {
    if (hasChanges) setStep("discard");
    else onClose();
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
        isVisible={step === "form"}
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
            onPress={() => setStep("project")}
          />
          <ListRow
            isFlush
            icon="tune-variant"
            title="Preset"
            subtitle={presetName ?? "No preset"}
            onPress={() => setStep("preset")}
          />
        </View>
        <CaptureDetailsForm form={form} />
        <Footnote text={`Editing details never changes the ${capture.kind} or its fingerprint.`} />
      </Sheet>
      <ProjectPickerSheet
        isVisible={step === "project"}
        selectedProjectId={projectId}
        onSelect={changeProject}
        onDismiss={showForm}
      />
      <PresetPickerSheet
        isVisible={step === "preset"}
        projectId={projectId}
        selectedPresetId={presetId}
        onSelect={changePreset}
        onDismiss={showForm}
      />
      <DiscardDialog isVisible={step === "discard"} onDiscard={onClose} onKeepEditing={showForm} />
    </>
  );
}
