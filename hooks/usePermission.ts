import { useCallback, useEffect, useRef, useState } from "react";

import type { PermissionName, PermissionStatus } from "../types/device";
import { useDeviceServices } from "./useDeviceServices";
import { useIsAppInForeground } from "./useIsAppInForeground";
import { useIsScreenFocused } from "./useIsScreenFocused";

export interface Permission {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  /** Shows the system prompt; the answer arrives in `status`. */
  request: () => void;
}

/** Checks again on each return to the app or the screen: the system settings or another screen can change it. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDeviceServices();
  const isAppInForeground = useIsAppInForeground();
  const isScreenFocused = useIsScreenFocused();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (!isAppInForeground || !isScreenFocused) return;
    permissions.getStatus(name).then(setStatus, () => setStatus("denied"));
  }, [permissions, name, isAppInForeground, isScreenFocused]);

  const request = useCallback(() => {
    permissions.request(name).then(setStatus, () => setStatus("denied"));
  }, [permissions, name]);

  return { status, request };
}

/** Requests an undetermined permission once `isNeeded`. A dismissed prompt is not shown again by this hook. */
export function usePermissionPrompt({ status, request }: Permission, isNeeded: boolean): void {
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isNeeded || status !== "undetermined" || hasPrompted.current) return;
    hasPrompted.current = true;
    request();
  }, [isNeeded, status, request]);
}
