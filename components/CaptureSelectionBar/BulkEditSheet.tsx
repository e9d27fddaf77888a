import { useState, type ReactElement } from "react";

import { NO_PRESET_LABEL } from "../../domain/presetGroups";
import { formatCount } from "../../domain/text";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { selectPresetById } from "../../store/presetsSlice";
import { AppButton } from "../AppButton";
import { ButtonRow } from "../ButtonRow";
import { DiscardDialog } from "../DiscardDialog";
import { ListRow } from "../ListRow";
import { NoteField } from "../NoteField";
import { Notice } from "../Notice";
import { PresetPickerSheet } from "../PresetPickerSheet";
import { ProgressDialog } from "../ProgressDialog";
import { Sheet } from "../Sheet";
import { TagControl } from "../TagControl";
import { WorkFieldErrorSummary } from "../WorkFieldErrorSummary";
import { WorkFieldList } from "../WorkFieldList";
import { EraseChips } from "./EraseChips";
import { useBulkDetailsForm } from "./useBulkDetailsForm";
import { useBulkEdit, type BulkFlowProps } from "./useBulkEdit";

/** Changes only the details that the user changes, on every capture. It is open while mounted. */
export function BulkEditSheet(props: BulkFlowProps): ReactElement {
  const { captureIds, onClose } = props;
  const { isRunning, progress, applyEdit, cancelEdit } = useBulkEdit(props);
  const form = useBulkDetailsForm(captureIds);
  const { requestClose, dialogProps } = useDiscardConfirmation(form.hasChanges, onClose);
  const [isPresetPickerOpen, setIsPresetPickerOpen] = useState(false);
  const presetLabel = useAppSelector((state) =>
    form.presetId === undefined
      ? "Presets differ"
      : (selectPresetById(state, form.presetId)?.name ?? NO_PRESET_LABEL),
  );

  function choosePreset(presetId: string | null): void {
    setIsPresetPickerOpen(false);
    form.setPresetId(presetId);
  }

  async function saveDetails(): Promise<void> {
    const edit = form.createEdit();
    if (edit !== null) await applyEdit(edit, "updated");
  }

  return (
    <>
      <Sheet
        isVisible={!dialogProps.isVisible && !isPresetPickerOpen && !isRunning}
        title={`Edit ${formatCount(captureIds.length, "capture")}`}
        onDismiss={requestClose}
        footer={
          <>
            <WorkFieldErrorSummary form={form.workFields} />
            <ButtonRow>
              <AppButton label="Cancel" variant="tonal" onPress={requestClose} />
              <AppButton label="Save details" isDisabled={!form.hasChanges} onPress={saveDetails} />
            </ButtonRow>
          </>
        }
      >
        {captureIds.length > 1 && (
          <Notice message="Only what you change here is applied. Details that differ between the captures start blank." />
        )}
        <ListRow
          isFlush
          icon="tune-variant"
          title="Preset"
          subtitle={presetLabel}
          onPress={() => setIsPresetPickerOpen(true)}
        />
        <TagControl value={form.tag} onChange={form.setTag} />
        <WorkFieldList form={form.workFields} />
        <NoteField
          value={form.note}
          placeholder={form.hasMixedNotes ? "Notes differ. Typing replaces them all." : undefined}
          onChangeText={form.setNote}
        />
        <EraseChips options={form.eraseOptions} />
      </Sheet>
      <PresetPickerSheet
        isVisible={isPresetPickerOpen}
        projectId={form.projectId}
        selectedPresetId={form.presetId}
        onSelect={choosePreset}
        onDismiss={() => setIsPresetPickerOpen(false)}
      />
      <DiscardDialog {...dialogProps} />
      <ProgressDialog title="Updating captures" progress={progress} onCancel={cancelEdit} />
    </>
  );
}
