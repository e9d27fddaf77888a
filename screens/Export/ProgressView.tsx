import type { ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { Card } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Footnote } from "../../components/Footnote";
import { ProgressMeter } from "../../components/ProgressMeter";
import { formatByteSize } from "../../domain/text";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import type { ArchiveProgress } from "../../types/archive";
import type { ExportRequest } from "../../types/export";
import type { ExportType } from "../../types/records";
import type { TaskProgress } from "../../types/tasks";
import { EXPORT_LABELS } from "./exportLabels";
import { ExportPicture } from "./ExportPicture";
import { StatusLayout } from "./StatusLayout";

interface ProgressViewProps {
  request: ExportRequest;
  progress: TaskProgress | null;
  onCancel: () => void;
}

function describeStage(type: ExportType, progress: TaskProgress | ArchiveProgress): string {
  if (type === "pdf") {
    return progress.completedCount < progress.totalCount
      ? "Checking and adding captures…"
      : "Finishing the PDF…";
  }
  if (!("writtenBytes" in progress)) return "Step 1 of 2: checking fingerprints…";
  return `Step 2 of 2: ${formatByteSize(progress.writtenBytes)} of ${formatByteSize(progress.totalBytes)} added`;
}

/** While it is mounted, leaving the screen asks first. */
export function ProgressView({ request, progress, onCancel }: ProgressViewProps): ReactElement {
  const { dialogProps } = useDiscardGuard(true);

  const { noun } = EXPORT_LABELS[request.type];
  const title = `Creating your ${noun}`;
  const shownProgress = progress ?? { completedCount: 0, totalCount: request.captureIds.length };
  return (
    <StatusLayout
      picture={<ExportPicture request={request} />}
      title={title}
      message={describeStage(request.type, shownProgress)}
    >
      <Card isPadded>
        <ProgressMeter label={title} progress={shownProgress} />
        {/* Not in the bottom bar, where the second tap of a double tap on Create would press it. */}
        <AppButton label="Cancel" variant="tonal" onPress={onCancel} />
      </Card>
      <Footnote text="Keep Chalkline open. The screen stays on until it’s done." />
      <ConfirmDialog
        isVisible={dialogProps.isVisible}
        isDestructive
        title="Stop this export?"
        message={`The unfinished ${noun} will be discarded. Your captures stay as they are.`}
        confirmLabel="Stop and leave"
        cancelLabel="Keep going"
        onConfirm={dialogProps.onDiscard}
        onCancel={dialogProps.onKeepEditing}
      />
    </StatusLayout>
  );
}
