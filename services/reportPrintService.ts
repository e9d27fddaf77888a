import pLimit, { type Limit } from "p-limit";

import { PAPER_SIZES } from "../domain/report/paper";
import { layOutReport, renderReportHtml } from "../domain/report/reportHtml";
import type { DeviceServices, Printer } from "../types/device";
import type { Report, ReportFonts } from "../types/report";
import { assertNotAborted, rejectOnAbort } from "./abortSignals";
import { tryOperation } from "./tasks";
import { createTemporaryDirectoryUri } from "./temporaryFileService";

/** Concurrent jobs hang the printer, and a cancelled job runs on until it ends or the printer times out. */
const jobQueuesByPrinter = new WeakMap<Printer, Limit>();

function getJobQueue(printer: Printer): Limit {
  const jobQueue = jobQueuesByPrinter.get(printer) ?? pLimit(1);
  jobQueuesByPrinter.set(printer, jobQueue);
  return jobQueue;
}

async function readFonts({ fontFiles }: DeviceServices): Promise<ReportFonts> {
  return {
    regular: await fontFiles.readBase64("regular"),
    semiBold: await fontFiles.readBase64("semiBold"),
    mono: await fontFiles.readBase64("mono"),
  };
}

/**
 * Writes the PDF to `destinationUri` and resolves with its page count. The printer cannot be cancelled: on
 * abort this rejects at once, and the job's file is removed when it appears.
 */
export async function printReport(
  device: DeviceServices,
  report: Report,
  destinationUri: string,
  signal: AbortSignal | undefined,
): Promise<number> {
  const { fileStore, printer } = device;
  const pages = layOutReport(report);
  const html = renderReportHtml(pages, report.options, await readFonts(device));
  const directoryUri = createTemporaryDirectoryUri(device);
  const printedUri = `${directoryUri}report.pdf`;

  const enqueueJob = getJobQueue(printer);
  const printing = enqueueJob(async () => {
    try {
      assertNotAborted(signal);
      await printer.printToFile(html, PAPER_SIZES[report.options.paper], printedUri);
      assertNotAborted(signal);
      await fileStore.move(printedUri, destinationUri);
      assertNotAborted(signal);
    } catch (error) {
      await tryOperation(fileStore.remove(destinationUri));
      throw error;
    } finally {
      await tryOperation(fileStore.remove(directoryUri));
    }
  });
  await rejectOnAbort(printing, signal);
  return pages.length;
}
