import { screen } from "@testing-library/react-native";

import {
  capturePhoto,
  findDetailsSheet,
  pickOption,
  pressShutter,
  readStoredCaptures,
} from "../../support/cameraActions";
import { setUpJobSite } from "../../support/jobSite";
import { relaunchApp, renderApp } from "../../support/renderApp";
import { getButton } from "../../support/userActions";

test("a photo takes the chosen preset and its values", async () => {
  const { device, kitchen, preset } = await setUpJobSite();
  const user = await renderApp(device);

  await pickOption(user, "Preset", "Electrical");
  await capturePhoto(user);

  expect(await readStoredCaptures(device)).toMatchObject([
    {
      projectId: kitchen.id,
      presetId: preset.id,
      fieldValues: { room: "Kitchen", permit: "E-2041", trade: "Wiring" },
    },
  ]);
});

test("the choice of project and preset survives a relaunch", async () => {
  const { device } = await setUpJobSite();
  await pickOption(await renderApp(device), "Project", "Back Deck");
  const user = await relaunchApp(device);
  expect(getButton("Project: Back Deck")).toBeOnTheScreen();

  await pickOption(user, "Project", "Kitchen Remodel");
  await pickOption(user, "Preset", "Electrical");
  await relaunchApp(device);

  expect(getButton("Project: Kitchen Remodel")).toBeOnTheScreen();
  expect(getButton("Preset: Electrical")).toBeOnTheScreen();
});

test("switching project right after a press leaves that capture in the first project", async () => {
  const { device, kitchen } = await setUpJobSite();
  const user = await renderApp(device);
  const finishWrite = device.camera.pauseCaptures();

  await pressShutter(user);
  await pickOption(user, "Project", "Back Deck");
  finishWrite();
  await findDetailsSheet();

  expect(await readStoredCaptures(device)).toMatchObject([
    { projectId: kitchen.id, fileName: "20270108_Kitchen-Remodel_1.jpg" },
  ]);
  expect(screen.getByLabelText("Permit")).toHaveDisplayValue("E-2041");
  expect(screen.queryByRole("switch", { name: /^Keep for the next photos/ })).toBeNull();
});
