import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton } from "../../components/AppIconButton";
import { TextField } from "../../components/TextField";
import { spacing } from "../../constants/theme";
import { useSearchWarmUp } from "./useSearchWarmUp";

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  useSearchWarmUp();
  return (
    <View style={styles.row}>
      <TextField
        label="Search captures"
        isLabelHidden
        placeholder="Note, project, file name, fingerprint"
        value={query}
        autoFocus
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

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.lg },
  field: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
});
