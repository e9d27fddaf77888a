import { StatusBar } from "expo-status-bar";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "../../components/EmptyState";
import { colors } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";

export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(props.title);
  return (
    <SafeAreaView role="dialog" aria-label={props.title} aria-modal style={styles.page}>
      <StatusBar style="dark" />
      <EmptyState {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
});
