import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { LOCAL_ONLY_NOTICE } from "../../constants/messages";
import { colors, MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme";
import { ExamplePhoto } from "./ExamplePhoto";

/** In a shorter window, the example photo would push the features out of view. */
const MIN_EXAMPLE_WINDOW_HEIGHT = 780;

const FEATURES: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "map-marker-outline",
    title: "Stamped as you shoot",
    text: "Each photo keeps its time and, if you allow it, its location.",
  },
  {
    icon: "fingerprint",
    title: "Originals you can check",
    text: "A fingerprint shows later whether the file has changed.",
  },
  { icon: "cellphone-lock", title: "No account, no uploads", text: LOCAL_ONLY_NOTICE },
];

/** Shown behind the system's camera prompt. The button serves a user who dismissed it without answering. */
export function WelcomeView({ onAllowCamera }: { onAllowCamera: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      <AppText role="heading" variant="display" color={colors.textOnDark}>
        Your job-site camera
      </AppText>
      {height / fontScale >= MIN_EXAMPLE_WINDOW_HEIGHT && <ExamplePhoto />}
      {FEATURES.map(({ icon, title, text }) => (
        <View key={title} style={styles.feature}>
          <View style={styles.iconCircle}>
            <Icon name={icon} color={colors.accentOnDark} />
          </View>
          <View style={styles.featureText}>
            <AppText variant="heading" color={colors.textOnDark}>
              {title}
            </AppText>
            <AppText color={colors.secondaryTextOnDark}>{text}</AppText>
          </View>
        </View>
      ))}
      <AppButton label="Continue" onPress={onAllowCamera} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
  feature: { flexDirection: "row", gap: spacing.lg },
  iconCircle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurface,
  },
  featureText: { flex: 1, gap: spacing.xs },
  button: { marginTop: "auto" },
});
