import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton } from "../../components/AppIconButton";
import { colors } from "../../constants/theme";
import type { CaptureSequence } from "./useCaptureSequence";

/** The alternative to swiping, for screen readers and gloves. Overlays the sides of its parent. */
export function PagerButtons({ sequence }: { sequence: CaptureSequence }): ReactElement | null {
  if (sequence.totalCount === 1) return null;
  return (
    <View style={styles.overlay}>
      <AppIconButton
        icon="chevron-left"
        label="Previous capture"
        appearance="dark"
        isDisabled={sequence.previous === null}
        onPress={() => sequence.moveBy(-1)}
        style={styles.button}
      />
      <AppIconButton
        icon="chevron-right"
        label="Next capture"
        appearance="dark"
        isDisabled={sequence.next === null}
        onPress={() => sequence.moveBy(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    pointerEvents: "box-none",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  button: { backgroundColor: colors.scrim },
});
