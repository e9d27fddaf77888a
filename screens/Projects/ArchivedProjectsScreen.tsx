import { type ReactElement, useMemo } from "react";

import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { useAppSelector } from "../../hooks/useAppStore";
import type { RootScreenProps } from "../../navigation/routes";
import { selectSortedProjects } from "../../store/projectSelectors";
import { ProjectList } from "./ProjectList";

export function ArchivedProjectsScreen({ navigation }: RootScreenProps<"ArchivedProjects">): ReactElement {
  const projects = useAppSelector(selectSortedProjects);
  const archivedProjects = useMemo(() => projects.filter(({ archived }) => archived), [projects]);
  return (
    <Screen>
      <ScreenBar title="Archived projects" />
      {archivedProjects.length > 0 ? (
        <ProjectList projects={archivedProjects} />
      ) : (
        <EmptyState
          icon="archive-outline"
          title="No archived projects"
          message="Archive a finished job to keep its captures and take it off your list."
          action={{ label: "Back to projects", onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
