import type { ComponentProps, ReactElement } from "react";

import { ScreenBar } from "../../components/ScreenBar";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { formatRelativeDateTime } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { useToday } from "../../hooks/useToday";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectTimeFormat } from "../../store/settingsSlice";
import { type CaptureSequence, formatPosition } from "./useCaptureSequence";

type CaptureBarProps = Pick<ComponentProps<typeof ScreenBar>, "leading" | "onLeadingPress" | "actions"> & {
  sequence: CaptureSequence;
};

export function CaptureBar({ sequence, ...barProps }: CaptureBarProps): ReactElement {
  const today = useToday();
  const timeFormat = useAppSelector(selectTimeFormat);
  const projectName = useAppSelector((state) => selectCaptureNames(state, sequence.current).projectName);

  // The position comes first, so that the ellipsis on a long project name cannot hide it.
  return (
    <ScreenBar
      {...barProps}
      appearance="dark"
      title={formatRelativeDateTime(sequence.current.takenAt, today, timeFormat)}
      subtitle={`${formatPosition(sequence)} · ${projectName ?? NO_PROJECT_LABEL}`}
    />
  );
}
