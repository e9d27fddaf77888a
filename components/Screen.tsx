import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, type Appearance } from "../constants/theme";
import { useIsScreenFocused } from "../hooks/useIsScreenFocused";

interface ScreenProps {
  /** Sets the page color and the status bar style. */
  appearance?: Appearance;
  children: ReactNode;
}

/** A screen's root. `ScreenBar` applies the top inset; `BottomBar`, `ActionBar` or the scroll view the bottom one. */
export function Screen({ appearance = "light", children }: ScreenProps): ReactElement {
  const isFocused = useIsScreenFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles[appearance], { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isFocused && <StatusBar style={appearance === "dark" ? "light" : "dark"} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  light: { flex: 1, backgroundColor: colors.background },
  dark: { flex: 1, backgroundColor: colors.darkBackground },
});
