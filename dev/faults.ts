import { DELETION_MARK_EXTENSION } from "../services/mediaPaths";
import type { DeviceServices } from "../types/device";
import type { Scenario } from "./scenarios";

type Fault = () => Promise<never>;

export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function createRejectedPromise(): Promise<never> {
  return Promise.reject(new Error("Simulated device failure"));
}

function injectLoadFault(device: DeviceServices, fault: Fault): DeviceServices {
  const { keyValueStore } = device;
  const getMany: typeof keyValueStore.getMany = (keys) =>
    keys.some((key) => key.startsWith("captures")) ? fault() : keyValueStore.getMany(keys);
  return { ...device, keyValueStore: { ...keyValueStore, getMany } };
}

function injectSaveFault(device: DeviceServices, fault: Fault): DeviceServices {
  return {
    ...device,
    mediaLibrary: { ...device.mediaLibrary, save: fault },
    directoryPicker: { pickDirectory: async () => ({ listNames: async () => [], copyFile: fault }) },
  };
}

function injectDeleteFault(device: DeviceServices, fault: Fault): DeviceServices {
  const { fileStore } = device;
  const move: typeof fileStore.move = (sourceUri, destinationUri) =>
    destinationUri.endsWith(DELETION_MARK_EXTENSION) ? fault() : fileStore.move(sourceUri, destinationUri);
  return { ...device, fileStore: { ...fileStore, move } };
}

const FAULT_INJECTORS: Partial<Record<Scenario, (device: DeviceServices) => DeviceServices>> = {
  "load-slow": (device) => injectLoadFault(device, createPendingPromise),
  "load-failed": (device) => injectLoadFault(device, createRejectedPromise),
  "save-slow": (device) => injectSaveFault(device, createPendingPromise),
  "save-failed": (device) => injectSaveFault(device, createRejectedPromise),
  "delete-failed": (device) => injectDeleteFault(device, createRejectedPromise),
};

/** Returns a copy of `device` whose calls hang or reject as `scenarios` require. */
export function injectFaults(device: DeviceServices, scenarios: Scenario[]): DeviceServices {
  return scenarios.reduce((current, scenario) => FAULT_INJECTORS[scenario]?.(current) ?? current, device);
}
