import type { PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Linking } from "react-native";

import type { PermissionName, Permissions } from "../types/device";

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

export const permissions: Permissions = {
  getStatus: async (name) => (await PERMISSION_METHODS[name].get()).status,
  request: async (name) => (await PERMISSION_METHODS[name].request()).status,
  openSystemSettings: () => Linking.openSettings(),
};
