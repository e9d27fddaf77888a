import type { CaptureSelection } from "../../domain/captureSelection";
import type { TimeFormat } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { useIsSelected } from "../../hooks/useCaptureSelection";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { selectCaptureById } from "../../store/capturesSlice";
import { selectProjectById } from "../../store/projectsSlice";
import { selectTimeFormat } from "../../store/settingsSlice";
import type { Capture } from "../../types/records";
import { describeCapture } from "./captureDescription";

export interface CaptureItemProps {
  captureId: string;
  selection?: CaptureSelection;
  onPress?: (captureId: string) => void;
}

interface CaptureItem {
  capture: Capture;
  projectName: string | null;
  timeFormat: TimeFormat;
  /** Undefined while there is no active selection. */
  isSelected: boolean | undefined;
  touchableProps: {
    role: "button" | "checkbox";
    "aria-label": string;
    "aria-checked": boolean | undefined;
    onPress: () => void;
    onLongPress: (() => void) | undefined;
  };
}

/** The data and behavior that a timeline row and a grid tile share. Returns null for a deleted capture. */
export function useCaptureItem({ captureId, selection, onPress }: CaptureItemProps): CaptureItem | null {
  const { haptics } = useDeviceServices();
  const capture = useAppSelector((state) => selectCaptureById(state, captureId));
  const projectName = useAppSelector(
    (state) => selectProjectById(state, capture?.projectId ?? null)?.name ?? null,
  );
  const timeFormat = useAppSelector(selectTimeFormat);
  const isSelected = useIsSelected(selection, [captureId]);
  if (!capture) return null;

  function toggleSelected(): void {
    haptics.play("selection");
    selection?.toggleIds([captureId]);
  }

  const isSelecting = isSelected !== undefined;
  return {
    capture,
    projectName,
    timeFormat,
    isSelected,
    touchableProps: {
      role: isSelecting ? "checkbox" : "button",
      "aria-label": describeCapture(capture, projectName, timeFormat),
      "aria-checked": isSelected,
      onPress: isSelecting ? toggleSelected : () => onPress?.(captureId),
      onLongPress: selection && toggleSelected,
    },
  };
}
