import { useState } from "react";

import { trimToNull } from "../domain/text";
import type { FieldEntry } from "../domain/workFields";
import { selectProjectById } from "../store/projectsSlice";
import type { CaptureDraft, CaptureTag, LabeledValues } from "../types/records";
import { useAppSelector } from "./useAppStore";
import { useWorkFieldForm, type WorkFieldForm } from "./useWorkFieldForm";

export interface DetailsEdit {
  tag: CaptureTag | null;
  note: string;
  fields: FieldEntry[];
}

export interface DetailsForm {
  tag: CaptureTag | null;
  setTag: (tag: CaptureTag | null) => void;
  note: string;
  setNote: (note: string) => void;
  workFields: WorkFieldForm;
  hasChanges: boolean;
  /** Returns the edit to apply, or shows the errors and returns null. */
  validate: () => DetailsEdit | null;
}

/** Holds the state of `CaptureDetailsForm`. The project of `projectId` supplies the field definitions. */
export function useDetailsForm(
  initialDetails: LabeledValues & Pick<CaptureDraft, "tag" | "note">,
  projectId: string | null,
): DetailsForm {
  const project = useAppSelector((state) => selectProjectById(state, projectId));
  const workFields = useWorkFieldForm(project?.workFields ?? [], initialDetails);
  const [tag, setTag] = useState(initialDetails.tag);
  const [note, setNote] = useState(initialDetails.note ?? "");

  function validate(): DetailsEdit | null {
    const fields = workFields.validate();
    return fields && { tag, note, fields };
  }

  const hasChanges =
    tag !== initialDetails.tag || trimToNull(note) !== initialDetails.note || workFields.hasChanges;
  return { tag, setTag, note, setNote, workFields, hasChanges, validate };
}
