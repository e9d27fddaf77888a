import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { DiscardDialog } from "../../components/DiscardDialog";
import { EmptyState } from "../../components/EmptyState";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { ExportBar } from "./ExportBar";
import { OptionsView } from "./OptionsView";
import { PartsDialog } from "./PartsDialog";
import { ProgressView } from "./ProgressView";
import { ResultView } from "./ResultView";
import { StoppedView } from "./StoppedView";
import { useExportFlow } from "./useExportFlow";
import { createRequest, useExportForm, type ExportParams } from "./useExportForm";

function UnsavedCoverGuard(): ReactElement {
  const { dialogProps } = useDiscardGuard(true);
  return <DiscardDialog {...dialogProps} />;
}

/** Shows the current step. The form lives here, so that it survives a cancelled or failed export. */
export function ExportSteps(params: ExportParams): ReactElement {
  const navigation = useNavigation();
  const form = useExportForm(params);
  const { step, ...flow } = useExportFlow();
  // ProgressView has its own guard, and a finished report holds the text.
  const hasUnsavedCover = form.hasEditedCover && step.name !== "building" && step.name !== "done";

  function renderStep(): ReactElement {
    if (form.captures.length === 0) {
      return (
        <EmptyState
          icon="tray-arrow-up"
          title="Nothing to export"
          message="There are no photos or videos here yet. Take some, then come back for a report or an archive."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      );
    }

    const isStarting = flow.progress !== null;
    switch (step.name) {
      case "options":
        return (
          <OptionsView
            form={form}
            isStarting={isStarting}
            onStart={() => flow.startExport(createRequest(form))}
          />
        );
      case "building":
        return <ProgressView request={step.request} progress={flow.progress} onCancel={flow.cancelExport} />;
      case "done":
        return <ResultView request={step.request} output={step.output} />;
      default:
        return (
          <StoppedView
            step={step}
            isStarting={isStarting}
            onRetry={() => flow.startExport(step.request)}
            onShowOptions={flow.showOptions}
          />
        );
    }
  }

  return (
    <>
      <ExportBar
        projectId={params.projectId}
        onShowOptions={step.name === "done" ? flow.showOptions : undefined}
      />
      {renderStep()}
      {flow.partsConfirmation && <PartsDialog confirmation={flow.partsConfirmation} />}
      {hasUnsavedCover && <UnsavedCoverGuard />}
    </>
  );
}
