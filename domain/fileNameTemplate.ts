import { getDay, getTimeOfDay } from "./timestamps";
import { getFieldKey } from "./workFields";

export interface TemplateValues {
  takenAt: string;
  projectName: string | null;
  presetName: string | null;
  fieldValues: Record<string, string>;
  seq: number;
}

const TOKEN_PATTERN = /\{([^{}]*)\}/g;

/** Returns the value of the token with the text `tokenBody` between its braces, or null if it is unknown. */
function resolveToken(tokenBody: string, values: TemplateValues): string | null {
  const fieldName = /^\s*field\s*:\s*(\S.*)$/i.exec(tokenBody)?.[1];
  if (fieldName !== undefined) return values.fieldValues[getFieldKey(fieldName)] ?? "";

  switch (tokenBody.replace(/\s/g, "").toLowerCase()) {
    case "date:yyyymmdd":
      return getDay(values.takenAt).replace(/-/g, "");
    case "time:hhmmss":
      return getTimeOfDay(values.takenAt).replace(/:/g, "");
    case "project":
      return values.projectName ?? "No-project";
    case "preset":
      return values.presetName ?? "";
    case "seq":
      return String(values.seq);
    default:
      return null;
  }
}

/** Replaces each token with its value. The result is not yet a valid file name. */
export function expandTemplate(template: string, values: TemplateValues): string {
  return template.replace(
    TOKEN_PATTERN,
    (token, tokenBody: string) => resolveToken(tokenBody, values) ?? token,
  );
}
