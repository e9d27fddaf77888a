import { screen } from "@testing-library/react-native";

import { pressRow, renderProjects } from "./projectActions";
import type { TestDevice } from "./testDevice";

/** Launches the app and opens the Export screen from the project "Kitchen Remodel". */
export async function renderExport(device: TestDevice, type: "PDF" | "ZIP") {
  const user = await renderProjects(device);
  await pressRow(user, /^Kitchen Remodel, /);
  await pressRow(user, new RegExp(`^Export ${type}`));
  await screen.findByRole("button", { name: `Create ${type}` });
  return user;
}

export function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}
