import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SearchField } from "../../components/SearchField";
import { spacing } from "../../constants/theme";
import { useSearchCachePreload } from "./useSearchCachePreload";

interface CaptureSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function CaptureSearchField(props: CaptureSearchFieldProps): ReactElement {
  useSearchCachePreload();
  return (
    <SearchField
      {...props}
      label="Search captures"
      placeholder="Note, project, file name, fingerprint"
      autoFocus
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
});
