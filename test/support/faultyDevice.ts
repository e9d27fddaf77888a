import { createDeferred } from "./deferred";
import type { TestDevice } from "./testDevice";

export type FaultKind = "throw" | "diskFull" | "truncatedWrite" | "processStop";

const SYNCHRONOUS_METHODS = ["openReader", "openWriter"];
const WRITE_METHODS = ["set", "write", "copy", "openWriter", "resize", "extractFrame", "printToFile"];
const FAULTY_METHODS = {
  keyValueStore: ["getMany", "set", "remove", "listKeys"],
  fileStore: [
    ...["getInfo", "readBytes", "readText", "readBase64", "write", "move", "copy", "remove", "listDirectory"],
    ...["getFreeSpaceBytes", ...SYNCHRONOUS_METHODS],
  ],
  hasher: ["hashBytes", "hashFile"],
  imageTools: ["resize"],
  videoPlayer: ["readMetadata", "extractFrame"],
  printer: ["printToFile"],
};

/**
 * Wraps `device` as one process sees it. After a process stop no call has an effect or settles, so a relaunch
 * uses `device` itself or a new wrapper.
 */
export function createFaultyDevice(device: TestDevice) {
  const processStop = createDeferred();
  let scheduledFault: { kind: FaultKind; remainingCallCount: number } | null = null;
  let isStopped = false;
  let isDiskFull = false;

  function stopProcess() {
    isStopped = true;
    processStop.resolve();
  }

  function takeDueFault() {
    if (scheduledFault === null || scheduledFault.remainingCallCount-- > 0) return null;
    const { kind } = scheduledFault;
    scheduledFault = null;
    return kind;
  }

  function callWithFaults(method: string, call: (...args: unknown[]) => unknown, args: unknown[]) {
    const faultKind = isStopped ? null : takeDueFault();
    if (faultKind === "diskFull") isDiskFull = true;
    if (faultKind === "truncatedWrite" && method === "write") {
      const content = args[1] as string | Uint8Array;
      void call(args[0], content.slice(0, content.length / 2));
    }
    if (faultKind === "processStop" || faultKind === "truncatedWrite") stopProcess();

    const shouldFail = isStopped || faultKind === "throw" || (isDiskFull && WRITE_METHODS.includes(method));
    if (!shouldFail) return call(...args);
    const error = new Error(`Injected fault in method "${method}"`);
    if (SYNCHRONOUS_METHODS.includes(method)) throw error;
    return isStopped ? new Promise(() => undefined) : Promise.reject(error);
  }

  const faultyServices = Object.entries(FAULTY_METHODS).map(([serviceName, methods]) => {
    const service = device[serviceName];
    const faultyService = Object.create(service);
    for (const method of methods) {
      faultyService[method] = (...args: unknown[]) => callWithFaults(method, service[method], args);
    }
    return [serviceName, faultyService];
  });

  return {
    device: { ...device, ...Object.fromEntries(faultyServices) } as TestDevice,
    /** Applies a fault to the device call that follows `precedingCallCount` more calls. */
    scheduleFault(kind: FaultKind, precedingCallCount: number) {
      scheduledFault = { kind, remainingCallCount: precedingCallCount };
    },
    stopProcess,
    isStopped: () => isStopped,
    /** Resolves with the result of `operation`, or with undefined if it rejects or the process stops first. */
    runUntilStop: <Result>(operation: Promise<Result>) =>
      Promise.race([operation.catch(() => undefined), processStop.promise.then(() => undefined)]),
  };
}
