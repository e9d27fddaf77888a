import { act, renderHook } from "@testing-library/react-native";

import { useCancellableTask } from "../../hooks/useCancellableTask";
import { DeviceServicesContext } from "../../hooks/useDeviceServices";
import { createDeferred } from "../support/deferred";
import { createTestDevice } from "../support/testDevice";

function startPendingTask() {
  const device = createTestDevice();
  const hook = renderHook(useCancellableTask, {
    wrapper: ({ children }) => <DeviceServicesContext value={device}>{children}</DeviceServicesContext>,
  });
  const completion = createDeferred<string>();
  const task = jest.fn((_options) => completion.promise);
  let outcome;
  act(() => {
    outcome = hook.result.current.runTask(1000, task);
  });
  return { ...hook, device, completion, outcome, options: task.mock.calls[0][0] };
}

test("ignores a second start while a task is running", async () => {
  const { result } = startPendingTask();
  const secondTask = jest.fn();

  expect(await result.current.runTask(1, secondTask)).toEqual({ status: "ignored" });
  expect(secondTask).not.toHaveBeenCalled();
});

test("keeps the screen awake until the task ends", async () => {
  const { device, completion } = startPendingTask();
  expect(device.keepAwake.isActive()).toBe(true);

  await act(async () => completion.resolve("done"));

  expect(device.keepAwake.isActive()).toBe(false);
});

test("returns the partial value of a cancelled task", async () => {
  const { result, completion, outcome } = startPendingTask();

  result.current.cancelTask();
  await act(async () => completion.resolve("partial"));

  expect(await outcome).toEqual({ status: "cancelled", value: "partial" });
});

test("returns the error of a failed task, and clears the progress", async () => {
  const { result, completion, outcome } = startPendingTask();
  const error = new Error("Task failed");

  await act(async () => completion.reject(error));

  expect(await outcome).toEqual({ status: "failed", error });
  expect(result.current.progress).toBeNull();
});

test("drops a progress report that changes neither the percentage nor the interval", () => {
  const nowSpy = jest.spyOn(performance, "now").mockReturnValue(0);
  const { result, options } = startPendingTask();

  act(() => [10, 11].forEach((completedCount) => options.onProgress({ completedCount, totalCount: 1000 })));

  expect(result.current.progress).toEqual({ completedCount: 10, totalCount: 1000 });
  nowSpy.mockRestore();
});

test("aborts the task on unmount", () => {
  const { unmount, options } = startPendingTask();

  unmount();

  expect(options.signal.aborted).toBe(true);
});
