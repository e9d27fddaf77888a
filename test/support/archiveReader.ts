import { buffer } from "node:stream/consumers";

import { parse } from "csv-parse/sync";
import { fromBuffer, type Entry, type ZipFile } from "yauzl";

function readEntry(zipFile: ZipFile, entry: Entry) {
  return new Promise<Buffer>((resolve, reject) =>
    zipFile.openReadStream(entry, (error, stream) => (error ? reject(error) : resolve(buffer(stream)))),
  );
}

function readEntries(zipBytes: Uint8Array) {
  return new Promise<{ zipFile: ZipFile; entries: Entry[] }>((resolve, reject) =>
    fromBuffer(Buffer.from(zipBytes), (error, zipFile) => {
      if (error) return reject(error);
      const entries: Entry[] = [];
      zipFile.on("entry", (entry) => entries.push(entry));
      zipFile.on("error", reject);
      zipFile.on("end", () => resolve({ zipFile, entries }));
    }),
  );
}

export function parseCsv(content: string | Buffer): Record<string, string>[] {
  return parse(content, { bom: true, columns: true, record_delimiter: "\r\n" });
}

/** Reads an archive with yauzl and csv-parse, which share no code with the libraries that write it. */
export async function readArchive(zipBytes: Uint8Array) {
  const { zipFile, entries } = await readEntries(zipBytes);
  const contents: Record<string, Buffer> = {};
  for (const entry of entries) contents[entry.fileName] = await readEntry(zipFile, entry);
  return {
    entries,
    entryNames: entries.map(({ fileName }) => fileName),
    contents,
    json: JSON.parse(contents["captures.json"].toString()),
    csvRows: parseCsv(contents["captures.csv"]),
  };
}
