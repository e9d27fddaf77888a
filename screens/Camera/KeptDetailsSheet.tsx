import type { ReactElement } from "react";

import { Footnote } from "../../components/Footnote";
import { TagControl } from "../../components/TagControl";
import { WorkFieldList } from "../../components/WorkFieldList";
import { getKeptValues } from "../../domain/captureDetails";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useDetailsForm, type DetailsEdit } from "../../hooks/useDetailsForm";
import { settingsChanged } from "../../store/settingsSlice";
import type { KeptDetails } from "../../types/records";
import { DetailsSheet } from "./DetailsSheet";

interface KeptDetailsSheetProps {
  keptDetails: KeptDetails;
  onClear: () => void;
  onClose: () => void;
}

/** Open while mounted. Changes the details of the next captures, not of those already taken. */
export function KeptDetailsSheet({ keptDetails, onClear, onClose }: KeptDetailsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useDetailsForm({ ...keptDetails, note: null }, keptDetails.projectId);

  function saveDetails({ tag, fields }: DetailsEdit): void {
    dispatch(
      settingsChanged({ keptDetails: { ...keptDetails, ...getKeptValues(keptDetails, fields), tag } }),
    );
    onClose();
  }

  return (
    <DetailsSheet
      title="Details for the next photos"
      form={form}
      secondaryAction={{ label: "Stop keeping", onPress: onClear }}
      onSave={saveDetails}
    >
      <TagControl value={form.tag} onChange={form.setTag} />
      <WorkFieldList form={form.workFields} />
      <Footnote text="Kept until you change the project or the day ends. Photos already taken don’t change." />
    </DetailsSheet>
  );
}
