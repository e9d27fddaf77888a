import { useImperativeHandle, type ReactElement, type Ref } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { useLocationFix } from "../../hooks/useLocationFix";
import { usePermission, usePermissionPrompt } from "../../hooks/usePermission";
import { selectSettings } from "../../store/settingsSlice";
import type { PixelSize } from "../../types/media";
import type { CaptureDraft, LocationFix } from "../../types/records";
import { LiveStamp } from "./LiveStamp";
import { LocationStatus } from "./LocationStatus";

export interface LiveOverlayHandle {
  getFix: () => LocationFix | null;
}

interface LiveOverlayProps {
  ref: Ref<LiveOverlayHandle>;
  isActive: boolean;
  frameSize: PixelSize;
  detailOverrides: Partial<CaptureDraft> | undefined;
}

/** Holds the location state, so that a new fix renders the dot and the stamp but not the viewfinder. */
export function LiveOverlay({ ref, isActive, ...stampProps }: LiveOverlayProps): ReactElement {
  const isSettingOn = useAppSelector((state) => selectSettings(state).locationEnabled);
  const permission = usePermission("location");
  usePermissionPrompt(permission, isActive && isSettingOn);
  const location = useLocationFix(isActive, permission.status);

  useImperativeHandle(ref, () => ({ getFix: () => location.fix }), [location.fix]);

  return (
    <>
      <LocationStatus location={location} onRequestPermission={permission.request} />
      <LiveStamp fix={location.fix} isActive={isActive} {...stampProps} />
    </>
  );
}
