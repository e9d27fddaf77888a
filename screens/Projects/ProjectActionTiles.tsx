import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useIsLargeText";

interface ActionTileProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ProjectActionTilesProps {
  projectId: string | null;
  /** Enables the actions on all of the project's captures. */
  canUseCaptures: boolean;
}

function ActionTile({ label, icon, isDisabled, onPress }: ActionTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <Icon name={icon} color={colors.primary} />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ProjectActionTiles({ projectId, canUseCaptures }: ProjectActionTilesProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <ActionTile
        label="Export PDF"
        icon="file-document-outline"
        isDisabled={!canUseCaptures}
        onPress={() => navigation.navigate("Export", { type: "pdf", projectId })}
      />
      <ActionTile
        label="Export ZIP"
        icon="folder-zip-outline"
        isDisabled={!canUseCaptures}
        onPress={() => navigation.navigate("Export", { type: "zip", projectId })}
      />
      <ActionTile
        label="Compare"
        icon="compare"
        isDisabled={!canUseCaptures}
        onPress={() => navigation.navigate("Compare", { projectId })}
      />
      {projectId !== null && (
        <ActionTile
          label="Edit"
          icon="pencil-outline"
          onPress={() => navigation.navigate("ProjectEdit", { projectId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: "40%" },
  label: { textAlign: "center" },
});
