import { parsePart } from "../domain/archive/parts";
import { resolveFileNameClash } from "../domain/fileNames";
import type { DeviceServices, PickedDirectory } from "../types/device";
import type { ExportFile } from "../types/export";
import type { ExportJob, ExportType } from "../types/records";
import type { TaskOptions } from "../types/tasks";
import { runForEach, tryOperation } from "./tasks";

const EXPORTS_DIRECTORY = "exports/";

export const EXPORT_MIME_TYPES: Record<ExportType, string> = {
  pdf: "application/pdf",
  zip: "application/zip",
};

interface DirectorySaveResult {
  /** The names in the directory, with any clash suffix. */
  savedNames: string[];
  failedFiles: ExportFile[];
}

export function getExportsDirectoryUri({ fileStore }: DeviceServices): string {
  return fileStore.cacheDirectory + EXPORTS_DIRECTORY;
}

/** Relative to the cache directory, as `ExportJob.outputUri` is. */
export function getJobDirectoryPath(jobId: string): string {
  return `${EXPORTS_DIRECTORY}${jobId}/`;
}

export function getJobDirectoryUri({ fileStore }: DeviceServices, jobId: string): string {
  return fileStore.cacheDirectory + getJobDirectoryPath(jobId);
}

/** Resolves with no files if any part is gone: the system may clear the cache directory at any time. */
export async function listJobFiles(device: DeviceServices, job: ExportJob): Promise<ExportFile[]> {
  const directoryUri = getJobDirectoryUri(device, job.id);
  const files: ExportFile[] = [];
  const fileNames = await device.fileStore.listDirectory(directoryUri);
  for (const fileName of fileNames.sort((a, b) => parsePart(a).partNumber - parsePart(b).partNumber)) {
    const uri = directoryUri + fileName;
    const info = await device.fileStore.getInfo(uri);
    if (info) files.push({ uri, fileName, mimeType: EXPORT_MIME_TYPES[job.type], sizeBytes: info.sizeBytes });
  }
  return files.every(({ fileName }) => parsePart(fileName).partCount === files.length) ? files : [];
}

/** The directory takes a file under its own name. Renaming it for the copy needs no space, unlike staging it. */
async function copyUnderName(
  { fileStore }: DeviceServices,
  directory: PickedDirectory,
  file: ExportFile,
  fileName: string,
): Promise<void> {
  if (fileName === file.fileName) return directory.copyFile(file.uri);
  const renamedUri = file.uri.slice(0, -file.fileName.length) + fileName;
  await fileStore.move(file.uri, renamedUri);
  try {
    await directory.copyFile(renamedUri);
  } finally {
    await fileStore.move(renamedUri, file.uri);
  }
}

/** Copies the files without replacing any: a name in use gets a suffix. If cancelled, resolves with the results so far. */
export async function saveToDirectory(
  device: DeviceServices,
  directory: PickedDirectory,
  files: readonly ExportFile[],
  taskOptions: TaskOptions,
): Promise<DirectorySaveResult> {
  const takenNames = new Set((await directory.listNames()).map((name) => name.toLowerCase()));
  const result: DirectorySaveResult = { savedNames: [], failedFiles: [] };
  await runForEach(device.clock, files, taskOptions, async (file) => {
    const fileName = resolveFileNameClash(file.fileName, (name) => takenNames.has(name.toLowerCase()));
    if (await tryOperation(copyUnderName(device, directory, file, fileName)))
      result.savedNames.push(fileName);
    else result.failedFiles.push(file);
  });
  return result;
}
