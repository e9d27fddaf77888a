import { useNavigation } from "@react-navigation/native";

import { getProjectValues, validateProject } from "../../domain/projects";
import { useAppStore } from "../../hooks/useAppStore";
import { useToast } from "../../hooks/useToast";
import { selectProjects } from "../../store/projectsSlice";
import { saveProject } from "../../store/projectThunks";
import type { Project } from "../../types/records";

/** Returns a function that archives or unarchives a project and tells the user the result. */
export function useProjectArchiving(): (project: Project) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  const showToast = useToast();

  return (project) => {
    const values = { ...getProjectValues(project), archived: !project.archived };
    const nameError = validateProject(values, selectProjects(store.getState()), project.id).name;
    if (!values.archived && nameError !== null) {
      showToast(nameError, {
        label: "Rename",
        onPress: () => navigation.navigate("ProjectEdit", { projectId: project.id }),
      });
      return;
    }
    store.dispatch(saveProject(values, project.id));
    showToast(values.archived ? "Project archived" : "Project unarchived");
  };
}
