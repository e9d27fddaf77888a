import { useImperativeHandle, type ReactElement, type Ref } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { colors } from "../../constants/theme";

export interface ShutterFlashHandle {
  play: () => void;
}

/** Darkens the viewfinder for a moment. Reanimated skips it when the user has asked for reduced motion. */
export function ShutterFlash({ ref }: { ref: Ref<ShutterFlashHandle> }): ReactElement {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useImperativeHandle(ref, () => ({
    play: () =>
      opacity.set(withSequence(withTiming(0.8, { duration: 30 }), withTiming(0, { duration: 170 }))),
  }));

  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, animatedStyle]} />;
}

const styles = StyleSheet.create({
  flash: { pointerEvents: "none", backgroundColor: colors.darkBackground },
});
