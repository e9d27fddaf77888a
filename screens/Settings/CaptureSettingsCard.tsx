import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { SwitchRow } from "../../components/SwitchRow";
import { spacing } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useIsScreenFocused } from "../../hooks/useIsScreenFocused";
import { useLocationAvailability } from "../../hooks/useLocationFix";
import { useOpenSystemSettings } from "../../hooks/useOpenSystemSettings";
import { usePermission, type Permission } from "../../hooks/usePermission";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";

interface AccessNoticeProps {
  message: string;
  permission: Permission;
}

/** Offers the system prompt while it can still be shown, and the system settings afterwards. */
function AccessNotice({ message, permission }: AccessNoticeProps): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  const action =
    permission.status === "undetermined"
      ? { label: "Allow access", onPress: permission.request }
      : { label: "Open phone settings", onPress: openSystemSettings };
  return <Notice tone="warning" message={message} action={action} style={styles.notice} />;
}

function LocationSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const { locationEnabled } = useAppSelector(selectSettings);
  const permission = usePermission("location");
  const { offReason } = useLocationAvailability(useIsScreenFocused(), permission.status);
  const isBlocked = locationEnabled && offReason !== null;
  const cause =
    offReason === "serviceOff"
      ? "Location is turned off for this whole phone."
      : "Chalkline doesn’t have access to your location.";

  function setLocationEnabled(isEnabled: boolean): void {
    dispatch(settingsChanged({ locationEnabled: isEnabled }));
    if (isEnabled && permission.status !== "granted") permission.request();
  }

  return (
    <View>
      <SwitchRow
        icon="map-marker-outline"
        title="Location"
        subtitle={locationEnabled ? "Only while the camera is open" : "Captures are saved without it"}
        value={locationEnabled}
        onValueChange={setLocationEnabled}
      />
      {isBlocked && (
        <AccessNotice message={`${cause} Captures are still saved, without it.`} permission={permission} />
      )}
    </View>
  );
}

function VideoAudioSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const { videoAudio } = useAppSelector(selectSettings);
  const permission = usePermission("microphone");
  const isBlocked = videoAudio && permission.status !== null && permission.status !== "granted";

  function setVideoAudio(isEnabled: boolean): void {
    dispatch(settingsChanged({ videoAudio: isEnabled }));
    if (isEnabled && permission.status !== "granted") permission.request();
  }

  function getSubtitle(): string {
    if (!videoAudio && permission.status !== "granted") return "Asks for the microphone";
    return videoAudio && !isBlocked ? "Videos record sound" : "Videos are silent";
  }

  return (
    <View>
      <SwitchRow
        icon="microphone-outline"
        title="Video audio"
        subtitle={getSubtitle()}
        value={videoAudio}
        onValueChange={setVideoAudio}
      />
      {isBlocked && (
        <AccessNotice message="Chalkline doesn’t have access to the microphone." permission={permission} />
      )}
    </View>
  );
}

export function CaptureSettingsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { askForDetails } = useAppSelector(selectSettings);
  return (
    <Card title="Capture">
      <LocationSetting />
      <VideoAudioSetting />
      <SwitchRow
        icon="note-edit-outline"
        title="Ask for details"
        subtitle="After each capture, unless they are kept"
        value={askForDetails}
        onValueChange={(isEnabled) => dispatch(settingsChanged({ askForDetails: isEnabled }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
