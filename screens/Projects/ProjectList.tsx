import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../constants/theme";
import type { Project } from "../../types/records";
import { ProjectCard } from "./ProjectCard";

interface ProjectListProps {
  projects: readonly Project[];
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** With it enabled, FlashList would add a new project above the visible area. */
const MAINTAIN_POSITION = { disabled: true };

const getProjectKey = (project: Project): string => project.id;
const renderProject: ListRenderItem<Project> = ({ item }) => <ProjectCard project={item} />;

export function ProjectList({ projects, footer, emptyState }: ProjectListProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={projects}
      renderItem={renderProject}
      keyExtractor={getProjectKey}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}
