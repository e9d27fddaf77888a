import { VERIFY_RESULT_LABELS } from "../domain/integrity";
import type { VerifyResult } from "../types/records";
import type { CountRow } from "./CountTable";
import { VERIFY_RESULT_STYLES } from "./verifyResultStyles";

export type CountRowHeading = Pick<CountRow, "icon" | "tone" | "label">;

export function getResultHeading(result: VerifyResult): CountRowHeading {
  return { ...VERIFY_RESULT_STYLES[result], label: VERIFY_RESULT_LABELS[result] };
}

export function getSuccessHeading(label: string): CountRowHeading {
  return { icon: "check-circle", tone: "success", label };
}

export function getFailureHeading(label: string): CountRowHeading {
  return { icon: "alert-circle-outline", tone: "error", label };
}

/** Returns a `CountTable` row that counts and names `files`. */
export function createFileRow(heading: CountRowHeading, files: readonly { fileName: string }[]): CountRow {
  return { ...heading, count: files.length, fileNames: files.map(({ fileName }) => fileName) };
}

export function omitEmptyRows(rows: readonly CountRow[]): CountRow[] {
  return rows.filter(({ count }) => count > 0);
}
