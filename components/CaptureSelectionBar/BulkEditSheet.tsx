import { useState, type ReactElement } from "react";

import { getCommonDetails } from "../../domain/commonValues";
import { formatCount, trimToNull } from "../../domain/text";
import { useAppStore } from "../../hooks/useAppStore";
import { useWorkFieldForm } from "../../hooks/useWorkFieldForm";
import { selectCapturesByIds } from "../../store/capturesSlice";
import { selectProjects } from "../../store/projectsSlice";
import { AppButton } from "../AppButton";
import { ButtonRow } from "../ButtonRow";
import { DiscardDialog } from "../DiscardDialog";
import { NoteField } from "../NoteField";
import { Notice } from "../Notice";
import { ProgressDialog } from "../ProgressDialog";
import { Sheet } from "../Sheet";
import { TagControl } from "../TagControl";
import { WorkFieldList } from "../WorkFieldList";
import { useBulkEdit, type BulkFlowProps } from "./useBulkEdit";

/** Changes only the details that the user changes, on every capture. It is open while mounted. */
export function BulkEditSheet(props: BulkFlowProps): ReactElement {
  const { captureIds, onClose } = props;
  const store = useAppStore();
  const { isRunning, progress, applyEdit, cancel } = useBulkEdit(props);
  const [initial] = useState(() =>
    getCommonDetails(selectCapturesByIds(store.getState(), captureIds), selectProjects(store.getState())),
  );
  const [tag, setTag] = useState(initial.tag);
  const [note, setNote] = useState(initial.note ?? "");
  const workFields = useWorkFieldForm(initial.fieldDefinitions, initial.values);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const isTagChanged = tag !== initial.tag;
  const isNoteChanged = trimToNull(note) !== (initial.note ?? null);
  const hasChanges = isTagChanged || isNoteChanged || workFields.hasChanges;

  function requestClose(): void {
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  async function saveDetails(): Promise<void> {
    const touchedFields = workFields.validate();
    if (touchedFields === null) return;
    // A field that started blank and is blank again must not erase the values that differ.
    const fields = touchedFields.filter(
      ({ key, value }) => value !== (initial.values.fieldValues[key] ?? ""),
    );
    await applyEdit(
      { fields, tag: isTagChanged ? tag : undefined, note: isNoteChanged ? note : undefined },
      "updated",
    );
  }

  return (
    <>
      <Sheet
        isVisible={!isConfirmingDiscard && !isRunning}
        title={`Edit ${formatCount(captureIds.length, "capture")}`}
        onDismiss={requestClose}
        footer={
          <ButtonRow>
            <AppButton label="Cancel" variant="tonal" onPress={requestClose} />
            <AppButton label="Save details" isDisabled={!hasChanges} onPress={saveDetails} />
          </ButtonRow>
        }
      >
        {captureIds.length > 1 && (
          <Notice message="Only what you change here is applied. Details that differ between the captures start blank." />
        )}
        <TagControl value={tag} onChange={setTag} />
        <WorkFieldList form={workFields} />
        <NoteField
          value={note}
          placeholder={initial.note === undefined ? "Notes differ. Typing replaces them all." : undefined}
          onChangeText={setNote}
        />
      </Sheet>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
      <ProgressDialog title="Updating captures" progress={progress} onCancel={cancel} />
    </>
  );
}
