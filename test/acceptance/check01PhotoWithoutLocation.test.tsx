import { screen } from "@testing-library/react-native";

import { capturePhoto } from "../support/cameraActions";
import { renderApp } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

test("a photo taken with location denied is in the Library with its time and no location", async () => {
  const device = createTestDevice();
  device.permissions.setAnswer("location", "denied");
  const user = await renderApp(device);

  await capturePhoto(user);
  await user.press(screen.getByRole("button", { name: "Skip" }));
  await user.press(screen.getByRole("button", { name: "Library" }));

  const row = await screen.findByRole("button", { name: /4:09/ });
  expect(row).toHaveTextContent(/4:09\sPM/);
  expect(row).toHaveTextContent(/Location unavailable/);
});
