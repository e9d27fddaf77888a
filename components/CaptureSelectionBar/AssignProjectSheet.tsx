import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { getCommonValue } from "../../domain/commonValues";
import { useAppStore } from "../../hooks/useAppStore";
import { selectCapturesByIds } from "../../store/capturesSlice";
import { selectProjectById } from "../../store/projectsSlice";
import { ProgressDialog } from "../ProgressDialog";
import { ProjectPickerSheet } from "../ProjectPickerSheet";
import { useBulkEdit, type BulkFlowProps } from "./useBulkEdit";

/** Moves captures to a project. It is open while mounted. */
export function AssignProjectSheet(props: BulkFlowProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { isRunning, progress, applyEdit, cancelEdit } = useBulkEdit(props);
  const [commonProjectId] = useState(() =>
    getCommonValue(selectCapturesByIds(store.getState(), props.captureIds), ({ projectId }) => projectId),
  );

  function assignProject(projectId: string | null): void {
    const project = selectProjectById(store.getState(), projectId);
    void applyEdit({ projectId }, project ? `moved to ${project.name}` : "now without a project");
  }

  return (
    <>
      <ProjectPickerSheet
        isVisible={!isRunning}
        selectedProjectId={commonProjectId}
        onSelect={assignProject}
        onDismiss={props.onClose}
        onCreateProject={() => navigation.navigate("ProjectEdit", {})}
      />
      <ProgressDialog title="Moving captures" progress={progress} onCancel={cancelEdit} />
    </>
  );
}
