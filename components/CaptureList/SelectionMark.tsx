import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";
import { Icon } from "../Icon";

/** Filled, so that it is legible on any photo. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="check-bold" size={16} color={colors.textOnDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
