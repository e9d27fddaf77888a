import { type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "../../components/Icon";
import { colors, MIN_TOUCH_SIZE, radii } from "../../constants/theme";
import { getSliderSize } from "../../domain/pairLayout";
import type { PairPhotos } from "../../domain/pairs";
import type { PixelSize } from "../../types/media";
import { ComparePhoto } from "./ComparePhoto";

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const JUMP_TRANSITION = { duration: 160 };
const DRAG_ACTIVATION_DISTANCE = 6;
/** A touch that first moves this far vertically scrolls the page. */
const SCROLL_ACTIVATION_DISTANCE = 16;
/** A drag that starts this close to the left edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 16;
const DIVIDER_WIDTH = 3;

/** Shows the Before photo left of a divider and the After photo right of it. Dragging runs on the UI thread. */
export function CompareSlider({ photos, bounds }: { photos: PairPhotos; bounds: PixelSize }): ReactElement {
  const size = getSliderSize(photos.before, photos.after, bounds);
  const { width } = size;
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  /** The divider's position after the last gesture, for screen readers. */
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  function toPercent(x: number): number {
    "worklet";
    return clamp((100 * x) / width, 0, 100);
  }

  function moveDivider(percent: number): void {
    dividerPercent.set(withTiming(percent, JUMP_TRANSITION));
    setSettledPercent(Math.round(percent));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    moveDivider(clamp(settledPercent + direction * ACCESSIBILITY_STEP_PERCENT, 0, 100));
  }

  const drag = Gesture.Pan()
    .withTestId("compare-drag")
    .maxPointers(1)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onUpdate(({ x }) => dividerPercent.set(toPercent(x)))
    .onEnd(() => scheduleOnRN(setSettledPercent, Math.round(dividerPercent.get())));
  const tap = Gesture.Tap()
    .maxDistance(DRAG_ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onStart(({ x }) => moveDivider(toPercent(x)));

  // The clip slides while its photo slides the opposite way, so a drag changes transforms and never the layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100 - 1) * width }],
  }));
  const clippedPhotoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - dividerPercent.get() / 100) * width }],
  }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100) * width }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Before and After slider"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPercent}
        aria-valuetext={`${settledPercent}% Before, ${100 - settledPercent}% After`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={[styles.frame, size]}
      >
        <View aria-hidden style={styles.layers}>
          <ComparePhoto photo={photos.after} side="after" size={size} labelAlignment="right" />
          <Animated.View style={[styles.clip, clipStyle]}>
            <Animated.View style={clippedPhotoStyle}>
              <ComparePhoto photo={photos.before} side="before" size={size} />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.handleColumn, handleStyle]}>
            <View style={styles.divider} />
            <View style={styles.handle}>
              <Icon name="unfold-more-vertical" size={28} color={colors.primary} />
            </View>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card },
  layers: { pointerEvents: "none" },
  clip: { position: "absolute", inset: 0, overflow: "hidden" },
  handleColumn: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  divider: { position: "absolute", width: DIVIDER_WIDTH, height: "100%", backgroundColor: colors.surface },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 6px ${colors.scrim}`,
  },
});
