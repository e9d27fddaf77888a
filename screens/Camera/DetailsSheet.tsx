import { useState, type ReactElement, type ReactNode } from "react";

import { AppButton } from "../../components/AppButton";
import { ButtonRow } from "../../components/ButtonRow";
import { Sheet } from "../../components/Sheet";
import { WorkFieldErrorSummary } from "../../components/WorkFieldErrorSummary";
import type { DetailsEdit, DetailsForm } from "../../hooks/useDetailsForm";

interface DetailsSheetProps {
  title: string;
  header?: ReactNode;
  form: DetailsForm;
  secondaryAction: { label: string; onPress: () => void };
  onSave: (edit: DetailsEdit) => void;
  children: ReactNode;
}

/** Open while mounted. A swipe down or Back saves the form; if it is invalid, the sheet returns with the errors. */
export function DetailsSheet({
  form,
  secondaryAction,
  onSave,
  ...sheetProps
}: DetailsSheetProps): ReactElement {
  const [reopenCount, setReopenCount] = useState(0);

  function saveIfValid(): boolean {
    const edit = form.validate();
    if (edit !== null) onSave(edit);
    return edit !== null;
  }

  function handleDismiss(): void {
    if (!saveIfValid()) setReopenCount(reopenCount + 1);
  }

  return (
    <Sheet
      key={reopenCount}
      {...sheetProps}
      isVisible
      onDismiss={handleDismiss}
      footer={
        <>
          <WorkFieldErrorSummary form={form.workFields} />
          <ButtonRow>
            <AppButton {...secondaryAction} variant="tonal" />
            <AppButton label="Save details" onPress={saveIfValid} />
          </ButtonRow>
        </>
      }
    />
  );
}
