import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, spacing } from "../constants/theme";
import { AppIconButton } from "./AppIconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ query, onChange, style, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <TextField
        {...inputProps}
        isLabelHidden
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChange}
        style={styles.field}
      />
      {query !== "" && (
        <AppIconButton
          icon="close"
          label="Clear search"
          onPress={() => onChange("")}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

/** The bar button that opens and closes a screen's `SearchField`. */
export function SearchToggle({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }): ReactElement {
  return (
    <AppIconButton
      icon="magnify"
      color={isOpen ? colors.primary : undefined}
      label={isOpen ? "Close search" : "Search"}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
});
