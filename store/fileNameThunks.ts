import { createUniqueFileName } from "../domain/fileNames";
import { expandTemplate } from "../domain/fileNameTemplate";
import { listDefaultEntries, toLabeledValues, type FieldEntry } from "../domain/workFields";
import { selectProjectById } from "./projectsSlice";
import type { AppThunk } from "./types";

export interface FileNameInput {
  template: string;
  projectId: string | null;
  /** Null without a preset. */
  preset: { name: string; entries: readonly FieldEntry[] } | null;
}

/** Returns the name that a photo taken at `takenAt` would get. Reserves neither the name nor its `seq`. */
export function getNextFileName(
  { template, projectId, preset }: FileNameInput,
  takenAt: string,
): AppThunk<string> {
  return (_dispatch, getState, { nameIndex }) => {
    const project = selectProjectById(getState(), projectId);
    const { fieldValues } = toLabeledValues([
      ...listDefaultEntries(project?.workFields ?? []),
      ...(preset?.entries ?? []),
    ]);
    const expandedName = expandTemplate(template.trim(), {
      takenAt,
      projectName: project?.name ?? null,
      presetName: preset?.name ?? null,
      fieldValues,
      seq: nameIndex.getNextSeq({ projectId, takenAt }),
    });
    return createUniqueFileName(expandedName, "jpg", (fileName) => nameIndex.hasFileName(fileName));
  };
}
