import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { colors, radii, spacing } from "../../../constants/theme";

/** In a narrower window, four groups fit on a line only in the small type. */
const MIN_REGULAR_WINDOW_WIDTH = 384;

interface HashBlockProps {
  label: string;
  sha256: string;
  isMismatch?: boolean;
}

/** A whole hash in groups of eight. Screen readers get it character by character, not as words and numbers. */
export function HashBlock({ label, sha256, isMismatch = false }: HashBlockProps): ReactElement {
  const { width } = useWindowDimensions();
  const groups = sha256.match(/.{8}/g) ?? [];
  const spelledHash = groups.map((group) => [...group].join(" ")).join(", ");

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spelledHash}`}
      style={[styles.block, isMismatch && styles.mismatch]}
    >
      <AppText
        variant={width < MIN_REGULAR_WINDOW_WIDTH ? "monoSmall" : "mono"}
        color={isMismatch ? colors.error : colors.text}
        style={styles.hash}
      >
        {groups.join(" ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: spacing.sm, borderRadius: radii.tile, backgroundColor: colors.background },
  mismatch: { backgroundColor: colors.errorContainer },
  hash: { lineHeight: spacing.xl, textAlign: "center" },
});
