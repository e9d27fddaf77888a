import type { Capture, CaptureDraft, RetiredSeq } from "../types/records";
import { createUniqueFileName } from "./fileNames";
import { getDay } from "./timestamps";

type SeqScope = Pick<CaptureDraft, "projectId" | "takenAt">;

/** `seq` counts per project and day. */
export function getSeqKey({ projectId, takenAt }: SeqScope): string {
  return `${projectId ?? "unassigned"}/${getDay(takenAt)}`;
}

/** Identifies one `seq` value across the library. */
export function getSeqId(scope: SeqScope, seq: number): string {
  return `${getSeqKey(scope)}/${seq}`;
}

/** The file names and `seq` values in use, so that naming a capture does not scan the library. */
export class NameIndex {
  private readonly lowercaseFileNames = new Set<string>();
  private readonly highestSeqByKey = new Map<string, number>();
  private readonly allocatedSeqIds = new Set<string>();

  /** Returns the captures whose file name an earlier one in `captures` already has. */
  load(captures: readonly Capture[], retiredSeqs: readonly RetiredSeq[]): Capture[] {
    const clashingCaptures: Capture[] = [];
    for (const { id, seq } of retiredSeqs) this.reserveSeq(id, seq);
    for (const capture of captures) {
      const nameCount = this.lowercaseFileNames.size;
      this.lowercaseFileNames.add(capture.fileName.toLowerCase());
      if (this.lowercaseFileNames.size === nameCount) clashingCaptures.push(capture);
      this.reserveSeq(getSeqKey(capture), capture.seq);
    }
    return clashingCaptures;
  }

  getNextSeq(scope: SeqScope): number {
    return (this.highestSeqByKey.get(getSeqKey(scope)) ?? 0) + 1;
  }

  allocateSeq(scope: SeqScope): number {
    const seq = this.getNextSeq(scope);
    this.reserveSeq(getSeqKey(scope), seq);
    this.allocatedSeqIds.add(getSeqId(scope, seq));
    return seq;
  }

  /** Whether `allocateSeq` has returned `seq`, possibly for a capture that has no record yet. */
  hasAllocatedSeq(scope: SeqScope, seq: number): boolean {
    return this.allocatedSeqIds.has(getSeqId(scope, seq));
  }

  /** Ensures that later allocations under `seqKey` are greater than `seq`. */
  reserveSeq(seqKey: string, seq: number): void {
    if (seq > (this.highestSeqByKey.get(seqKey) ?? 0)) this.highestSeqByKey.set(seqKey, seq);
  }

  hasFileName(fileName: string): boolean {
    return this.lowercaseFileNames.has(fileName.toLowerCase());
  }

  allocateFileName(text: string, extension: string): string {
    const fileName = createUniqueFileName(text, extension, (candidate) => this.hasFileName(candidate));
    this.lowercaseFileNames.add(fileName.toLowerCase());
    return fileName;
  }

  releaseFileName(fileName: string): void {
    this.lowercaseFileNames.delete(fileName.toLowerCase());
  }
}
