import { screen } from "@testing-library/react-native";

import { renderProjects } from "./projectActions";
import type { TestDevice } from "./testDevice";
import { pressButton } from "./userActions";

/** Launches the app and opens the Export screen from the project "Kitchen Remodel". */
export async function renderExport(device: TestDevice, type: "PDF" | "ZIP") {
  const user = await renderProjects(device);
  await pressButton(user, /^Kitchen Remodel, /);
  await pressButton(user, new RegExp(`^Export ${type}`));
  await screen.findByRole("button", { name: `Create ${type}` });
  return user;
}

export function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}
