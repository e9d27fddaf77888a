import type { ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { ScreenBar } from "../../components/ScreenBar";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectProjectById } from "../../store/projectsSlice";

interface ExportBarProps {
  projectId: string | null | undefined;
  /** Adds an Options button. */
  onShowOptions?: () => void;
}

export function ExportBar({ projectId, onShowOptions }: ExportBarProps): ReactElement {
  const project = useAppSelector((state) => selectProjectById(state, projectId ?? null));
  return (
    <ScreenBar
      title="Export"
      subtitle={project?.name}
      leading="close"
      actions={
        onShowOptions && <AppButton label="Options" variant="text" isCompact onPress={onShowOptions} />
      }
    />
  );
}
