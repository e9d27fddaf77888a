import type { Clock } from "../types/device";

export const clock: Clock = {
  getNowMs: () => Date.now(),
  // `getTimezoneOffset` counts minutes west. Subtracting from 0 avoids the -0 that negation gives in UTC.
  getUtcOffsetMinutes: (instantMs) => 0 - new Date(instantMs).getTimezoneOffset(),
};
