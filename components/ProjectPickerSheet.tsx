import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { colors } from "../constants/theme";
import { NO_PROJECT_LABEL, searchProjects } from "../domain/projects";
import { formatCount } from "../domain/text";
import { useAppSelector } from "../hooks/useAppStore";
import { useProjectSummary } from "../hooks/useProjectSummary";
import { selectSortedProjects } from "../store/projectSelectors";
import type { Project } from "../types/records";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { ListRow } from "./ListRow";
import { ProjectCover } from "./ProjectCover";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";

/** A sheet is sized by its content and cannot virtualize it, so rows are added in batches. */
const ROW_BATCH_SIZE = 20;
const COVER_SIZE = 48;

interface ProjectPickerSheetProps {
  isVisible: boolean;
  /** Null selects "No project"; undefined selects nothing. */
  selectedProjectId: string | null | undefined;
  /** Otherwise an archived project is listed only if it is selected. */
  includesArchived?: boolean;
  /** The caller hides the sheet. */
  onSelect: (projectId: string | null) => void;
  onDismiss: () => void;
  /** Adds a "New project" button. */
  onCreateProject?: () => void;
}

type SelectionProps = Pick<ProjectPickerSheetProps, "selectedProjectId" | "onSelect">;

function ProjectOption({
  project,
  selectedProjectId,
  onSelect,
}: SelectionProps & { project: Project | null }): ReactElement {
  const projectId = project?.id ?? null;
  const { cover, summaryText } = useProjectSummary(projectId);
  return (
    <ListRow
      isFlush
      title={project?.name ?? NO_PROJECT_LABEL}
      subtitle={project?.archived ? `Archived · ${summaryText}` : summaryText}
      leading={
        project ? (
          <ProjectCover cover={cover} size={COVER_SIZE} />
        ) : (
          <ProjectCover cover={undefined} size={COVER_SIZE} icon="folder-off-outline" />
        )
      }
      isChecked={projectId === selectedProjectId}
      onPress={() => onSelect(projectId)}
    />
  );
}

function getHint(query: string, listedCount: number, archivedCount: number): string | null {
  if (archivedCount > 0) {
    return `${formatCount(archivedCount, "archived project")} not shown. You can unarchive from Projects.`;
  }
  if (listedCount > 0) return null;
  return query === ""
    ? "No projects yet. A project keeps one job’s photos together."
    : `No projects match “${query}”.`;
}

/** Mounted only while the sheet is open, so that a closed picker does not group the library. */
function ProjectOptions({
  includesArchived,
  ...selection
}: SelectionProps & Pick<ProjectPickerSheetProps, "includesArchived">): ReactElement {
  const projects = useAppSelector(selectSortedProjects);
  const [query, setQuery] = useState("");
  const [maxRowCount, setMaxRowCount] = useState(ROW_BATCH_SIZE);
  const matches = searchProjects(projects, query);
  const listedProjects = matches.filter(
    ({ id, archived }) => includesArchived || !archived || id === selection.selectedProjectId,
  );
  const hint = getHint(query.trim(), listedProjects.length, matches.length - listedProjects.length);

  return (
    <>
      {projects.length > 1 && (
        <SearchField
          label="Search projects"
          placeholder="Search by name, client or address"
          query={query}
          onChange={setQuery}
        />
      )}
      <View role="radiogroup" aria-label="Project">
        {query.trim() === "" && <ProjectOption project={null} {...selection} />}
        {listedProjects.slice(0, maxRowCount).map((project) => (
          <ProjectOption key={project.id} project={project} {...selection} />
        ))}
      </View>
      {listedProjects.length > maxRowCount && (
        <AppButton
          label="Show more projects"
          variant="text"
          onPress={() => setMaxRowCount(maxRowCount + ROW_BATCH_SIZE)}
        />
      )}
      {hint !== null && (
        <AppText variant="bodySmall" color={colors.secondaryText}>
          {hint}
        </AppText>
      )}
    </>
  );
}

export function ProjectPickerSheet({
  isVisible,
  onDismiss,
  onCreateProject,
  ...optionProps
}: ProjectPickerSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title="Choose a project"
      onDismiss={onDismiss}
      footer={
        onCreateProject && (
          <AppButton label="New project" icon="plus" variant="tonal" onPress={onCreateProject} />
        )
      }
    >
      <ProjectOptions {...optionProps} />
    </Sheet>
  );
}
