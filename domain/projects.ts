import { MAX_FIELD_VALUE_LENGTH, MAX_PROJECT_NAME_LENGTH } from "../constants/limits";
import type { Project, WorkFieldDef } from "../types/records";
import { getLengthError, normalizeName, normalizeSearchText } from "./text";

export const NO_PROJECT_LABEL = "No project";

/** The editable properties of a project, as typed. */
export interface ProjectValues {
  name: string;
  client: string;
  siteAddress: string;
  workFields: WorkFieldDef[];
  archived: boolean;
}

export type ProjectErrors = Record<"name" | "client" | "siteAddress", string | null>;

export function getProjectValues(project: Project | undefined): ProjectValues {
  return {
    name: project?.name ?? "",
    client: project?.client ?? "",
    siteAddress: project?.siteAddress ?? "",
    workFields: project?.workFields ?? [],
    archived: project?.archived ?? false,
  };
}

function getNameError({ name, archived }: ProjectValues, otherProjects: readonly Project[]): string | null {
  const normalizedName = normalizeName(name);
  if (normalizedName === "") return "Enter a name for the project.";
  const isTaken = otherProjects.some(
    (other) => !other.archived && normalizeName(other.name) === normalizedName,
  );
  if (isTaken && !archived) return "You already have a project with this name.";
  return getLengthError(name, MAX_PROJECT_NAME_LENGTH);
}

/** `projectId` is the project that `values` belong to, or undefined for a new one. */
export function validateProject(
  values: ProjectValues,
  projects: readonly Project[],
  projectId?: string,
): ProjectErrors {
  const otherProjects = projects.filter(({ id }) => id !== projectId);
  return {
    name: getNameError(values, otherProjects),
    client: getLengthError(values.client, MAX_FIELD_VALUE_LENGTH),
    siteAddress: getLengthError(values.siteAddress, MAX_FIELD_VALUE_LENGTH),
  };
}

/** Returns the projects whose name, client or site address together contain every word of `query`. */
export function searchProjects(projects: readonly Project[], query: string): readonly Project[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === "") return projects;
  const words = normalizedQuery.split(" ");
  return projects.filter(({ name, client, siteAddress }) => {
    const text = normalizeSearchText([name, client, siteAddress].join(" "));
    return words.every((word) => text.includes(word));
  });
}
