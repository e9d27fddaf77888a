import { type ReactElement, useState } from "react";

import { AppButton } from "../../components/AppButton";
import { ButtonRow } from "../../components/ButtonRow";
import {
  CaptureDetailsForm,
  getDetailsValues,
  hasDetailsChanges,
  toCaptureEdit,
} from "../../components/CaptureDetailsForm";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Footnote } from "../../components/Footnote";
import { Sheet } from "../../components/Sheet";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useToast } from "../../hooks/useToast";
import { editCaptures } from "../../store/editThunks";
import type { Capture } from "../../types/records";

interface EditDetailsSheetProps {
  capture: Capture;
  onClose: () => void;
}

/** Open while mounted. */
export function EditDetailsSheet({ capture, onClose }: EditDetailsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [values, setValues] = useState(() => getDetailsValues(capture));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanges = hasDetailsChanges(capture, values);

  function requestClose(): void {
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  function saveDetails(): void {
    if (hasChanges) {
      dispatch(editCaptures([capture.id], toCaptureEdit(values)));
      showToast("Details saved");
    }
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={!isConfirmingDiscard}
        title="Edit details"
        onDismiss={requestClose}
        footer={
          <ButtonRow>
            <AppButton label="Cancel" variant="tonal" onPress={requestClose} />
            <AppButton label="Save details" onPress={saveDetails} />
          </ButtonRow>
        }
      >
        <CaptureDetailsForm values={values} onChange={setValues} />
        <Footnote text={`Editing details never changes the ${capture.kind} or its fingerprint.`} />
      </Sheet>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title="Discard changes?"
        message="Your changes to the details haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
