import { getCalendars, getLocales } from "expo-localization";

import type { DeviceLocale } from "../types/device";

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    uses24HourClock: calendar.uses24hourClock ?? false,
    decimalSeparator: locale.decimalSeparator ?? ".",
    regionCode: locale.regionCode,
  };
}
