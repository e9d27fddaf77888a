import { useState } from "react";

import { getCommonDetails, getCommonValue } from "../../domain/commonValues";
import { trimToNull } from "../../domain/text";
import { useAppStore } from "../../hooks/useAppStore";
import { useWorkFieldForm, type WorkFieldForm } from "../../hooks/useWorkFieldForm";
import { selectCapturesByIds } from "../../store/capturesSlice";
import type { CaptureEdit } from "../../store/editThunks";
import { selectProjects } from "../../store/projectsSlice";
import type { CaptureTag } from "../../types/records";
import type { EraseOption } from "./EraseChips";

/** A work field's key never holds braces, so this cannot clash with one. */
const NOTE_KEY = "{note}";

interface BulkDetailsForm {
  /** Null if the captures have no project, or several. */
  projectId: string | null;
  /** Undefined while the presets differ. */
  presetId: string | null | undefined;
  setPresetId: (presetId: string | null) => void;
  /** Undefined while the tags differ. */
  tag: CaptureTag | null | undefined;
  setTag: (tag: CaptureTag | null) => void;
  note: string;
  setNote: (note: string) => void;
  hasMixedNotes: boolean;
  workFields: WorkFieldForm;
  /** One for each detail that differs between the captures and is still blank. */
  eraseOptions: EraseOption[];
  hasChanges: boolean;
  /** Returns only the details that were changed, or shows the errors and returns null. */
  createEdit: () => CaptureEdit | null;
}

export function useBulkDetailsForm(captureIds: readonly string[]): BulkDetailsForm {
  const store = useAppStore();
  const [initial] = useState(() => {
    const captures = selectCapturesByIds(store.getState(), captureIds);
    return {
      ...getCommonDetails(captures, selectProjects(store.getState())),
      projectId: getCommonValue(captures, (capture) => capture.projectId),
      presetId: getCommonValue(captures, (capture) => capture.presetId),
    };
  });
  const [presetId, setPresetId] = useState(initial.presetId);
  const [tag, setTag] = useState(initial.tag);
  const [note, setNote] = useState(initial.note ?? "");
  const [checkedKeys, setCheckedKeys] = useState<readonly string[]>([]);
  const workFields = useWorkFieldForm(initial.fieldDefinitions, initial.values);
  const initialValues = initial.values.fieldValues;
  const hasMixedNotes = initial.note === undefined;

  function createEraseOption({ key, label }: { key: string; label: string }): EraseOption {
    const isChecked = checkedKeys.includes(key);
    const nextKeys = isChecked ? checkedKeys.filter((other) => other !== key) : [...checkedKeys, key];
    return { key, label, isChecked, onToggle: () => setCheckedKeys(nextKeys) };
  }

  const fieldOptions = workFields.rows
    .filter(({ field, value }) => initialValues[field.key] === "" && value.trim() === "")
    .map(({ field }) => createEraseOption(field));
  const noteOptions =
    hasMixedNotes && note.trim() === "" ? [createEraseOption({ key: NOTE_KEY, label: "Note" })] : [];
  const erasedFields = fieldOptions.filter(({ isChecked }) => isChecked);
  const isPresetChanged = presetId !== initial.presetId;
  const isTagChanged = tag !== initial.tag;
  const isNoteChanged =
    trimToNull(note) !== (initial.note ?? null) || noteOptions.some(({ isChecked }) => isChecked);

  function createEdit(): CaptureEdit | null {
    const touchedFields = workFields.validate();
    if (touchedFields === null) return null;
    // A field that started blank and is blank again must not erase the values that differ.
    const changedFields = touchedFields.filter(({ key, value }) => value !== (initialValues[key] ?? ""));
    return {
      fields: [...changedFields, ...erasedFields.map(({ key, label }) => ({ key, label, value: "" }))],
      presetId: isPresetChanged ? presetId : undefined,
      tag: isTagChanged ? tag : undefined,
      note: isNoteChanged ? note : undefined,
    };
  }

  return {
    projectId: initial.projectId ?? null,
    presetId,
    setPresetId,
    tag,
    setTag,
    note,
    setNote,
    hasMixedNotes,
    workFields,
    eraseOptions: [...fieldOptions, ...noteOptions],
    hasChanges:
      isPresetChanged || isTagChanged || isNoteChanged || workFields.hasChanges || erasedFields.length > 0,
    createEdit,
  };
}
