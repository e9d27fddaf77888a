import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** Small print with an information icon, such as the integrity disclaimer. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="information-outline" size={18} />
      <AppText variant="caption" color={colors.secondaryText} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
