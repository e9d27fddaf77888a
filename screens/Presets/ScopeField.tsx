import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { SegmentedControl } from "../../components/SegmentedControl";
import { colors, spacing } from "../../constants/theme";
import type { Project } from "../../types/records";

interface ScopeFieldProps {
  /** The project that the preset can be limited to. */
  project: Project | undefined;
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function ScopeField({ project, projectId, onChange }: ScopeFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">Use in</AppText>
      {project ? (
        <SegmentedControl
          label="Use in"
          options={[
            { value: null, label: "All projects" },
            { value: project.id, label: project.name },
          ]}
          value={projectId}
          onChange={onChange}
        />
      ) : (
        <AppText variant="bodySmall" color={colors.secondaryText}>
          All projects. To keep a preset to one project, choose that project on the camera first.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
