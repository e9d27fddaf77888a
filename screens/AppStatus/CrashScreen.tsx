import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { FullScreenMessage } from "./FullScreenMessage";

/** Resetting the boundary mounts the navigator anew, on the camera, over the same store. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      title="Something went wrong"
      message="This screen couldn’t be shown. Your saved photos and videos are still on this phone."
      action={{ label: "Back to camera", icon: "camera-outline", onPress: resetErrorBoundary }}
    />
  );
}
