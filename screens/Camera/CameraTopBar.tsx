import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "../../assets/logo.png";
import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { colors, MAX_BAR_FONT_SCALE, spacing } from "../../constants/theme";
import { ContextChips } from "./ContextChips";

function TopBar({ action, children }: { action: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <View style={styles.content}>{children}</View>
      {action}
    </View>
  );
}

function BarTitle({ text }: { text: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="heading"
      color={colors.textOnDark}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.title}
    >
      {text}
    </AppText>
  );
}

function SettingsButton({ isDisabled }: { isDisabled?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <AppIconButton
      icon="cog-outline"
      label="Settings"
      appearance="dark"
      isDisabled={isDisabled}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}

/** The bar over the live camera. */
export function ContextTopBar({ isDisabled }: { isDisabled: boolean }): ReactElement {
  return (
    <TopBar action={<SettingsButton isDisabled={isDisabled} />}>
      <ContextChips isDisabled={isDisabled} />
    </TopBar>
  );
}

/** The bar without the camera permission. */
export function BrandTopBar(): ReactElement {
  return (
    <TopBar action={<SettingsButton />}>
      <Image source={logo} aria-hidden style={styles.logo} />
      <BarTitle text="Chalkline" />
    </TopBar>
  );
}

export function AfterPhotoTopBar({ isDisabled }: { isDisabled?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <TopBar
      action={
        <AppButton
          label="Cancel"
          variant="textOnDark"
          isDisabled={isDisabled}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <BarTitle text="Line up with Before" />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  logo: { width: 28, height: 28 },
  title: { flexShrink: 1 },
});
