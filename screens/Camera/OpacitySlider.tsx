import { useState, type ReactElement } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "../../components/AppText";
import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme";

const STEP_PERCENT = 10;
/** Below 100, so that the camera preview never disappears. */
const MAX_PERCENT = 90;
const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface OpacitySliderProps {
  percent: number;
  onChange: (percent: number) => void;
}

export function OpacitySlider({ percent, onChange }: OpacitySliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const travelWidth = Math.max(1, width - THUMB_SIZE);
  const thumbLeft = (percent / MAX_PERCENT) * travelWidth;

  function changePercent(nextPercent: number): void {
    onChange(Math.min(MAX_PERCENT, Math.max(0, Math.round(nextPercent / STEP_PERCENT) * STEP_PERCENT)));
  }

  function moveThumb({ x }: { x: number }): void {
    changePercent(((x - THUMB_SIZE / 2) / travelWidth) * MAX_PERCENT);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    changePercent(percent + (nativeEvent.actionName === "increment" ? STEP_PERCENT : -STEP_PERCENT));
  }

  const panGesture = Gesture.Pan()
    .withTestId("opacity-pan")
    .runOnJS(true)
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb);

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="label"
        color={colors.textOnDark}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        Before
      </AppText>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Before photo opacity"
          aria-valuemin={0}
          aria-valuemax={MAX_PERCENT}
          aria-valuenow={percent}
          aria-valuetext={`${percent}%`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: thumbLeft + THUMB_SIZE / 2 }]} />
          </View>
          <View style={[styles.thumb, { left: thumbLeft }]} />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="mono"
        color={colors.textOnDark}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {`${percent}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { height: 4, overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.secondaryText },
  fill: { flex: 1, backgroundColor: colors.accentOnDark },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textOnDark,
  },
  value: { minWidth: 36, textAlign: "right" },
});
