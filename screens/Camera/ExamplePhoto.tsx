import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { HouseIllustration } from "../../components/HouseIllustration";
import { StampOverlay } from "../../components/StampOverlay";
import { radii } from "../../constants/theme";
import { getStampContent } from "../../domain/stamp";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectTimeFormat } from "../../store/settingsSlice";
import { useCurrentMinute } from "./useClockValue";

/** A decorative illustration with a stamp of the current time. */
export function ExamplePhoto(): ReactElement {
  const { width } = useWindowDimensions();
  const takenAt = useCurrentMinute(true);
  const timeFormat = useAppSelector(selectTimeFormat);
  const content = getStampContent(
    { takenAt, location: null, fieldValues: {}, fieldLabels: {}, note: null },
    { projectName: "Your project", presetName: null },
    ["dateTime", "project"],
    timeFormat,
  );

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.illustration}>
        <HouseIllustration />
      </View>
      <StampOverlay content={content} photoSize={{ width, height: width }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, justifyContent: "center", overflow: "hidden", borderRadius: radii.card },
  illustration: { width: "100%", aspectRatio: 3 / 2 },
});
