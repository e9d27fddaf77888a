import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { PixelSize } from "../../types/media";

/** iOS crops the photo to the viewfinder's aspect ratio, so any other value would lose part of the image. */
const ASPECT_RATIO = 3 / 4;

/** An exact 3:4 frame: as wide as the window, or narrower where the bars leave too little height. */
export function ViewfinderFrame({
  children,
}: {
  children: (frameSize: PixelSize) => ReactNode;
}): ReactElement {
  const fullHeight = useWindowDimensions().width / ASPECT_RATIO;
  const [availableHeight, setAvailableHeight] = useState(fullHeight);
  const height = Math.min(fullHeight, availableHeight);
  const frameSize = { width: height * ASPECT_RATIO, height };

  return (
    <View
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      style={[styles.area, { height: fullHeight }]}
    >
      <View testID="viewfinder-frame" style={frameSize}>
        {children(frameSize)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1, alignItems: "center", overflow: "hidden" },
});
