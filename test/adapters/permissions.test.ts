import { Camera } from "expo-camera";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";

import { permissions } from "../../adapters/permissions";

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  ["camera", Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ["microphone", Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync],
  ["location", getForegroundPermissionsAsync, requestForegroundPermissionsAsync],
] as const)("prompts for %s only on request", async (name, getAsync, requestAsync) => {
  jest.mocked(getAsync).mockResolvedValue({ status: "undetermined" } as never);
  jest.mocked(requestAsync).mockResolvedValue({ status: "denied" } as never);

  expect(await permissions.getStatus(name)).toBe("undetermined");
  expect(requestAsync).not.toHaveBeenCalled();
  expect(await permissions.request(name)).toBe("denied");
});
