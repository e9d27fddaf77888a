import { screen } from "@testing-library/react-native";

import { capturePhoto, queryDetailsSheet, readStoredCaptures } from "../../support/cameraActions";
import { setUpJobSite } from "../../support/jobSite";
import { renderApp } from "../../support/renderApp";
import { pressBack } from "../../support/systemEvents";
import { pressButton } from "../../support/userActions";

const NUMBER_MESSAGE = "Enter a number, such as 12 or 1.5.";

async function setUpTypedDepth(text: string) {
  const { device } = await setUpJobSite();
  const user = await renderApp(device);
  await capturePhoto(user);
  await user.paste(screen.getByLabelText("Depth"), text);
  return { device, user };
}

test("stores 1,5 as 1.5, beside a choice and the project's default", async () => {
  const { device, user } = await setUpTypedDepth("1,5");

  await user.press(screen.getByRole("radio", { name: "Pantry" }));
  await pressButton(user, "Save details");

  expect(await readStoredCaptures(device)).toMatchObject([
    { fieldValues: { depth: "1.5", room: "Pantry", permit: "E-2041" } },
  ]);
});

test("1,2,3 gets a message and is not stored", async () => {
  const { device, user } = await setUpTypedDepth("1,2,3");

  await pressButton(user, "Save details");

  expect(screen.getByText(NUMBER_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText("Correct “Depth” to save.")).toBeOnTheScreen();
  expect(await readStoredCaptures(device)).toMatchObject([{ revision: 1 }]);
});

test("the message disappears once the number is corrected", async () => {
  const { user } = await setUpTypedDepth("12abc");
  await pressButton(user, "Save details");

  await user.paste(screen.getByLabelText("Depth"), "12");

  expect(screen.queryByText(NUMBER_MESSAGE)).toBeNull();
});

test.each(["Back", "a gesture"])("%s with an invalid number loses nothing that was typed", async (method) => {
  const { user } = await setUpTypedDepth("1,2,3");
  await user.paste(screen.getByLabelText("Note"), "Leak");

  if (method === "Back") await pressBack();
  else await user.press(screen.getByTestId("bottom-sheet-backdrop", { includeHiddenElements: true }));

  expect(await screen.findByText(NUMBER_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText("Depth")).toHaveDisplayValue("1,2,3");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Leak");
});

test("Skip closes the sheet despite an invalid number", async () => {
  const { user } = await setUpTypedDepth("1,2,3");

  await pressButton(user, "Skip");

  expect(queryDetailsSheet()).toBeNull();
});
