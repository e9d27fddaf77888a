import { screen } from "@testing-library/react-native";

import { readStoredProjects, renderProjects } from "../support/projectActions";
import { createTestDevice } from "../support/testDevice";
import { pressButton } from "../support/userActions";

test("a second project with the name of an active one is blocked with a message", async () => {
  const device = createTestDevice();
  const user = await renderProjects(device);
  await pressButton(user, "New project");
  await user.paste(await screen.findByLabelText("Name"), "Kitchen Remodel");
  await pressButton(user, "Save project");
  await pressButton(user, "Back");

  await pressButton(user, "New project");
  await user.paste(await screen.findByLabelText("Name"), "Kitchen Remodel");
  await pressButton(user, "Save project");

  expect(await screen.findByRole("alert")).toHaveTextContent("You already have a project with this name.");
  expect(await readStoredProjects(device)).toHaveLength(1);
});
