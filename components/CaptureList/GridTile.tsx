import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { CaptureThumbnail } from "../CaptureThumbnail";
import { Touchable } from "../Touchable";
import { CaptureBadges } from "./CaptureBadges";
import { SelectionMark } from "./SelectionMark";
import { useCaptureItem, type CaptureItemProps } from "./useCaptureItem";

/** Fills the width of its parent. */
export const GridTile = memo(function GridTile(props: CaptureItemProps): ReactElement | null {
  const item = useCaptureItem(props);
  if (item === null) return null;
  const { capture, isSelected, touchableProps } = item;

  return (
    <Touchable {...touchableProps} isOnDark style={styles.tile}>
      <CaptureThumbnail capture={capture} hasCaption style={StyleSheet.absoluteFill} />
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedFrame]} />}
      <View style={styles.badges}>
        <CaptureBadges capture={capture} hasMissingBadge={false} />
      </View>
      {isSelected !== undefined && (
        <View style={styles.mark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, overflow: "hidden", borderRadius: radii.tile },
  selectedFrame: {
    borderRadius: radii.tile,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.rippleOnDark,
  },
  badges: {
    position: "absolute",
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
  },
  mark: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
