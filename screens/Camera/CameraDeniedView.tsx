import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { spacing } from "../../constants/theme";
import { useOpenSystemSettings } from "../../hooks/useOpenSystemSettings";
import { useToastClearance } from "../../hooks/useToast";

export function CameraDeniedView(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const openSystemSettings = useOpenSystemSettings();
  const reserveToastSpace = useToastClearance();

  return (
    <>
      <EmptyState
        appearance="dark"
        icon="camera-off-outline"
        title="Camera access is off"
        message="Chalkline needs the camera to take job photos and videos. They stay on this phone until you share them."
        action={{ label: "Open phone settings", onPress: openSystemSettings }}
      />
      <View
        onLayout={reserveToastSpace}
        style={[styles.links, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Chip
          appearance="dark"
          icon="image-multiple-outline"
          label="Library"
          onPress={() => navigation.navigate("Library")}
        />
        <Chip
          appearance="dark"
          icon="folder-multiple-outline"
          label="Projects"
          onPress={() => navigation.navigate("Projects")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
});
