import { useState } from "react";

import {
  createCopyName,
  createPresetForm,
  validatePresetForm,
  type PresetForm,
  type PresetFormContext,
  type PresetFormErrors,
} from "../../domain/presetForm";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectPresetById, selectPresets } from "../../store/presetsSlice";
import { selectProjectById } from "../../store/projectsSlice";
import { selectLocale } from "../../store/sessionSlice";
import { selectSettings } from "../../store/settingsSlice";
import type { Preset, Project } from "../../types/records";

interface PresetFormState {
  /** The preset that saving replaces; null for a new preset or a copy. */
  preset: Preset | null;
  /** The preset's own project, otherwise the active one. It supplies the work fields. */
  project: Project | undefined;
  form: PresetForm;
  context: PresetFormContext;
  errors: PresetFormErrors;
  hasChanges: boolean;
  updateForm: (changes: Partial<PresetForm>) => void;
  /** Continues with the form's current values as a new, unsaved preset. */
  startCopy: () => void;
}

const BLANK_VALUES = { name: "", category: null, projectId: null, fieldValues: {}, fieldLabels: {} };

/** Omits the blank rows, which are not saved. */
function serializeForm(form: PresetForm): string {
  const customRows = form.customRows.filter(({ label, text }) => label !== "" || text !== "");
  return JSON.stringify({ ...form, customRows });
}

export function usePresetForm(presetId: string | null): PresetFormState {
  const presets = useAppSelector(selectPresets);
  const { activeProjectId, defaultTemplate } = useAppSelector(selectSettings);
  const { decimalSeparator } = useAppSelector(selectLocale);
  const storedPreset = useAppSelector((state) => selectPresetById(state, presetId));
  // Snapshots, so that the form does not change during the exit transition after a save or a delete.
  const [initialPresets] = useState(presets);
  const [preset, setPreset] = useState(storedPreset ?? null);
  const [projectId] = useState(storedPreset?.projectId ?? activeProjectId);
  const project = useAppSelector((state) => selectProjectById(state, projectId));

  const context: PresetFormContext = {
    workFields: project?.workFields ?? [],
    decimalSeparator,
    otherPresets: initialPresets.filter(({ id }) => id !== preset?.id),
  };
  const [initialForm] = useState(() =>
    createPresetForm(preset ?? { ...BLANK_VALUES, filenameTemplate: defaultTemplate }, context),
  );
  const [form, setForm] = useState(initialForm);

  function updateForm(changes: Partial<PresetForm>): void {
    setForm((previousForm) => ({ ...previousForm, ...changes }));
  }

  function startCopy(): void {
    setPreset(null);
    updateForm({ name: createCopyName(form, initialPresets) });
  }

  return {
    preset,
    project,
    form,
    context,
    errors: validatePresetForm(form, context),
    hasChanges: serializeForm(form) !== serializeForm(initialForm),
    updateForm,
    startCopy,
  };
}
