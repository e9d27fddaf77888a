import { screen } from "@testing-library/react-native";

import { renderLibrary } from "../support/libraryActions";
import { createTestDevice } from "../support/testDevice";

test("an empty Library shows the empty state, with a button to the camera", async () => {
  const user = await renderLibrary(createTestDevice());
  expect(screen.getByText("No captures yet")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Open camera" }));

  expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  expect(screen.queryByText("No captures yet")).not.toBeOnTheScreen();
});
