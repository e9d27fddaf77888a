import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Footnote } from "../../components/Footnote";
import { Sheet } from "../../components/Sheet";
import { colors, radii, spacing } from "../../constants/theme";
import { formatByteSize } from "../../domain/text";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import type { CompositeFile } from "../../services/compositeService";
import type { ShareAction } from "../../types/sharing";

const MAX_PREVIEW_HEIGHT_FRACTION = 0.42;

interface CompositeSheetProps {
  file: CompositeFile;
  onDeliver: (action: ShareAction) => Promise<void>;
  onClose: () => void;
}

/** Shows the composite as recipients will see it. Open while mounted. */
export function CompositeSheet({ file, onDeliver, onClose }: CompositeSheetProps): ReactElement {
  const { ImageView } = useDeviceServices().imageTools;
  const { width, height } = useWindowDimensions();
  const previewSize = fitContainer(file.width / file.height, {
    width: width - 2 * spacing.lg,
    height: height * MAX_PREVIEW_HEIGHT_FRACTION,
  });

  return (
    <Sheet
      isVisible
      title="Your image is ready"
      onDismiss={onClose}
      footer={
        <View style={styles.buttons}>
          <AppButton label="Share" icon="share-variant-outline" onPress={() => onDeliver("share")} />
          <AppButton
            label="Save to device"
            icon="tray-arrow-down"
            variant="tonal"
            onPress={() => onDeliver("save")}
          />
        </View>
      }
    >
      <View style={[styles.preview, previewSize]}>
        <ImageView
          uri={file.uri}
          contentFit="cover"
          accessibilityLabel="Before and After image"
          style={previewSize}
        />
      </View>
      <AppText variant="monoSmall" color={colors.secondaryText}>
        {`${file.fileName} · ${formatByteSize(file.sizeBytes)}`}
      </AppText>
      <Footnote text="This is a new file. The originals stay as they are." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
  buttons: { gap: spacing.sm },
});
