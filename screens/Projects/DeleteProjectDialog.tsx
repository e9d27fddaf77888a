import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { AppDialog } from "../../components/AppDialog";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { MessageDialog } from "../../components/MessageDialog";
import { Notice } from "../../components/Notice";
import { ProgressDialog } from "../../components/ProgressDialog";
import { formatCount } from "../../domain/text";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useCancellableTask } from "../../hooks/useCancellableTask";
import { useToast } from "../../hooks/useToast";
import { type ProjectContents, selectProjectContents } from "../../store/projectSelectors";
import { type CaptureDisposal, deleteProject } from "../../store/projectThunks";
import { selectLoadStatus } from "../../store/sessionSlice";
import type { Project } from "../../types/records";

interface DeleteProjectDialogProps {
  project: Project;
  /** Called if the project is kept. Must unmount the dialog. */
  onClose: () => void;
  /** Called instead of `onClose` once the project is deleted. */
  onDeleted: () => void;
}

function formatConsequence(
  { captureCount, presetCount, pairCount }: ProjectContents,
  disposal: CaptureDisposal,
): string {
  const deletesCaptures = disposal === "delete";
  const losses = [
    deletesCaptures && formatCount(captureCount, "capture"),
    deletesCaptures && pairCount > 0 && formatCount(pairCount, "Before/After pair"),
    presetCount > 0 && formatCount(presetCount, "preset"),
  ].filter((loss) => loss !== false);
  const lastLoss = losses.pop();
  if (lastLoss === undefined) return "The project will be deleted. This can’t be undone.";
  return `${["The project", ...losses].join(", ")} and ${lastLoss} will be deleted. This can’t be undone.`;
}

/** The whole delete flow: the question, progress and result. It is open while mounted. */
export function DeleteProjectDialog({ project, onClose, onDeleted }: DeleteProjectDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const contents = useAppSelector((state) => selectProjectContents(state, project.id), shallowEqual);
  const [disposal, setDisposal] = useState<CaptureDisposal>("unassign");
  const [hasFailed, setHasFailed] = useState(false);
  const { captureCount } = contents;

  async function runDelete(): Promise<void> {
    const outcome = await runTask(captureCount, (options) =>
      dispatch(deleteProject(project.id, disposal, options)),
    );
    if (outcome.status === "ignored") return;
    const result = outcome.status === "failed" ? null : outcome.value;
    if (result?.isDeleted) {
      showToast("Project deleted");
      onDeleted();
    } else if (result && outcome.status === "cancelled") {
      showToast(`Stopped. The project still has ${formatCount(result.remainingCount, "capture")}.`);
      onClose();
    } else {
      setHasFailed(true);
    }
  }

  if (hasFailed) {
    const remainder = captureCount > 0 ? `, with ${formatCount(captureCount, "capture")}` : "";
    return (
      <MessageDialog
        icon="delete-alert-outline"
        tone="error"
        title="Couldn’t delete the project"
        message={`The phone didn’t allow the change. The project is still here${remainder}, so you can try again.`}
        onClose={onClose}
      />
    );
  }

  if (progress !== null && progress.totalCount > 0) {
    const title = disposal === "delete" ? "Deleting captures" : "Moving captures";
    return <ProgressDialog title={title} progress={progress} onCancel={cancelTask} />;
  }

  const hasCaptures = isLoaded && captureCount > 0;
  const consequence = isLoaded ? formatConsequence(contents, disposal) : "Counting captures…";
  return (
    <AppDialog
      isVisible
      title={`Delete “${project.name}”?`}
      message={hasCaptures ? undefined : consequence}
      onDismiss={onClose}
      actions={
        <>
          <AppButton label="Delete project" variant="danger" isDisabled={!isLoaded} onPress={runDelete} />
          <AppButton label="Cancel" variant="text" onPress={onClose} />
        </>
      }
    >
      {hasCaptures && (
        <>
          <View role="radiogroup" aria-label="The project’s captures">
            <Card>
              <ListRow
                title={`Keep ${formatCount(captureCount, "capture")}`}
                subtitle="Move to No project"
                isChecked={disposal === "unassign"}
                onPress={() => setDisposal("unassign")}
              />
              <ListRow
                title={`Delete ${formatCount(captureCount, "capture")} too`}
                subtitle="Erase from this phone"
                isChecked={disposal === "delete"}
                onPress={() => setDisposal("delete")}
              />
            </Card>
          </View>
          <Notice tone={disposal === "delete" ? "error" : "warning"} message={consequence} />
        </>
      )}
    </AppDialog>
  );
}
