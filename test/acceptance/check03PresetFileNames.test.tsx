import { screen } from "@testing-library/react-native";

import { capturePhoto, readStoredCaptures } from "../support/cameraActions";
import { getCaptureRows } from "../support/libraryActions";
import { fillInput, openNewPreset } from "../support/presetActions";
import { renderApp } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";
import { pressButton } from "../support/userActions";

test("two photos under a new project and preset are named after the project and numbered", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  await pressButton(user, /^Project: /);
  await pressButton(user, "New project");
  await fillInput(user, "Name", "Kitchen Remodel");
  await pressButton(user, "Save project");
  await openNewPreset(user);
  await fillInput(user, "Name", "Electrical");
  await fillInput(user, "Template", "{date:YYYYMMDD}_{project}_{seq}");
  await pressButton(user, "Save preset");

  await capturePhoto(user);
  await pressButton(user, "Skip");
  device.clock.advanceBy(60_000);
  await capturePhoto(user);
  await pressButton(user, "Skip");

  await pressButton(user, "Library");
  await user.press(getCaptureRows()[0]!);
  expect(await screen.findAllByText(/_Kitchen-Remodel_2\.jpg$/)).not.toHaveLength(0);
  expect(await readStoredCaptures(device)).toMatchObject([
    { fileName: "20270108_Kitchen-Remodel_1.jpg", presetName: "Electrical" },
    { fileName: "20270108_Kitchen-Remodel_2.jpg", presetName: "Electrical" },
  ]);
});
