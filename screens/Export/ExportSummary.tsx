import { useMemo, type ReactElement } from "react";

import { CountTable, type CountRow } from "../../components/CountTable";
import { Footnote } from "../../components/Footnote";
import { VERIFY_RESULT_STYLES } from "../../components/verifyResultStyles";
import { INTEGRITY_DISCLAIMER } from "../../domain/integrity";
import { useAppStore } from "../../hooks/useAppStore";
import { selectCapturesByIds } from "../../store/capturesSlice";
import type { RootState } from "../../store/types";
import type { ExportOutput } from "../../types/export";
import type { Capture } from "../../types/records";

function listFiles(captures: readonly Capture[]): Pick<CountRow, "count" | "fileNames"> {
  return { count: captures.length, fileNames: captures.map(({ fileName }) => fileName) };
}

function selectRows(state: RootState, { includedIds, skippedIds, mismatchedIds }: ExportOutput): CountRow[] {
  const skippedCaptures = selectCapturesByIds(state, skippedIds);
  const rows: CountRow[] = [
    { ...VERIFY_RESULT_STYLES.match, label: "Included", count: includedIds.length },
    {
      ...VERIFY_RESULT_STYLES.mismatch,
      label: "Of these, marked as mismatch",
      ...listFiles(selectCapturesByIds(state, mismatchedIds)),
    },
    {
      ...VERIFY_RESULT_STYLES.missing,
      label: "Skipped: file missing",
      ...listFiles(skippedCaptures.filter(({ lastVerify }) => lastVerify === "missing")),
    },
    {
      icon: "image-broken-variant",
      tone: "warning",
      label: "Skipped: can’t be opened",
      ...listFiles(skippedCaptures.filter(({ lastVerify }) => lastVerify !== "missing")),
    },
  ];
  return rows.filter(({ count }) => count > 0);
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
