import { NavigationContainer } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider, type ProviderProps } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { Icon, type IconName } from "./components/Icon";
import { OverlayHost } from "./components/OverlayHost";
import { ToastProvider } from "./components/ToastProvider";
import { NAVIGATION_THEME, PAPER_THEME } from "./constants/libraryThemes";
import { useAppFonts } from "./hooks/useAppFonts";
import { useAppSelector } from "./hooks/useAppStore";
import { DeviceServicesContext, useDeviceServices } from "./hooks/useDeviceServices";
import { RootStack } from "./navigation/RootStack";
import { CrashScreen } from "./screens/AppStatus/CrashScreen";
import { LoadFailureOverlay } from "./screens/AppStatus/LoadFailureOverlay";
import { StorageNotices } from "./screens/AppStatus/StorageNotices";
import { createAppStore } from "./store/createAppStore";
import { selectLoadStatus } from "./store/sessionSlice";
import { startApp } from "./store/startupThunks";
import type { DeviceServices } from "./types/device";

/** Paper's own icons have the image role and no name; these are hidden from screen readers. */
const PAPER_SETTINGS: ProviderProps["settings"] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

function AppContent(): ReactElement | null {
  const { splashScreen } = useDeviceServices();
  const hasFonts = useAppFonts();
  const hasStarted = useAppSelector((state) => selectLoadStatus(state) !== "starting");
  const isReady = hasFonts && hasStarted;

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  if (!isReady) return null;
  // Sheets and dialogs render in OverlayHost, so every provider that they need must enclose it.
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <ToastProvider>
          <OverlayHost>
            <RootStack />
            <StorageNotices />
            <LoadFailureOverlay />
          </OverlayHost>
        </ToastProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}

export function App({ device }: { device: DeviceServices }): ReactElement {
  const [store] = useState(() => createAppStore(device));

  useEffect(() => {
    void store.dispatch(startApp());
  }, [store]);

  return (
    <DeviceServicesContext value={device}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider preload={false}>
              <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
                <AppContent />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DeviceServicesContext>
  );
}
