import type { ReactElement } from "react";

import { ActionBar } from "../../components/ActionBar";
import { DeleteCapturesDialog } from "../../components/DeleteCapturesDialog";
import { ShareCapturesSheet } from "../../components/ShareCapturesSheet/ShareCapturesSheet";
import type { Capture } from "../../types/records";
import type { ShareAction } from "../../types/sharing";
import { BeforeAfterSheet } from "./BeforeAfterSheet";
import { EditDetailsSheet } from "./EditDetailsSheet";

export type ActionName = ShareAction | "tag" | "edit" | "delete";

export interface OpenAction {
  name: ActionName;
  /** Fixed when the action opens: during a delete, a neighbor becomes the current capture. */
  captureIds: readonly string[];
}

interface CaptureActionsProps {
  capture: Capture;
  openAction: OpenAction | null;
  onOpen: (name: ActionName) => void;
  onClose: () => void;
}

/** The action bar, and the sheet or dialog of the open action. */
export function CaptureActions({ capture, openAction, onOpen, onClose }: CaptureActionsProps): ReactElement {
  const isMissing = capture.lastVerify === "missing";

  function renderOpenAction({ name, captureIds }: OpenAction): ReactElement {
    switch (name) {
      case "share":
      case "save":
        return <ShareCapturesSheet captureIds={captureIds} action={name} onClose={onClose} />;
      case "tag":
        return <BeforeAfterSheet capture={capture} onClose={onClose} />;
      case "edit":
        return <EditDetailsSheet capture={capture} onClose={onClose} />;
      case "delete":
        return <DeleteCapturesDialog captureIds={captureIds} onClose={onClose} />;
    }
  }

  return (
    <>
      <ActionBar
        actions={[
          {
            label: "Share",
            icon: "share-variant-outline",
            isDisabled: isMissing,
            onPress: () => onOpen("share"),
          },
          { label: "Save", icon: "tray-arrow-down", isDisabled: isMissing, onPress: () => onOpen("save") },
          { label: "Before/After", icon: "compare", onPress: () => onOpen("tag") },
          { label: "Edit", icon: "pencil-outline", onPress: () => onOpen("edit") },
          { label: "Delete", icon: "trash-can-outline", onPress: () => onOpen("delete") },
        ]}
      />
      {openAction !== null && renderOpenAction(openAction)}
    </>
  );
}
