import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../constants/theme";
import { useIsLargeText } from "../hooks/useIsLargeText";

/** Buttons of equal width side by side; stacked at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Children.map(children, (child) => child && <View style={!isLargeText && styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
