import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { colors, radii, spacing } from "../constants/theme";
import { TONE_COLORS, type Tone } from "../constants/tones";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsScreenFocused } from "../hooks/useIsScreenFocused";
import { useModalOverlay } from "../hooks/useModalOverlay";
import { useScreenContextBridge } from "../hooks/useScreenContextBridge";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface AppDialogProps {
  /** The dialog is also hidden while its screen is not focused, because its buttons would ignore presses. */
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  /** The icon's color. */
  tone?: Tone;
  /** Buttons, stacked with the main one first. They stay in view while the content scrolls. */
  actions: ReactNode;
  /** Called on Back. A tap outside does nothing, so the second tap of a double tap cannot close the dialog. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function AppDialog({
  isVisible,
  title,
  message,
  icon,
  tone = "info",
  actions,
  onDismiss,
  children,
}: AppDialogProps): ReactElement | null {
  const wrapInScreenContexts = useScreenContextBridge();
  const isShown = useIsScreenFocused() && isVisible;
  useAnnouncement(isShown ? title : null);
  useModalOverlay(isShown);

  // The keyboard would cover the buttons, and iOS has no key that hides it.
  useEffect(() => {
    if (isShown) Keyboard.dismiss();
  }, [isShown]);

  if (!isShown) return null;

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onDismiss}
        style={styles.position}
        contentContainerStyle={styles.surface}
      >
        {wrapInScreenContexts(
          <View role="dialog" aria-label={title} aria-modal style={styles.dialog}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
              {icon && (
                <View style={[styles.iconCircle, { backgroundColor: TONE_COLORS[tone].container }]}>
                  <Icon name={icon} size={32} color={TONE_COLORS[tone].foreground} />
                </View>
              )}
              <AppText role="heading" variant="title" color={colors.heading} style={styles.centered}>
                {title}
              </AppText>
              {message ? (
                <AppText color={colors.secondaryText} style={styles.centered}>
                  {message}
                </AppText>
              ) : null}
              {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
          </View>,
        )}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  position: { alignItems: "center", padding: spacing.xl },
  surface: {
    width: "100%",
    maxWidth: 400,
    // Not flexShrink: on iOS Paper's Surface is two nested views, and only the outer one receives it.
    maxHeight: "100%",
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  iconCircle: {
    width: 64,
    height: 64,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  centered: { textAlign: "center" },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
