import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { spacing } from "../../constants/theme";
import type { Capture } from "../../types/records";
import type { CaptureSequence } from "./useCaptureSequence";

const PAGE_TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 16;
/** A release counts as if the finger had kept its velocity for this long, so that a short, fast swipe is enough. */
const VELOCITY_PROJECTION_SECONDS = 0.2;
const MIN_SWIPE_PAGE_FRACTION = 0.3;
const MAX_OVERSCROLL_PAGE_FRACTION = 0.1;
/** A drag that starts this close to the bottom of a video belongs to its seek bar. */
const VIDEO_CONTROLS_HEIGHT = 80;

interface CapturePagerProps {
  sequence: CaptureSequence;
  width: number;
  isSwipeEnabled?: boolean;
  onTap?: () => void;
  renderPage: (capture: Capture, isCurrent: boolean) => ReactNode;
}

/**
 * Mounts only the current page and its two neighbors. A paging list would lay out the whole sequence, which at
 * library size exceeds the precision of native scroll offsets.
 */
export function CapturePager({
  sequence,
  width,
  isSwipeEnabled = true,
  onTap,
  renderPage,
}: CapturePagerProps): ReactElement {
  const { current, previous, next, index, moveBy } = sequence;
  const pageWidth = width + spacing.lg;
  const minStep = previous === null ? 0 : -1;
  const maxStep = next === null ? 0 : 1;
  const fractionalIndex = useSharedValue(index);
  const displayedIdRef = useRef(current.id);

  useEffect(() => {
    // The index also shifts when captures are added or loaded before this one; that must not animate.
    const isSameCapture = displayedIdRef.current === current.id;
    displayedIdRef.current = current.id;
    fractionalIndex.set(isSameCapture ? index : withTiming(index, PAGE_TRANSITION));
  }, [current.id, fractionalIndex, index]);

  const swipeGesture = Gesture.Pan()
    .withTestId("capture-swipe")
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ bottom: current.kind === "video" ? -VIDEO_CONTROLS_HEIGHT : 0 })
    .onUpdate(({ translationX }) => {
      const minOffset = Math.min(minStep, -MAX_OVERSCROLL_PAGE_FRACTION);
      const maxOffset = Math.max(maxStep, MAX_OVERSCROLL_PAGE_FRACTION);
      fractionalIndex.set(index + clamp(-translationX / pageWidth, minOffset, maxOffset));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedOffset = -(translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / pageWidth;
      const isSwipe = isCompleted && Math.abs(projectedOffset) >= MIN_SWIPE_PAGE_FRACTION;
      const step = isSwipe ? clamp(Math.sign(projectedOffset), minStep, maxStep) : 0;
      fractionalIndex.set(withTiming(index + step, PAGE_TRANSITION));
      if (step === -1 || step === 1) scheduleOnRN(moveBy, step);
    });

  const tapGesture = Gesture.Tap()
    .enabled(onTap !== undefined)
    .maxDistance(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onStart(() => onTap?.());

  return (
    <GestureDetector gesture={Gesture.Race(swipeGesture, tapGesture)} touchAction="pan-y">
      <View style={styles.pager} collapsable={false}>
        {[previous, current, next].map(
          (capture, slotIndex) =>
            capture !== null && (
              <Page
                key={capture.id}
                index={index + slotIndex - 1}
                fractionalIndex={fractionalIndex}
                pageWidth={pageWidth}
                isCurrent={capture === current}
              >
                {renderPage(capture, capture === current)}
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  fractionalIndex: SharedValue<number>;
  pageWidth: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ index, fractionalIndex, pageWidth, isCurrent, children }: PageProps): ReactElement {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - fractionalIndex.get()) * pageWidth }],
  }));

  return (
    <Animated.View style={[styles.page, translation]} aria-hidden={!isCurrent}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
  page: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
