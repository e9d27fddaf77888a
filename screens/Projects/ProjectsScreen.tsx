import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { AppButton } from "../../components/AppButton";
import { BottomBar } from "../../components/BottomBar";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { ListSkeleton } from "../../components/ListSkeleton";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { SearchField, SearchToggle } from "../../components/SearchField";
import { spacing } from "../../constants/theme";
import { NO_PROJECT_LABEL, searchProjects } from "../../domain/projects";
import { formatCount } from "../../domain/text";
import { useAppSelector } from "../../hooks/useAppStore";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useProjectSummary } from "../../hooks/useProjectSummary";
import type { RootScreenProps } from "../../navigation/routes";
import { selectSortedProjects } from "../../store/projectSelectors";
import { selectLoadStatus } from "../../store/sessionSlice";
import { ProjectList } from "./ProjectList";

export function ProjectsScreen({ navigation }: RootScreenProps<"Projects">): ReactElement {
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const projects = useAppSelector(selectSortedProjects);
  const unassigned = useProjectSummary(null);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchOpen = searchText !== null;
  const query = searchText?.trim() ?? "";
  const archivedCount = projects.filter(({ archived }) => archived).length;
  // A search also covers the archived projects.
  const listedProjects = useMemo(
    () => (query === "" ? projects.filter(({ archived }) => !archived) : searchProjects(projects, query)),
    [projects, query],
  );
  useBackHandler(isSearchOpen, () => setSearchText(null));

  const otherRows = (
    <Card>
      <ListRow
        icon="folder-off-outline"
        title={NO_PROJECT_LABEL}
        subtitle={unassigned.summaryText}
        onPress={() => navigation.navigate("ProjectDetail", { projectId: null })}
      />
      {archivedCount > 0 && (
        <ListRow
          icon="archive-outline"
          title="Archived"
          subtitle={formatCount(archivedCount, "project")}
          onPress={() => navigation.navigate("ArchivedProjects")}
        />
      )}
    </Card>
  );

  const emptyState =
    query === "" ? (
      <EmptyState
        icon="folder-multiple-outline"
        title={archivedCount > 0 ? "No current projects" : "No projects yet"}
        message="A project keeps one job’s photos together and puts its name on every file."
      />
    ) : (
      <EmptyState
        icon="magnify"
        title="No projects match"
        message={`No name, client or address contains “${query}”.`}
        action={{ label: "Show all projects", onPress: () => setSearchText(null) }}
      />
    );

  return (
    <Screen>
      <ScreenBar
        title="Projects"
        actions={
          (projects.length > 0 || isSearchOpen) && (
            <SearchToggle isOpen={isSearchOpen} onPress={() => setSearchText(isSearchOpen ? null : "")} />
          )
        }
      >
        {isSearchOpen && (
          <SearchField
            label="Search projects"
            placeholder="Search by name, client or address"
            query={searchText}
            autoFocus
            onChange={setSearchText}
            style={styles.searchField}
          />
        )}
      </ScreenBar>
      {isLoaded ? (
        <ProjectList
          projects={listedProjects}
          footer={query === "" ? otherRows : undefined}
          emptyState={emptyState}
        />
      ) : (
        <ListSkeleton label="Loading projects" />
      )}
      {!isSearchOpen && (
        <BottomBar>
          <AppButton label="New project" icon="plus" onPress={() => navigation.navigate("ProjectEdit", {})} />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
