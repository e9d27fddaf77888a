import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, spacing } from "../constants/theme";
import { VERIFY_RESULT_LABELS } from "../domain/integrity";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useThumbnail } from "../hooks/useThumbnail";
import type { Capture } from "../types/records";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { VERIFY_RESULT_STYLES } from "./verifyResultStyles";

interface CaptureThumbnailProps {
  capture: Capture;
  /** Adds a caption to the icon of a tile without a picture. For tiles of about 100 points or more. */
  hasCaption?: boolean;
  /** Must give the tile a size. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function CaptureThumbnail({
  capture,
  hasCaption = false,
  style,
}: CaptureThumbnailProps): ReactElement {
  const { ImageView } = useDeviceServices().imageTools;
  const { status, uri, handleImageError } = useThumbnail(capture);
  const isMissing = status === "missing";
  return (
    <View testID={`thumbnail-${status}`} style={[styles.tile, style]}>
      {status === "ready" && (
        <ImageView uri={uri} contentFit="cover" onError={handleImageError} style={styles.image} />
      )}
      {(isMissing || status === "failed") && (
        <>
          <Icon name={isMissing ? VERIFY_RESULT_STYLES.missing.icon : "image-off-outline"} />
          {hasCaption && (
            <AppText variant="caption" color={colors.secondaryText} style={styles.caption}>
              {isMissing ? VERIFY_RESULT_LABELS.missing : "No preview"}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
  image: { position: "absolute", width: "100%", height: "100%" },
  caption: { textAlign: "center" },
});
