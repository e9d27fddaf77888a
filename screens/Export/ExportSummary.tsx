import { useMemo, type ReactElement } from "react";

import { createFileRow, getSuccessHeading, omitEmptyRows } from "../../components/countRows";
import { CountTable, type CountRow } from "../../components/CountTable";
import { Footnote } from "../../components/Footnote";
import { VERIFY_RESULT_STYLES } from "../../components/verifyResultStyles";
import { INTEGRITY_DISCLAIMER } from "../../domain/integrity";
import { useAppStore } from "../../hooks/useAppStore";
import { selectCapturesByIds } from "../../store/capturesSlice";
import type { RootState } from "../../store/types";
import type { ExportOutput } from "../../types/export";

function selectRows(state: RootState, { includedIds, skippedIds, mismatchedIds }: ExportOutput): CountRow[] {
  const skippedCaptures = selectCapturesByIds(state, skippedIds);
  return omitEmptyRows([
    { ...getSuccessHeading("Included"), count: includedIds.length },
    createFileRow(
      { ...VERIFY_RESULT_STYLES.mismatch, label: "Of these, marked as mismatch" },
      selectCapturesByIds(state, mismatchedIds),
    ),
    createFileRow(
      { ...VERIFY_RESULT_STYLES.missing, label: "Skipped: file missing" },
      skippedCaptures.filter(({ lastVerify }) => lastVerify === "missing"),
    ),
    createFileRow(
      { icon: "image-broken-variant", tone: "warning", label: "Skipped: can’t be opened" },
      skippedCaptures.filter(({ lastVerify }) => lastVerify !== "missing"),
    ),
  ]);
}

/** The counts of an export, with the name of each file that has a problem. */
export function ExportSummary({ output }: { output: ExportOutput }): ReactElement {
  const store = useAppStore();
  const rows = useMemo(() => selectRows(store.getState(), output), [store, output]);
  return (
    <>
      <CountTable rows={rows} />
      <Footnote text={INTEGRITY_DISCLAIMER} />
    </>
  );
}
