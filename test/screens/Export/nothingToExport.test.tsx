import { NavigationContainer } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import { Provider as StoreProvider } from "react-redux";

import { DeviceServicesContext } from "../../../hooks/useDeviceServices";
import { ExportSteps } from "../../../screens/Export/ExportSteps";
import { findHeading } from "../../support/exportActions";
import { setUpExportProject } from "../../support/exportSetup";

// Mounted alone, because the other screens offer Export only when there are captures.
test("a selection whose captures no longer exist has nothing to export", async () => {
  const { device, store } = await setUpExportProject(1);

  render(
    <DeviceServicesContext value={device}>
      <StoreProvider store={store}>
        <NavigationContainer>
          <ExportSteps type="zip" captureIds={["deleted-capture"]} />
        </NavigationContainer>
      </StoreProvider>
    </DeviceServicesContext>,
  );

  expect(await findHeading("Nothing to export")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Create ZIP" })).toBeNull();
});
