import type { Capture, CaptureDraft, RetiredSeq } from "../types/records";
import { createUniqueFileName } from "./fileNames";
import { getDay } from "./timestamps";

type SeqScope = Pick<CaptureDraft, "projectId" | "takenAt">;

/** `seq` counts per project and day. */
export function getSeqKey({ projectId, takenAt }: SeqScope): string {
  return `${projectId ?? "unassigned"}/${getDay(takenAt)}`;
}

/** The file names and `seq` values in use, so that naming a capture does not scan the library. */
export class NameIndex {
  private readonly lowercaseFileNames = new Set<string>();
  private readonly highestSeqByKey = new Map<string, number>();

  load(captures: readonly Capture[], retiredSeqs: readonly RetiredSeq[]): void {
    for (const { id, seq } of retiredSeqs) this.reserveSeq(id, seq);
    for (const capture of captures) {
      this.lowercaseFileNames.add(capture.fileName.toLowerCase());
      this.reserveSeq(getSeqKey(capture), capture.seq);
    }
  }

  getNextSeq(scope: SeqScope): number {
    return (this.highestSeqByKey.get(getSeqKey(scope)) ?? 0) + 1;
  }

  allocateSeq(scope: SeqScope): number {
    const seq = this.getNextSeq(scope);
    this.reserveSeq(getSeqKey(scope), seq);
    return seq;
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
