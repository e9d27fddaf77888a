import type { DeviceServices } from "../../types/device";

type SystemServices = Pick<
  DeviceServices,
  "clock" | "idGenerator" | "locale" | "clipboard" | "haptics" | "keepAwake" | "splashScreen"
>;

const ignoreCall = (): void => undefined;

export const browserSystemServices: SystemServices = {
  clock: {
    getNowMs: () => Date.now(),
    getUtcOffsetMinutes: (instantMs) => -new Date(instantMs).getTimezoneOffset(),
  },
  idGenerator: { createId: () => crypto.randomUUID() },
  locale: { uses24HourClock: false, decimalSeparator: ".", regionCode: "US" },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  // The preview has no vibration motor, screen timeout or splash screen.
  haptics: { play: ignoreCall },
  keepAwake: { acquire: () => ignoreCall },
  splashScreen: { hide: ignoreCall },
};
