import type { ReactElement } from "react";

import { INTEGRITY_DISCLAIMER, RECOVERED_LABEL } from "../domain/integrity";
import { formatCount, formatInteger } from "../domain/text";
import type { BatchVerification, VerificationSummary } from "../hooks/useBatchVerification";
import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { getResultHeading } from "./countRows";
import { CountTable } from "./CountTable";
import { Footnote } from "./Footnote";
import { Notice } from "./Notice";
import { ProgressDialog } from "./ProgressDialog";

const RESULTS = ["match", "mismatch", "missing"] as const;

interface VerificationDialogsProps {
  verification: BatchVerification;
  /** Called by "Show these" with the mismatched and missing captures. */
  onShowProblems: (captureIds: string[]) => void;
}

function formatSummaryTitle({
  checkedCount,
  problemIds: { length: problemCount },
}: VerificationSummary): string {
  if (problemCount === 0)
    return checkedCount === 1 ? "The file matches" : `All ${formatInteger(checkedCount)} match`;
  const verb = problemCount === 1 ? "needs" : "need";
  return `${formatInteger(problemCount)} of ${formatInteger(checkedCount)} ${verb} a look`;
}

/** The progress of a `useBatchVerification`, then its counts. */
export function VerificationDialogs({
  verification,
  onShowProblems,
}: VerificationDialogsProps): ReactElement {
  const { progress, summary, cancel, closeSummary } = verification;
  if (summary === null)
    return <ProgressDialog title="Checking fingerprints" progress={progress} onCancel={cancel} />;

  const { counts, problemIds, uncheckedCount, recoveredCount } = summary;
  const hasProblems = problemIds.length > 0;

  function showProblems(): void {
    closeSummary();
    onShowProblems(problemIds);
  }

  return (
    <AppDialog
      isVisible
      icon={hasProblems ? "shield-alert-outline" : "shield-check-outline"}
      tone={hasProblems ? "error" : "success"}
      title={formatSummaryTitle(summary)}
      message={
        uncheckedCount > 0 ? `Stopped with ${formatCount(uncheckedCount, "capture")} not checked.` : undefined
      }
      onDismiss={closeSummary}
      actions={
        <>
          {hasProblems && (
            <AppButton
              label={
                problemIds.length === 1 ? "Show this one" : `Show these ${formatInteger(problemIds.length)}`
              }
              onPress={showProblems}
            />
          )}
          <AppButton label="Close" variant={hasProblems ? "text" : "primary"} onPress={closeSummary} />
        </>
      }
    >
      <CountTable rows={RESULTS.map((result) => ({ ...getResultHeading(result), count: counts[result] }))} />
      <Footnote text={INTEGRITY_DISCLAIMER} />
      {recoveredCount > 0 && (
        <Notice
          tone="warning"
          icon="history"
          message={`Includes ${formatCount(recoveredCount, "recovered capture")}. ${RECOVERED_LABEL}.`}
        />
      )}
    </AppDialog>
  );
}
