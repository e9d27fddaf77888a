import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { BottomBar } from "../../components/BottomBar";
import { Card } from "../../components/Card";
import { DiscardDialog } from "../../components/DiscardDialog";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SwitchRow } from "../../components/SwitchRow";
import { TextField } from "../../components/TextField";
import { MAX_FIELD_VALUE_LENGTH, MAX_PROJECT_NAME_LENGTH } from "../../constants/limits";
import { colors } from "../../constants/theme";
import { getProjectValues, type ProjectValues, validateProject } from "../../domain/projects";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import type { RootScreenProps } from "../../navigation/routes";
import { selectProjects } from "../../store/projectsSlice";
import { activateProject, saveProject } from "../../store/projectThunks";
import { DeleteProjectDialog } from "./DeleteProjectDialog";
import { WorkFieldsCard } from "./WorkFieldsCard";

export function ProjectEditScreen({ navigation, route }: RootScreenProps<"ProjectEdit">): ReactElement {
  const dispatch = useAppDispatch();
  const projects = useAppSelector(selectProjects);
  // Read once, so that the form does not change while it slides away after a save or a delete.
  const [project] = useState(() => projects.find(({ id }) => id === route.params.projectId));
  const [values, setValues] = useState(() => getProjectValues(project));
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const clientRef = useRef<TextInput>(null);
  const siteAddressRef = useRef<TextInput>(null);
  const discardGuard = useDiscardGuard(JSON.stringify(values) !== JSON.stringify(getProjectValues(project)));
  const errors = validateProject(values, projects, project?.id);
  const shownErrors = showsErrors ? errors : null;

  function changeValues(change: Partial<ProjectValues>): void {
    setValues((currentValues) => ({ ...currentValues, ...change }));
  }

  function getPreviousRouteName(): string | undefined {
    return navigation.getState().routes.at(-2)?.name;
  }

  function submitForm(): void {
    const invalidInputRef =
      (errors.name && nameRef) || (errors.client && clientRef) || (errors.siteAddress && siteAddressRef);
    setShowsErrors(Boolean(invalidInputRef));
    if (invalidInputRef) {
      // Focusing scrolls the field and its message into view.
      invalidInputRef.current?.focus();
      return;
    }

    const { id: projectId } = dispatch(saveProject(values, project?.id));
    if (route.params.activatesProject) dispatch(activateProject(projectId));
    discardGuard.allowLeaving();
    // A project that was created from a picker returns to that picker's screen.
    if (!project && getPreviousRouteName() === "Projects") navigation.replace("ProjectDetail", { projectId });
    else navigation.goBack();
  }

  function leaveDeletedProject(): void {
    setIsDeleting(false);
    discardGuard.allowLeaving();
    navigation.pop(getPreviousRouteName() === "ProjectDetail" ? 2 : 1);
  }

  return (
    <Screen>
      <ScreenBar title={project ? "Edit project" : "New project"} leading="close" />
      <ScreenScrollView>
        <TextField
          ref={nameRef}
          label="Name"
          value={values.name}
          error={shownErrors?.name}
          characterLimit={MAX_PROJECT_NAME_LENGTH}
          autoFocus={!project}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(name) => changeValues({ name })}
          onSubmitEditing={() => clientRef.current?.focus()}
        />
        <TextField
          ref={clientRef}
          label="Client"
          isOptional
          value={values.client}
          error={shownErrors?.client}
          characterLimit={MAX_FIELD_VALUE_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(client) => changeValues({ client })}
          onSubmitEditing={() => siteAddressRef.current?.focus()}
        />
        <TextField
          ref={siteAddressRef}
          label="Site address"
          isOptional
          value={values.siteAddress}
          error={shownErrors?.siteAddress}
          characterLimit={MAX_FIELD_VALUE_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={(siteAddress) => changeValues({ siteAddress })}
        />
        <WorkFieldsCard
          fields={values.workFields}
          storedFields={project?.workFields ?? []}
          onChange={(workFields) => changeValues({ workFields })}
        />
        <AppText variant="bodySmall" color={colors.secondaryText}>
          Work fields are offered after each photo and appear in reports.
        </AppText>
        {project && (
          <Card>
            <SwitchRow
              icon="archive-outline"
              title="Archived"
              subtitle="Keeps the captures and hides the project from the camera"
              value={values.archived}
              onValueChange={(archived) => changeValues({ archived })}
            />
            <ListRow
              icon="trash-can-outline"
              title="Delete project"
              actionColor={colors.error}
              onPress={() => setIsDeleting(true)}
            />
          </Card>
        )}
      </ScreenScrollView>
      <BottomBar>
        <AppButton label="Save project" onPress={submitForm} />
      </BottomBar>
      <DiscardDialog {...discardGuard.dialogProps} />
      {project && isDeleting && (
        <DeleteProjectDialog
          project={project}
          onClose={() => setIsDeleting(false)}
          onDeleted={leaveDeletedProject}
        />
      )}
    </Screen>
  );
}
