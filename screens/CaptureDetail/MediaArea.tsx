import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { CaptureMedia, isZoomable } from "../../components/CaptureMedia";
import { colors, MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import type { PixelSize } from "../../types/media";
import { CapturePager } from "./CapturePager";
import { FullScreenViewer } from "./FullScreenViewer";
import { PagerButtons } from "./PagerButtons";
import type { CaptureSequence } from "./useCaptureSequence";
import { usePairActions } from "./usePairActions";

const MIN_AREA_HEIGHT = 152;
/** The screen bar and the action bar, without the safe area. */
const BARS_HEIGHT = 117;
/** The summary and the panel down to its result, which stay in view so that Verify needs no scrolling. */
const RESERVED_CONTENT_HEIGHT = 252;

function useAreaSize(isCollapsed: boolean): PixelSize {
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right;
  const viewportHeight = windowHeight - insets.top - insets.bottom - BARS_HEIGHT;
  const availableHeight = Math.min(width, viewportHeight - RESERVED_CONTENT_HEIGHT * fontScale);
  return { width, height: isCollapsed ? MIN_AREA_HEIGHT : Math.max(MIN_AREA_HEIGHT, availableHeight) };
}

/** The dark area at the top of Capture Detail, and the full-screen viewer that it opens. */
export function MediaArea({ sequence }: { sequence: CaptureSequence }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const size = useAreaSize(sequence.current.lastVerify === "missing");
  const { suggestedAction } = usePairActions(sequence.current);
  const isLargeText = useIsLargeText();
  const openViewer = isZoomable(sequence.current) ? () => setIsViewerOpen(true) : undefined;

  return (
    <View style={styles.area}>
      <View style={size}>
        <CapturePager
          sequence={sequence}
          width={size.width}
          onTap={openViewer}
          renderPage={(capture, isCurrent) => (
            <CaptureMedia
              capture={capture}
              frameSize={size}
              quality={isCurrent && !isViewerOpen ? "original" : "thumbnail"}
            />
          )}
        />
        <PagerButtons sequence={sequence} />
        {openViewer && (
          <AppIconButton
            icon="arrow-expand"
            label="View full screen"
            appearance="dark"
            onPress={openViewer}
            style={styles.expandButton}
          />
        )}
      </View>
      {suggestedAction && (
        <View style={[styles.suggestionRow, !isLargeText && styles.suggestionOverlay]}>
          <AppButton
            label={suggestedAction.label}
            icon={suggestedAction.icon}
            variant="textOnDark"
            isCompact
            onPress={suggestedAction.onPress}
            style={styles.suggestion}
          />
        </View>
      )}
      {isViewerOpen && <FullScreenViewer sequence={sequence} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { backgroundColor: colors.darkBackground },
  suggestionRow: { alignItems: "center" },
  // At large text sizes the button would cover the photo, so it stays under it.
  suggestionOverlay: {
    position: "absolute",
    left: MIN_TOUCH_SIZE,
    right: MIN_TOUCH_SIZE,
    bottom: spacing.sm,
    pointerEvents: "box-none",
  },
  suggestion: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.darkOverlay,
  },
  expandButton: {
    position: "absolute",
    right: 0,
    bottom: 0,
    backgroundColor: colors.scrim,
  },
});
