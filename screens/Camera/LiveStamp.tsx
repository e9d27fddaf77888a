import type { ReactElement } from "react";

import { StampOverlay } from "../../components/StampOverlay";
import { getStampContent, isSameStamp, type StampContent } from "../../domain/stamp";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectNextDetails } from "../../store/captureThunks";
import { selectSettings, selectTimeFormat } from "../../store/settingsSlice";
import type { RootState } from "../../store/types";
import type { PixelSize } from "../../types/media";
import type { CaptureDraft, LocationFix } from "../../types/records";
import { useCurrentMinute } from "./useClockValue";

function selectNextStamp(
  state: RootState,
  takenAt: string,
  location: LocationFix | null,
  detailOverrides: Partial<CaptureDraft> | undefined,
): StampContent | null {
  const details = { ...selectNextDetails(state, takenAt), ...detailOverrides };
  const names = selectCaptureNames(state, details);
  return getStampContent(
    { ...details, location },
    names,
    selectSettings(state).stampFields,
    selectTimeFormat(state),
  );
}

interface LiveStampProps {
  fix: LocationFix | null;
  isActive: boolean;
  frameSize: PixelSize;
  detailOverrides: Partial<CaptureDraft> | undefined;
}

/** The stamp that a press would give now. */
export function LiveStamp({ fix, isActive, frameSize, detailOverrides }: LiveStampProps): ReactElement {
  const takenAt = useCurrentMinute(isActive);
  const content = useAppSelector(
    (state) => selectNextStamp(state, takenAt, fix, detailOverrides),
    isSameStamp,
  );
  return <StampOverlay content={content} photoSize={frameSize} />;
}
