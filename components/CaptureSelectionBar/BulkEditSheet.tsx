import type { ReactElement } from "react";

import { formatCount } from "../../domain/text";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { AppButton } from "../AppButton";
import { ButtonRow } from "../ButtonRow";
import { DiscardDialog } from "../DiscardDialog";
import { NoteField } from "../NoteField";
import { Notice } from "../Notice";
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

  async function saveDetails(): Promise<void> {
    const edit = form.createEdit();
    if (edit !== null) await applyEdit(edit, "updated");
  }

  return (
    <>
      <Sheet
        isVisible={!dialogProps.isVisible && !isRunning}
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
        <TagControl value={form.tag} onChange={form.setTag} />
        <WorkFieldList form={form.workFields} />
        <NoteField
          value={form.note}
          placeholder={form.hasMixedNotes ? "Notes differ. Typing replaces them all." : undefined}
          onChangeText={form.setNote}
        />
        <EraseChips options={form.eraseOptions} />
      </Sheet>
      <DiscardDialog {...dialogProps} />
      <ProgressDialog title="Updating captures" progress={progress} onCancel={cancelEdit} />
    </>
  );
}
