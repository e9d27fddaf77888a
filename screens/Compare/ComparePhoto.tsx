import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CaptureMedia } from "../../components/CaptureMedia";
import { TagBadge } from "../../components/TagBadge";
import { colors, spacing } from "../../constants/theme";
import { getCoverSize } from "../../domain/pairLayout";
import type { PixelSize } from "../../types/media";
import type { Capture, CaptureTag } from "../../types/records";

interface ComparePhotoProps {
  photo: Capture;
  side: CaptureTag;
  size: PixelSize;
  labelAlignment?: "left" | "right";
}

/** A photo that covers `size`, with its side's label. */
export function ComparePhoto({
  photo,
  side,
  size,
  labelAlignment = "left",
}: ComparePhotoProps): ReactElement {
  return (
    <View style={[styles.frame, { width: size.width, height: size.height }]}>
      <CaptureMedia key={photo.id} capture={photo} frameSize={getCoverSize(photo, size)} quality="original" />
      <View style={[styles.label, styles[labelAlignment]]}>
        <TagBadge tag={side} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.darkSurface,
  },
  label: { position: "absolute", top: spacing.sm },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
