const FORMAT_VERSION = 1;

/** The stored value was written by a later release, and must be left untouched. */
export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion ${formatVersion} is greater than the supported version ${FORMAT_VERSION}`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function serializeVersioned(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns the unchecked data, or undefined if `text` is corrupt. Throws NewerFormatError. */
export function parseVersioned(text: string): unknown {
  const { formatVersion, data } = (parseJson(text) ?? {}) as { formatVersion?: unknown; data?: unknown };
  if (typeof formatVersion === "number" && formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  return formatVersion === FORMAT_VERSION ? data : undefined;
}
