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

/** The adapter remembers its requests, so each test loads it as a new process would. */
function loadAdapter() {
  jest.resetModules();
  return {
    ...jest.requireActual("../../adapters/permissions"),
    ...jest.requireMock("expo-camera").Camera,
    ...jest.requireMock("expo-location"),
  };
}

describe.each([
  ["camera", "getCameraPermissionsAsync", "requestCameraPermissionsAsync"],
  ["microphone", "getMicrophonePermissionsAsync", "requestMicrophonePermissionsAsync"],
  ["location", "getForegroundPermissionsAsync", "requestForegroundPermissionsAsync"],
])("%s", (name, getMethodName, requestMethodName) => {
  function setUpAdapter(response) {
    const adapter = loadAdapter();
    adapter[getMethodName].mockResolvedValue(response);
    adapter[requestMethodName].mockResolvedValue(response);
    return { permissions: adapter.permissions, requestAsync: adapter[requestMethodName] };
  }

  test("reads the status without a prompt", async () => {
    const { permissions, requestAsync } = setUpAdapter({ status: "granted", canAskAgain: true });

    expect(await permissions.getStatus(name)).toBe("granted");
    expect(requestAsync).not.toHaveBeenCalled();
  });

  test("resolves a request with the user's answer", async () => {
    const { permissions } = setUpAdapter({ status: "denied", canAskAgain: true });

    expect(await permissions.request(name)).toBe("denied");
  });

  test("reports an expired one-time grant as undetermined", async () => {
    const { permissions } = setUpAdapter({ status: "denied", canAskAgain: true });

    expect(await permissions.getStatus(name)).toBe("undetermined");
  });

  test("reports a refusal since the launch as denied", async () => {
    const { permissions } = setUpAdapter({ status: "denied", canAskAgain: true });

    await permissions.request(name);

    expect(await permissions.getStatus(name)).toBe("denied");
  });

  test("reports a permanent refusal as denied", async () => {
    const { permissions } = setUpAdapter({ status: "denied", canAskAgain: false });

    expect(await permissions.getStatus(name)).toBe("denied");
  });
});
