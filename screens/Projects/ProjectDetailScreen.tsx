import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { BottomBar } from "../../components/BottomBar";
import { CaptureList } from "../../components/CaptureList/CaptureList";
import { CaptureSelectionActions } from "../../components/CaptureSelectionBar/CaptureSelectionActions";
import { CaptureSelectionBar } from "../../components/CaptureSelectionBar/CaptureSelectionBar";
import { EmptyState } from "../../components/EmptyState";
import { ListSkeleton } from "../../components/ListSkeleton";
import { type MenuItem, OverflowMenu } from "../../components/OverflowMenu";
import { ProblemFilterChip } from "../../components/ProblemFilterChip";
import { Screen } from "../../components/Screen";
import { VerificationDialogs } from "../../components/VerificationDialogs";
import { spacing } from "../../constants/theme";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useBatchVerification } from "../../hooks/useBatchVerification";
import { useCaptureSelection, useIsSelecting } from "../../hooks/useCaptureSelection";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { useProblemFilter } from "../../hooks/useProblemFilter";
import type { RootScreenProps } from "../../navigation/routes";
import { selectProjectCaptureIds } from "../../store/projectSelectors";
import { selectProjectById } from "../../store/projectsSlice";
import { activateProject } from "../../store/projectThunks";
import { selectLoadStatus } from "../../store/sessionSlice";
import type { RootState } from "../../store/types";
import type { Project } from "../../types/records";
import { DeleteProjectDialog } from "./DeleteProjectDialog";
import { PairList } from "./PairList";
import { ProjectActionTiles } from "./ProjectActionTiles";
import { ProjectBanner } from "./ProjectBanner";
import { useProjectArchiving } from "./useProjectArchiving";

export function ProjectDetailScreen({ navigation, route }: RootScreenProps<"ProjectDetail">): ReactElement {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const [projectToDelete, setProjectToDelete] = useState<Project | null>(null);
  // A deleted project stays in view until the screen has been left.
  const project =
    useFocusedSelector((state) => selectProjectById(state, projectId)) ?? projectToDelete ?? undefined;
  const selectIds = useCallback((state: RootState) => selectProjectCaptureIds(state, projectId), [projectId]);
  const captureIds = useAppSelector(selectIds, shallowEqual);
  const problemFilter = useProblemFilter(captureIds);
  const { visibleIds } = problemFilter;
  const selection = useCaptureSelection(visibleIds);
  const isSelecting = useIsSelecting(selection);
  const verification = useBatchVerification();
  const toggleArchived = useProjectArchiving();
  const hasCaptures = captureIds.length > 0;

  const openCapture = useCallback(
    (captureId: string) => navigation.navigate("CaptureDetail", { captureId, captureIds: visibleIds }),
    [navigation, visibleIds],
  );

  function verifyAll(): Promise<void> {
    problemFilter.clear();
    return verification.start(captureIds);
  }

  function openCamera(): void {
    dispatch(activateProject(projectId));
    navigation.popTo("Camera");
  }

  const menuItems: MenuItem[] = [
    {
      label: "Select captures",
      icon: "checkbox-marked-circle-outline",
      isDisabled: !hasCaptures,
      onPress: selection.start,
    },
  ];
  if (project) {
    menuItems.push(
      {
        label: project.archived ? "Unarchive project" : "Archive project",
        icon: project.archived ? "archive-arrow-up-outline" : "archive-outline",
        onPress: () => toggleArchived(project),
      },
      {
        label: "Delete project",
        icon: "trash-can-outline",
        isDestructive: true,
        onPress: () => setProjectToDelete(project),
      },
    );
  }

  const header = problemFilter.isActive ? (
    <View style={styles.chips}>
      <ProblemFilterChip onClear={problemFilter.clear} />
    </View>
  ) : (
    <View style={styles.header}>
      <ProjectBanner project={project} onVerifyAll={verifyAll} />
      <ProjectActionTiles projectId={projectId} canUseCaptures={hasCaptures && !isSelecting} />
      <PairList projectId={projectId} />
    </View>
  );

  return (
    <Screen>
      <CaptureSelectionBar
        selection={selection}
        onShowProblems={problemFilter.showProblems}
        title={project?.name ?? NO_PROJECT_LABEL}
        subtitle={project?.archived ? "Archived" : undefined}
        actions={<OverflowMenu items={menuItems} />}
      />
      {isLoaded ? (
        <CaptureList
          // A changed filter starts at the top of its list.
          key={String(problemFilter.isActive)}
          layout="grid"
          captureIds={visibleIds}
          selection={selection}
          onPressCapture={openCapture}
          header={header}
          emptyState={
            <EmptyState
              icon="image-multiple-outline"
              title="No captures yet"
              message={`Photos and videos you take ${project ? "for this" : "without a"} project appear here, sorted by day.`}
            />
          }
        />
      ) : (
        <ListSkeleton label="Loading captures" />
      )}
      {!isSelecting && (
        <BottomBar>
          {project?.archived ? (
            <AppButton
              label="Unarchive project"
              icon="archive-arrow-up-outline"
              variant="tonal"
              onPress={() => toggleArchived(project)}
            />
          ) : (
            <AppButton label="Take photos" icon="camera-outline" onPress={openCamera} />
          )}
        </BottomBar>
      )}
      <VerificationDialogs verification={verification} onShowProblems={problemFilter.showProblems} />
      {projectToDelete && (
        <DeleteProjectDialog
          project={projectToDelete}
          onClose={() => setProjectToDelete(null)}
          onDeleted={() => navigation.goBack()}
        />
      )}
      <CaptureSelectionActions selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  chips: { flexDirection: "row", paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
