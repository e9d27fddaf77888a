import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "../AppText";
import { Chip } from "../Chip";

const GROUP_LABEL = "Erase from all of them";

export interface EraseOption {
  key: string;
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** A detail that differs between captures starts blank, so only its chip can erase it. */
export function EraseChips({ options }: { options: readonly EraseOption[] }): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <View>
      <AppText variant="label">{GROUP_LABEL}</AppText>
      <View role="group" aria-label={GROUP_LABEL} style={styles.chips}>
        {options.map(({ key, label, isChecked, onToggle }) => (
          <Chip
            key={key}
            role="checkbox"
            icon="eraser"
            label={label}
            accessibilityLabel={`Erase ${label}`}
            isSelected={isChecked}
            onPress={onToggle}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
