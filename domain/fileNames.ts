import { MAX_FILE_NAME_LENGTH } from "../constants/limits";

/** Windows cannot extract a file with one of these base names. */
const RESERVED_BASE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Replaces each character outside `[A-Za-z0-9-_]` with "-". */
export function sanitizeBaseName(text: string): string {
  return text.normalize("NFC").replace(/[^A-Za-z0-9_-]/gu, "-");
}

/** Returns the lowercase extension of a name or URI, without the dot. */
export function getExtension(fileName: string): string {
  return fileName.slice(fileName.lastIndexOf(".") + 1).toLowerCase();
}

export function getBaseName(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf("."));
}

/**
 * Returns a valid file name for `text`, with the first clash suffix (`_2`, `_3`, ...) that is not taken.
 * `ending` follows the clash suffix, and is never truncated.
 */
export function createUniqueFileName(
  text: string,
  extension: string,
  isTaken: (fileName: string) => boolean = () => false,
  ending = "",
): string {
  const sanitizedText = sanitizeBaseName(text);
  for (let clashNumber = 1; ; clashNumber += 1) {
    const suffix = (clashNumber === 1 ? "" : `_${clashNumber}`) + ending;
    const baseName = sanitizedText.slice(0, MAX_FILE_NAME_LENGTH - suffix.length) + suffix;
    const fileName = `${baseName}.${extension}`;
    if (!isTaken(fileName) && !RESERVED_BASE_NAME.test(baseName)) return fileName;
  }
}

/** Returns `fileName` with the first clash suffix, if any, that makes it free. */
export function resolveFileNameClash(fileName: string, isTaken: (fileName: string) => boolean): string {
  return createUniqueFileName(getBaseName(fileName), getExtension(fileName), isTaken);
}
