import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import type { CaptureSelection } from "../../domain/captureSelection";
import { getCommonValue } from "../../domain/commonValues";
import { useAppStore } from "../../hooks/useAppStore";
import { useIsSelecting, useSelectedCount } from "../../hooks/useCaptureSelection";
import { selectCapturesByIds } from "../../store/capturesSlice";
import type { ShareAction } from "../../types/sharing";
import { ActionBar, type BarAction } from "../ActionBar";
import { DeleteCapturesDialog } from "../DeleteCapturesDialog";
import { ShareCapturesSheet } from "../ShareCapturesSheet/ShareCapturesSheet";
import { AssignProjectSheet } from "./AssignProjectSheet";

interface Flow {
  name: ShareAction | "assign" | "delete";
  /** The selection at the press, since it shrinks as captures are deleted or moved out of the list. */
  captureIds: string[];
}

/** The footer of a selection, with the flows that it opens. Keep it mounted, so that a flow outlives its selection. */
export function CaptureSelectionActions({ selection }: { selection: CaptureSelection }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const isSelecting = useIsSelecting(selection);
  const isEmpty = useSelectedCount(selection) === 0;
  const [flow, setFlow] = useState<Flow | null>(null);
  const closeFlow = (): void => setFlow(null);

  function openFlow(name: Flow["name"]): void {
    const captureIds = selection.getIds();
    setFlow((openedFlow) => openedFlow ?? { name, captureIds });
  }

  function openExport(): void {
    const captureIds = selection.getIds();
    const captures = selectCapturesByIds(store.getState(), captureIds);
    const projectId = getCommonValue(captures, (capture) => capture.projectId);
    navigation.navigate("Export", { type: "pdf", projectId, captureIds });
  }

  const actions: BarAction[] = [
    { label: "Share", icon: "share-variant-outline", onPress: () => openFlow("share") },
    { label: "Save", icon: "tray-arrow-down", onPress: () => openFlow("save") },
    { label: "Export", icon: "file-export-outline", onPress: openExport },
    { label: "Assign", icon: "folder-move-outline", onPress: () => openFlow("assign") },
    { label: "Delete", icon: "trash-can-outline", onPress: () => openFlow("delete") },
  ];

  return (
    <>
      {isSelecting && <ActionBar actions={actions.map((action) => ({ ...action, isDisabled: isEmpty }))} />}
      {(flow?.name === "share" || flow?.name === "save") && (
        <ShareCapturesSheet captureIds={flow.captureIds} action={flow.name} onClose={closeFlow} />
      )}
      {flow?.name === "assign" && (
        <AssignProjectSheet captureIds={flow.captureIds} onEdited={selection.end} onClose={closeFlow} />
      )}
      {flow?.name === "delete" && (
        <DeleteCapturesDialog captureIds={flow.captureIds} onDeleted={selection.end} onClose={closeFlow} />
      )}
    </>
  );
}
