import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { EmptyState } from "../../components/EmptyState";

interface NoMatchesProps {
  query: string | null;
  onClear: () => void;
}

export function NoMatches({ query, onClear }: NoMatchesProps): ReactElement {
  const isSearching = Boolean(query?.trim());
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <EmptyState
        icon="image-search-outline"
        title="No matches"
        message={
          isSearching
            ? "Check the spelling, or try fewer words or filters."
            : "No capture fits these filters."
        }
        action={{ label: isSearching ? "Clear search and filters" : "Clear filters", onPress: onClear }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
