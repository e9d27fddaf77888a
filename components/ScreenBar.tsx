import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, MAX_BAR_FONT_SCALE, spacing, type Appearance } from "../constants/theme";
import { AppIconButton } from "./AppIconButton";
import { AppText } from "./AppText";

interface ScreenBarProps {
  title: string;
  subtitle?: string;
  appearance?: Appearance;
  leading?: "back" | "close";
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Icon buttons, compact text buttons or an `OverflowMenu`. */
  actions?: ReactNode;
  /** Shown under the title, inside the bar: tabs or a search field. */
  children?: ReactNode;
}

export function ScreenBar({
  title,
  subtitle,
  appearance = "light",
  leading = "back",
  onLeadingPress,
  actions,
  children,
}: ScreenBarProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isDark = appearance === "dark";
  return (
    <View style={[styles[appearance], { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <AppIconButton
          icon={leading === "back" ? "arrow-left" : "close"}
          label={leading === "back" ? "Back" : "Close"}
          appearance={appearance}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={subtitle ? "heading" : "title"}
            color={isDark ? colors.textOnDark : colors.heading}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={isDark ? colors.secondaryTextOnDark : colors.secondaryText}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  light: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  dark: { backgroundColor: colors.darkBackground },
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.sm },
});
