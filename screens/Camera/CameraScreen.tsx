import { useState, type ReactElement } from "react";

import { Screen } from "../../components/Screen";
import { useAppSelector } from "../../hooks/useAppStore";
import { usePermission, usePermissionPrompt } from "../../hooks/usePermission";
import type { RootScreenProps } from "../../navigation/routes";
import { selectCaptureById } from "../../store/capturesSlice";
import { AfterPhotoView } from "./AfterPhotoView";
import { CameraDeniedView } from "./CameraDeniedView";
import { AfterPhotoTopBar, BrandTopBar } from "./CameraTopBar";
import { CaptureView } from "./CaptureView";
import { WelcomeView } from "./WelcomeView";

export function CameraScreen({ route }: RootScreenProps<"Camera">): ReactElement {
  const beforeId = route.params?.beforeId;
  const beforeCapture = useAppSelector((state) =>
    beforeId ? selectCaptureById(state, beforeId) : undefined,
  );
  const cameraPermission = usePermission("camera");
  const { status } = cameraPermission;
  usePermissionPrompt(cameraPermission, true);

  const [isFirstLaunch, setIsFirstLaunch] = useState(false);
  if (status === "undetermined" && !isFirstLaunch) setIsFirstLaunch(true);

  if (status === "granted") {
    return (
      <Screen appearance="dark">
        {beforeCapture ? (
          <AfterPhotoView beforeCapture={beforeCapture} />
        ) : (
          <CaptureView isFirstLaunch={isFirstLaunch} />
        )}
      </Screen>
    );
  }

  return (
    <Screen appearance="dark">
      {status !== null && (beforeCapture ? <AfterPhotoTopBar /> : <BrandTopBar />)}
      {status === "undetermined" && <WelcomeView onAllowCamera={cameraPermission.request} />}
      {status === "denied" && <CameraDeniedView />}
    </Screen>
  );
}
