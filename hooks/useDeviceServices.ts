import { createContext, useContext } from "react";

import type { DeviceServices } from "../types/device";

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const device = useContext(DeviceServicesContext);
  if (device === null) throw new Error("useDeviceServices requires an enclosing DeviceServicesContext");
  return device;
}
