import type { PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Linking } from "react-native";

import type { PermissionName, Permissions, PermissionStatus } from "../types/device";

interface PermissionMethods {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

const PERMISSION_METHODS: Record<PermissionName, PermissionMethods> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

/** The permissions that were requested since the process started. */
const requestedNames = new Set<PermissionName>();

export const permissions: Permissions = {
  async getStatus(name) {
    const response = await PERMISSION_METHODS[name].get();
    const status: PermissionStatus = response.status;
    // Android ends the process when an "Only this time" grant expires, and then reports the permission as denied.
    const isPromptDue = status === "denied" && response.canAskAgain && !requestedNames.has(name);
    return isPromptDue ? "undetermined" : status;
  },

  async request(name) {
    requestedNames.add(name);
    return (await PERMISSION_METHODS[name].request()).status;
  },

  openSystemSettings: () => Linking.openSettings(),
};
