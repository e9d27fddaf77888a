import { useCallback, useSyncExternalStore, type ReactElement } from "react";

import { StampOverlay } from "../../components/StampOverlay";
import { getStampContent, isSameStamp, type StampContent } from "../../domain/stamp";
import { createTimestamp } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectNextDetails } from "../../store/captureThunks";
import { selectSettings, selectTimeFormat } from "../../store/settingsSlice";
import type { RootState } from "../../store/types";
import type { PixelSize } from "../../types/media";
import type { LocationFix } from "../../types/records";

const MINUTE_MS = 60_000;
const CLOCK_POLL_INTERVAL_MS = 1_000;

/** Returns the timestamp of the current minute. Polling also follows a change of the clock or the time zone. */
function useCurrentMinute(isActive: boolean): string {
  const { clock } = useDeviceServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = isActive ? setInterval(onTick, CLOCK_POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isActive],
  );
  return useSyncExternalStore(subscribe, () =>
    createTimestamp(clock, Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS),
  );
}

function selectNextStamp(
  state: RootState,
  takenAt: string,
  location: LocationFix | null,
): StampContent | null {
  const details = selectNextDetails(state, takenAt);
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
}

/** The stamp that a press would give now. */
export function LiveStamp({ fix, isActive, frameSize }: LiveStampProps): ReactElement {
  const takenAt = useCurrentMinute(isActive);
  const content = useAppSelector((state) => selectNextStamp(state, takenAt, fix), isSameStamp);
  return <StampOverlay content={content} photoSize={frameSize} />;
}
