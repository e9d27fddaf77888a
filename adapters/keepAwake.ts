import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwake } from "../types/device";
import { logRejection } from "./nativeErrors";

let acquisitionCount = 0;

export const keepAwake: KeepAwake = {
  acquire() {
    // The screen stays on while any tag is active, so each holder needs its own.
    acquisitionCount += 1;
    const tag = `chalkline-${acquisitionCount}`;
    logRejection("activateKeepAwakeAsync", activateKeepAwakeAsync(tag));
    return () => logRejection("deactivateKeepAwake", deactivateKeepAwake(tag));
  },
};
