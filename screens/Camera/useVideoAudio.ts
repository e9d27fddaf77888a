import { useAppSelector } from "../../hooks/useAppStore";
import { usePermission, usePermissionPrompt } from "../../hooks/usePermission";
import { selectSettings } from "../../store/settingsSlice";

/** "denied": the setting is on, but the microphone permission is not granted. */
export type VideoAudio = "on" | "off" | "denied";

/** Asks for the microphone only in video mode, and only if the setting is on. */
export function useVideoAudio(isVideoMode: boolean): VideoAudio {
  const isSettingOn = useAppSelector((state) => selectSettings(state).videoAudio);
  const permission = usePermission("microphone");
  usePermissionPrompt(permission, isVideoMode && isSettingOn);

  if (!isSettingOn) return "off";
  return permission.status === "granted" ? "on" : "denied";
}
