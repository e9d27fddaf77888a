import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { BottomBar } from "../../components/BottomBar";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { colors, spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";

interface StatusLayoutProps {
  picture: ReactElement | false;
  title: string;
  message: string;
  /** The buttons of the bottom bar. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The layout of an export's progress and of each of its endings. */
export function StatusLayout({
  picture,
  title,
  message,
  actions,
  children,
}: StatusLayoutProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <ScreenScrollView>
        {picture && (
          <View aria-hidden style={styles.picture}>
            {picture}
          </View>
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="title" color={colors.heading} style={styles.centered}>
            {title}
          </AppText>
          <AppText variant="bodySmall" color={colors.secondaryText} style={styles.centered}>
            {message}
          </AppText>
        </View>
        {children}
      </ScreenScrollView>
      {actions && <BottomBar>{actions}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: "center", paddingVertical: spacing.md },
  texts: { gap: spacing.xs, paddingBottom: spacing.xs },
  centered: { textAlign: "center" },
});
