import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../constants/theme";
import type { Capture } from "../types/records";
import { CaptureThumbnail } from "./CaptureThumbnail";
import { Icon, type IconName } from "./Icon";

interface ProjectCoverProps {
  cover: Capture | undefined;
  size: number;
  /** Shown if there is no cover. */
  icon?: IconName;
}

export function ProjectCover({ cover, size, icon = "folder-outline" }: ProjectCoverProps): ReactElement {
  const dimensions = { width: size, height: size };
  if (cover) return <CaptureThumbnail capture={cover} style={dimensions} />;
  return (
    <View style={[styles.placeholder, dimensions]}>
      <Icon name={icon} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
});
