import { useDeviceServices } from "./useDeviceServices";
import { useToast } from "./useToast";

export function useOpenSystemSettings(): () => Promise<void> {
  const { permissions } = useDeviceServices();
  const showToast = useToast();
  return () =>
    permissions
      .openSystemSettings()
      .catch(() => showToast("Settings didn’t open. Open them from your home screen and find Chalkline."));
}
