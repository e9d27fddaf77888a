import { screen } from "@testing-library/react-native";

import type { Project } from "../../../types/records";
import { setUpProjects } from "../../support/projectActions";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

async function renderPicker(projects: Partial<Project>[]) {
  const { device } = await setUpProjects(projects);
  const user = await renderApp(device);
  await pressButton(user, /^Project: /);
  await screen.findByRole("heading", { name: "Choose a project" });
  return user;
}

test("a project created from the picker becomes the active one", async () => {
  const user = await renderPicker([]);

  await pressButton(user, "New project");
  await user.paste(await screen.findByLabelText("Name"), "厨房");
  await pressButton(user, "Save project");

  expect(await screen.findByRole("button", { name: "Project: 厨房" })).toBeOnTheScreen();
});

test("an archived project is not offered, and the picker says so", async () => {
  await renderPicker([{ archived: true }]);

  expect(screen.queryByRole("radio", { name: /^Kitchen Remodel/ })).not.toBeOnTheScreen();
  expect(screen.getByText(/^1 archived project not shown/)).toBeOnTheScreen();
});

describe("with more projects than the first batch of rows", () => {
  const PROJECTS = Array.from({ length: 21 }, (_, index) => ({ name: `Lot ${index + 1}` }));
  const queryLastProject = () => screen.queryByRole("radio", { name: /^Lot 21, / });

  test("search finds the last one", async () => {
    const user = await renderPicker(PROJECTS);

    await user.paste(screen.getByLabelText("Search projects"), "lot 21");

    expect(queryLastProject()).toBeOnTheScreen();
  });

  test("Show more lists the last one", async () => {
    const user = await renderPicker(PROJECTS);
    expect(queryLastProject()).not.toBeOnTheScreen();

    await pressButton(user, "Show more projects");

    expect(queryLastProject()).toBeOnTheScreen();
  });
});
