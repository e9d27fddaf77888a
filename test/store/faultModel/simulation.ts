import { selectCapturesByIds } from "../../../store/capturesSlice";
import { createAppStore } from "../../../store/createAppStore";
import { selectLoadStatus } from "../../../store/sessionSlice";
import { startApp } from "../../../store/startupThunks";
import type { Capture, CaptureKind } from "../../../types/records";
import { createFaultyDevice, type FaultKind } from "../../support/faultyDevice";
import { computeSha256 } from "../../support/sha256";
import { createTestDevice } from "../../support/testDevice";

type Fault = { kind: FaultKind; precedingCallCount: number } | null;

/** The app's successive processes on one phone, and a model of what its user expects to find there. */
export class Simulation {
  readonly device = createTestDevice();
  /** The hash of every file that the camera delivered, and whether the user deleted its capture. */
  readonly expectationByHash = new Map<string, "kept" | "deleting" | "deleted">();
  /** The captures as they were when the app reported them saved. */
  readonly savedCaptures: Capture[] = [];
  private process = createFaultyDevice(this.device);
  store = createAppStore(this.process.device);

  constructor(private readonly jpeg: Uint8Array) {}

  /** Starts a new process, and another one without a fault if that does not get as far as the library. */
  async launch(fault: Fault): Promise<void> {
    this.stopProcess();
    this.process = createFaultyDevice(this.device);
    this.store = createAppStore(this.process.device);
    await this.run(fault, () => this.store.dispatch(startApp()));
    const hasLaunched = !this.isStopped() && selectLoadStatus(this.store.getState()) === "ready";
    if (!hasLaunched && fault !== null) await this.launch(null);
  }

  async run(fault: Fault, operation: () => Promise<unknown>) {
    if (fault !== null) this.process.scheduleFault(fault.kind, fault.precedingCallCount);
    await this.process.runUntilStop(operation());
  }

  stopProcess() {
    this.process.stopProcess();
  }

  isStopped() {
    return this.process.isStopped();
  }

  async deliverCameraFile(kind: CaptureKind) {
    const { camera, clock, fileStore } = this.device;
    clock.advanceBy(1000);
    if (kind === "photo")
      camera.queuePhoto(Buffer.concat([this.jpeg, Buffer.from(String(clock.getNowMs()))]));
    const uri = await (kind === "photo"
      ? camera.writePhoto()
      : camera.writeVideo({ durationMs: clock.getNowMs() }));
    this.expectationByHash.set(computeSha256(fileStore.getBytes(uri)), "kept");
    return uri;
  }

  recordSave(capture: Capture) {
    this.savedCaptures.push(capture);
  }

  /** Until the returned function reports which were deleted, either outcome is acceptable for `ids`. */
  recordDeleteStart(ids: string[]) {
    const captures = selectCapturesByIds(this.store.getState(), ids);
    const keptCaptures = captures.filter(({ sha256 }) => this.expectationByHash.get(sha256) === "kept");
    for (const { sha256 } of captures) this.expectationByHash.set(sha256, "deleting");
    return (deletedIds: string[]) => {
      for (const { sha256 } of keptCaptures) this.expectationByHash.set(sha256, "kept");
      for (const { id, sha256 } of captures) {
        if (deletedIds.includes(id)) this.expectationByHash.set(sha256, "deleted");
      }
    };
  }
}
