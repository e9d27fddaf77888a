import { hide, preventAutoHideAsync } from "expo-splash-screen";

import type { SplashScreen } from "../types/device";
import { logRejection } from "./nativeErrors";

/** Keeps the native splash screen up until `hide` is called. Must run before the first render. */
export function holdSplashScreen(): SplashScreen {
  logRejection("preventAutoHideAsync", preventAutoHideAsync());
  return { hide };
}
