import { useState, type ReactElement } from "react";

import { Screen } from "../../components/Screen";
import { usePermission, usePermissionPrompt } from "../../hooks/usePermission";
import { CameraDeniedView } from "./CameraDeniedView";
import { CameraTopBar } from "./CameraTopBar";
import { CaptureView } from "./CaptureView";
import { WelcomeView } from "./WelcomeView";

export function CameraScreen(): ReactElement {
  const cameraPermission = usePermission("camera");
  const { status } = cameraPermission;
  usePermissionPrompt(cameraPermission, true);

  const [isFirstLaunch, setIsFirstLaunch] = useState(false);
  if (status === "undetermined" && !isFirstLaunch) setIsFirstLaunch(true);

  return (
    <Screen appearance="dark">
      <CameraTopBar />
      {status === "undetermined" && <WelcomeView onAllowCamera={cameraPermission.request} />}
      {status === "denied" && <CameraDeniedView />}
      {status === "granted" && <CaptureView isFirstLaunch={isFirstLaunch} />}
    </Screen>
  );
}
