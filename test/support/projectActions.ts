import { screen } from "@testing-library/react-native";

import { projectSaved } from "../../store/projectsSlice";
import type { Project } from "../../types/records";
import { buildProject } from "./builders";
import { renderApp } from "./renderApp";
import { createTestDevice, type TestDevice } from "./testDevice";
import { launchStore } from "./testStore";
import { pressButton } from "./userActions";

export async function setUpProjects(overridesList: Partial<Project>[]) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const projects = overridesList.map((overrides) => buildProject(overrides));
  for (const project of projects) store.dispatch(projectSaved(project));
  return { device, store, projects };
}

/** Launches the app and goes from the camera to the list of projects. */
export async function renderProjects(device: TestDevice) {
  const user = await renderApp(device);
  await pressButton(user, "Projects");
  await screen.findByRole("heading", { name: "Projects" });
  return user;
}

export async function readStoredProjects(device: TestDevice) {
  return (await launchStore(device)).getState().projects;
}
