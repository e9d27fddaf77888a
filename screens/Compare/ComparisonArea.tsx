import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Footnote } from "../../components/Footnote";
import { SegmentedControl } from "../../components/SegmentedControl";
import { spacing } from "../../constants/theme";
import { isMixedOrientation } from "../../domain/pairLayout";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import type { CaptureTag } from "../../types/records";
import { CompareSlider } from "./CompareSlider";
import { SideBySide } from "./SideBySide";
import type { SelectedPhotos } from "./usePairSelection";

type CompareMode = "slider" | "sideBySide";

const MODE_OPTIONS = [
  { value: "slider", label: "Slider", icon: "arrow-split-vertical" },
  { value: "sideBySide", label: "Side by side", icon: "view-column-outline" },
] as const;
const MIN_AREA_HEIGHT = 240;
/** Both labels need the width that this height gives a portrait photo. */
const LARGE_TEXT_MIN_AREA_HEIGHT = 340;

interface ComparisonAreaProps {
  photos: SelectedPhotos;
  isFileMissing: boolean;
  onChoose: (side: CaptureTag) => void;
}

/** The mode control, and the photos in the height that the rest of the screen leaves. */
export function ComparisonArea({ photos, isFileMissing, onChoose }: ComparisonAreaProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const minHeight = useIsLargeText() ? LARGE_TEXT_MIN_AREA_HEIGHT : MIN_AREA_HEIGHT;
  const [bounds, setBounds] = useState({ width: windowWidth - 2 * spacing.lg, height: minHeight });
  const [chosenMode, setChosenMode] = useState<CompareMode | null>(null);

  const { before, after } = photos;
  const sliderPhotos = before && after && !isFileMissing ? { before, after } : null;
  const isMixed = sliderPhotos !== null && isMixedOrientation(sliderPhotos.before, sliderPhotos.after);
  // A portrait and a landscape photo cannot line up, so they start side by side.
  const mode = chosenMode ?? (isMixed ? "sideBySide" : "slider");

  return (
    <>
      {sliderPhotos && (
        <SegmentedControl label="View" options={MODE_OPTIONS} value={mode} onChange={setChosenMode} />
      )}
      <View
        style={[styles.area, { minHeight }]}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen can report an empty layout.
          if (layout.width > 0) setBounds({ width: layout.width, height: layout.height });
        }}
      >
        <View style={styles.centered}>
          {sliderPhotos && mode === "slider" ? (
            <CompareSlider photos={sliderPhotos} bounds={bounds} />
          ) : (
            <SideBySide photos={photos} bounds={bounds} onChoose={onChoose} />
          )}
        </View>
      </View>
      {isMixed && mode === "slider" && (
        <Footnote text="Cropped to one shape. The export shows both in full." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  // Out of the flow, so that the photos' size cannot feed back into the measured height.
  centered: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
