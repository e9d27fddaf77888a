import { applyVerification } from "../domain/integrity";
import { listContainedPairs } from "../domain/pairs";
import { NO_PROJECT_LABEL } from "../domain/projects";
import { COVER_SHARE_COUNT, getImageBudgetBytes, ImageBudget } from "../domain/report/imageBudget";
import { chooseCoverCapture, sortForReport } from "../domain/report/selection";
import { getStampContent, type StampNames } from "../domain/stamp";
import { createTimestamp, type TimeFormat } from "../domain/timestamps";
import type { DeviceServices } from "../types/device";
import type { Capture, ComparePair, StampField, Verification } from "../types/records";
import type { Report, ReportEntry, ReportOptions, ReportPair } from "../types/report";
import type { TaskOptions } from "../types/tasks";
import { assertNotAborted, rejectOnAbort } from "./abortSignals";
import { verifyCapture } from "./integrityService";
import { createReportImage } from "./reportImageService";
import { runForEach, tryOperation } from "./tasks";
import { createTemporaryDirectoryUri } from "./temporaryFileService";

interface ReportSource {
  captures: readonly Capture[];
  /** May include pairs of other captures. */
  pairs: readonly ComparePair[];
  options: ReportOptions;
  stampFields: readonly StampField[];
  timeFormat: TimeFormat;
  getNames: (capture: Capture) => StampNames;
  onVerified: (verification: Verification) => void;
}

interface ImageContext {
  budget: ImageBudget;
  workDirectoryUri: string;
}

async function createEntries(
  device: DeviceServices,
  source: ReportSource,
  { budget, workDirectoryUri }: ImageContext,
  taskOptions: TaskOptions,
): Promise<Pick<Report, "entries" | "skippedCaptures">> {
  const hasSeveralProjects = new Set(source.captures.map(({ projectId }) => projectId)).size > 1;
  const entries: ReportEntry[] = [];
  const skippedCaptures: Capture[] = [];

  await runForEach(device.clock, sortForReport(source.captures), taskOptions, async (storedCapture) => {
    const verification = await rejectOnAbort(verifyCapture(device, storedCapture), taskOptions.signal);
    source.onVerified(verification);
    const capture = applyVerification(storedCapture, verification);
    const names = source.getNames(capture);
    const stampContent = getStampContent(capture, names, source.stampFields, source.timeFormat);
    const request = { capture, stampContent, maxBytes: budget.getShareBytes(), workDirectoryUri };
    const image = verification.result === "missing" ? null : await createReportImage(device, request);

    const pairs = source.pairs.filter(
      ({ beforeId, afterId }) => beforeId === capture.id || afterId === capture.id,
    );
    budget.spendShares(1 + pairs.length, image?.sizeBytes ?? 0);
    if (image === null) {
      skippedCaptures.push(capture);
      return;
    }
    const projectName = hasSeveralProjects ? (names.projectName ?? NO_PROJECT_LABEL) : null;
    entries.push({ capture, number: entries.length + 1, image, projectName, presetName: names.presetName });
  });
  return { entries, skippedCaptures };
}

async function createCover(
  device: DeviceServices,
  entries: readonly ReportEntry[],
  { hasCover, coverCaptureId }: ReportOptions,
  { budget, workDirectoryUri }: ImageContext,
): Promise<Report["cover"]> {
  const captures = entries.map((entry) => entry.capture);
  const capture = hasCover ? chooseCoverCapture(captures, coverCaptureId) : null;
  if (capture === null) return null;
  // The cover crops the photo, which would cut through a stamp.
  const maxBytes = COVER_SHARE_COUNT * budget.getShareBytes();
  const image = await createReportImage(device, { capture, stampContent: null, maxBytes, workDirectoryUri });
  return image && { capture, image };
}

function resolvePairs(pairs: readonly ComparePair[], entries: readonly ReportEntry[]): ReportPair[] {
  const entriesById = new Map(entries.map((entry) => [entry.capture.id, entry]));
  return pairs
    .flatMap(({ title, beforeId, afterId }) => {
      const before = entriesById.get(beforeId);
      const after = entriesById.get(afterId);
      return before && after ? [{ title, before, after }] : [];
    })
    .sort((a, b) => a.after.number - b.after.number);
}

/**
 * Verifies each original and makes its image, one at a time. An original that is missing or does not decode
 * is skipped. Rejects on abort, and leaves no file in any case.
 */
export async function prepareReport(
  device: DeviceServices,
  source: ReportSource,
  taskOptions: TaskOptions,
): Promise<Report> {
  const { captures, options, timeFormat } = source;
  const pairs = options.hasPairs ? listContainedPairs(source.pairs, captures) : [];
  const shareCount = captures.length + 2 * pairs.length + (options.hasCover ? COVER_SHARE_COUNT : 0);
  const context = {
    budget: new ImageBudget(getImageBudgetBytes(device.printer.maxHtmlBytes), shareCount),
    workDirectoryUri: createTemporaryDirectoryUri(device),
  };
  try {
    const { entries, skippedCaptures } = await createEntries(
      device,
      { ...source, pairs },
      context,
      taskOptions,
    );
    assertNotAborted(taskOptions.signal);
    return {
      options,
      timeFormat,
      entries,
      skippedCaptures,
      createdAt: createTimestamp(device.clock),
      hasLocation: source.stampFields.includes("location"),
      cover: await createCover(device, entries, options, context),
      pairs: resolvePairs(pairs, entries),
    };
  } finally {
    await tryOperation(device.fileStore.remove(context.workDirectoryUri));
  }
}
