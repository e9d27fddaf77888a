import { type ReactElement, useState } from "react";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ResumableZoom, useTransformationState, useZoomCallbacks } from "react-native-zoom-toolkit";

import { CaptureMedia, isZoomable } from "../../components/CaptureMedia";
import { colors, MIN_TOUCH_SIZE, spacing } from "../../constants/theme";
import type { PixelSize } from "../../types/media";
import type { Capture } from "../../types/records";
import { CaptureBar } from "./CaptureBar";
import { CapturePager } from "./CapturePager";
import { PagerButtons } from "./PagerButtons";
import type { CaptureSequence } from "./useCaptureSequence";

const MAX_ZOOM_SCALE = 5;

interface FullScreenViewerProps {
  sequence: CaptureSequence;
  onClose: () => void;
}

export function FullScreenViewer({ sequence, onClose }: FullScreenViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [frameSize, setFrameSize] = useState<PixelSize>({ width, height });
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Full screen"
      onRequestClose={onClose}
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <CaptureBar sequence={sequence} leading="close" onLeadingPress={onClose} />
        <View
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrameSize({ width: layout.width, height: layout.height })
          }
        >
          <CapturePager
            sequence={sequence}
            width={frameSize.width}
            isSwipeEnabled={!isZoomed}
            renderPage={(capture, isCurrent) => (
              <ViewerPage
                capture={capture}
                frameSize={frameSize}
                isCurrent={isCurrent}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              />
            )}
          />
        </View>
        <View style={styles.footer}>{!isZoomed && <PagerButtons sequence={sequence} />}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ViewerPageProps {
  capture: Capture;
  frameSize: PixelSize;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function ViewerPage(props: ViewerPageProps): ReactElement {
  const { capture, frameSize, isCurrent, isZoomed, onZoomChange } = props;
  const { state, onUpdate } = useTransformationState("common");
  useZoomCallbacks({ state, onStart: () => onZoomChange(true), onEnd: () => onZoomChange(false) });

  const media = (
    <CaptureMedia
      capture={capture}
      frameSize={frameSize}
      quality={isCurrent ? "fullResolution" : "thumbnail"}
    />
  );
  if (!isZoomable(capture)) return media;

  // A drag pans the photo while it is zoomed, and otherwise changes the page.
  return (
    <ResumableZoom
      style={frameSize}
      maxScale={MAX_ZOOM_SCALE}
      extendGestures
      panEnabled={isZoomed}
      onUpdate={onUpdate}
    >
      {media}
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.darkBackground },
  frame: { flex: 1 },
  footer: { height: MIN_TOUCH_SIZE, marginHorizontal: spacing.xs },
});
