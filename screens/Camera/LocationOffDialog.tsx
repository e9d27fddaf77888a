import type { ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { AppDialog } from "../../components/AppDialog";
import { useAppDispatch } from "../../hooks/useAppStore";
import type { LocationOffReason } from "../../hooks/useLocationFix";
import { useOpenSystemSettings } from "../../hooks/useOpenSystemSettings";
import type { PressHandler } from "../../hooks/usePressGuard";
import { settingsChanged } from "../../store/settingsSlice";

const EXPLANATIONS: Record<LocationOffReason, string> = {
  settingOff: "Location is turned off in Chalkline.",
  permissionUndetermined: "Chalkline doesn’t have access to your location yet.",
  permissionDenied:
    "Chalkline doesn’t have access to your location. You can allow it in your phone’s settings.",
  serviceOff: "Location is turned off for this whole phone. Turn it on in your phone’s location settings.",
};

interface LocationOffDialogProps {
  isVisible: boolean;
  reason: LocationOffReason;
  onRequestPermission: () => void;
  onClose: () => void;
}

export function LocationOffDialog({
  isVisible,
  reason,
  onRequestPermission,
  onClose,
}: LocationOffDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const openSystemSettings = useOpenSystemSettings();

  function enableSetting(): void {
    dispatch(settingsChanged({ locationEnabled: true }));
  }

  const actions: Record<LocationOffReason, { label: string; onPress: PressHandler }> = {
    settingOff: { label: "Turn on location", onPress: enableSetting },
    permissionUndetermined: { label: "Allow location", onPress: onRequestPermission },
    permissionDenied: { label: "Open phone settings", onPress: openSystemSettings },
    serviceOff: { label: "Open phone settings", onPress: openSystemSettings },
  };
  const action = actions[reason];

  function closeAndRunAction(): ReturnType<PressHandler> {
    onClose();
    return action.onPress();
  }

  return (
    <AppDialog
      isVisible={isVisible}
      icon="map-marker-off-outline"
      title="Location is off"
      message={`${EXPLANATIONS[reason]} Photos are still saved, marked “Location unavailable”.`}
      onDismiss={onClose}
      actions={
        <>
          <AppButton label={action.label} onPress={closeAndRunAction} />
          <AppButton label="Not now" variant="text" onPress={onClose} />
        </>
      }
    />
  );
}
