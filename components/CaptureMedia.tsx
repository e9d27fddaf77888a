import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { AppText } from "./AppText";
import { CaptureThumbnail } from "./CaptureThumbnail";
import { Icon, type IconName } from "./Icon";
import { VERIFY_RESULT_STYLES } from "./verifyResultStyles";
import { colors, MAX_BAR_FONT_SCALE, spacing } from "../constants/theme";
import { VERIFY_RESULT_LABELS } from "../domain/integrity";
import { useAppDispatch } from "../hooks/useAppStore";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useIsScreenFocused } from "../hooks/useIsScreenFocused";
import { getOriginalUri } from "../services/mediaPaths";
import { verifyCaptures } from "../store/verifyThunks";
import type { PixelSize } from "../types/media";
import type { Capture } from "../types/records";

interface CaptureMediaProps {
  capture: Capture;
  frameSize: PixelSize;
  /** "original" is decoded at the frame's size, "fullResolution" at its own. */
  quality: "thumbnail" | "original" | "fullResolution";
}

export function isZoomable({ kind, lastVerify }: Capture): boolean {
  return kind === "photo" && lastVerify !== "missing";
}

function hasDimensions({ width, height }: Capture): boolean {
  return width > 0 && height > 0;
}

function getFittedSize(capture: Capture, frameSize: PixelSize): PixelSize {
  return hasDimensions(capture) ? fitContainer(capture.width / capture.height, frameSize) : frameSize;
}

/** A capture's photo or video, fitted into `frameSize`, or the reason why it cannot be shown. */
export function CaptureMedia(props: CaptureMediaProps): ReactElement {
  const { capture } = props;
  if (capture.lastVerify === "missing") {
    return <MediaMessage icon={VERIFY_RESULT_STYLES.missing.icon} message={VERIFY_RESULT_LABELS.missing} />;
  }
  // The key reloads the file when a verification finds different bytes in it.
  return <ReadableMedia key={capture.mismatchSha256 ?? capture.sha256} {...props} />;
}

function ReadableMedia({ capture, frameSize, quality }: CaptureMediaProps): ReactElement {
  const dispatch = useAppDispatch();
  const device = useDeviceServices();
  const isFocused = useIsScreenFocused();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const { ImageView } = device.imageTools;
  const { VideoView } = device.videoPlayer;
  const uri = getOriginalUri(device, capture);

  // A load error has no cause attached; a verification tells a missing file from a damaged one.
  const handleLoadError = useCallback(() => {
    void dispatch(verifyCaptures([capture.id])).then(() => setIsUndecodable(true));
  }, [capture.id, dispatch]);

  if (isUndecodable) {
    return capture.kind === "video" ? (
      <MediaMessage icon="video-off-outline" message="This video can’t be played" />
    ) : (
      <MediaMessage icon="image-broken-variant" message="This photo can’t be shown" />
    );
  }

  if (capture.kind === "video" && quality !== "thumbnail") {
    return <VideoView uri={uri} isActive={isFocused} style={frameSize} onError={handleLoadError} />;
  }

  const size = getFittedSize(capture, frameSize);
  // After a mismatch the thumbnail may show a picture that is no longer in the file.
  const isThumbnailShown = hasDimensions(capture) && capture.lastVerify !== "mismatch";
  return (
    <View style={size}>
      {isThumbnailShown && <CaptureThumbnail capture={capture} style={[styles.thumbnail, size]} />}
      {quality !== "thumbnail" && (
        <ImageView
          uri={uri}
          contentFit="contain"
          isFullResolution={quality === "fullResolution"}
          accessibilityLabel={`Photo ${capture.fileName}`}
          onError={handleLoadError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function MediaMessage({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={40} color={colors.secondaryTextOnDark} />
      <AppText
        color={colors.secondaryTextOnDark}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.messageText}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: 0, backgroundColor: colors.darkBackground },
  message: { maxWidth: "70%", alignItems: "center", gap: spacing.xs },
  messageText: { textAlign: "center" },
});
