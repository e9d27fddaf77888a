import { NavigationContainer } from "@react-navigation/native";
import { act, render, userEvent, waitFor } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { OverlayHost } from "../../components/OverlayHost";
import { ShareCapturesSheet } from "../../components/ShareCapturesSheet/ShareCapturesSheet";
import { ToastProvider } from "../../components/ToastProvider";
import { DeviceServicesContext } from "../../hooks/useDeviceServices";
import type { CaptureKind } from "../../types/records";
import type { ShareAction } from "../../types/sharing";
import { buildFix } from "./builders";
import { flushPromises } from "./flushPromises";
import { createTestDevice } from "./testDevice";
import { addCapture, launchStore } from "./testStore";
import { pressButton } from "./userActions";

/** Saves one capture of each of `kinds`, and mounts the sheet for all of them over a real store. */
export async function openShareSheet(action: ShareAction, kinds: CaptureKind[] = ["photo"]) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const captures = [];
  for (const kind of kinds) captures.push(await addCapture(store, device, { kind, location: buildFix() }));
  const onClose = jest.fn();
  render(
    <DeviceServicesContext value={device}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <PaperProvider>
            <NavigationContainer>
              <ToastProvider>
                <OverlayHost>
                  <ShareCapturesSheet
                    captureIds={captures.map(({ id }) => id)}
                    action={action}
                    onClose={onClose}
                  />
                </OverlayHost>
              </ToastProvider>
            </NavigationContainer>
          </PaperProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </DeviceServicesContext>,
  );
  await act(flushPromises);
  const user = userEvent.setup();
  return {
    device,
    store,
    captures,
    capture: captures[0]!,
    onClose,
    user,
    pressButton: (name: string) => pressButton(user, name),
    waitUntilClosed: () => waitFor(() => expect(onClose).toHaveBeenCalledTimes(1)),
    getSharedNames: () => device.shareSheet.shares.map((files) => files.map(({ name }) => name)),
  };
}
