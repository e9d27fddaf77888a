/** "12,000" */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 photo", "12,000 photos" */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${count === 1 ? noun : `${noun}s`}`;
}

/** "820 KB", "4.9 MB", "164 MB", "3.9 GB". Decimal units, as the phone's own storage settings show them. */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) return `${Math.round(sizeBytes / 1e3)} KB`;
  if (sizeBytes < 9_950_000) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  if (sizeBytes < 999_500_000) return `${Math.round(sizeBytes / 1e6)} MB`;
  return `${(sizeBytes / 1e9).toFixed(1)} GB`;
}

/** "0:24", "72:05" */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

/** Returns the form in which names are compared: trimmed, single-spaced, Unicode-normalized and lowercase. */
export function normalizeName(name: string): string {
  return name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();
}

export function trimToNull(text: string | null): string | null {
  return text?.trim() || null;
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
};

/** Returns the form in which text is searched: `normalizeName`, without accents and with straight quotes. */
export function normalizeSearchText(text: string): string {
  return normalizeName(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .replace(/[łøđıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Returns a message for the user if `text`, once trimmed, is longer than `maxLength`. */
export function getLengthError(text: string, maxLength: number): string | null {
  return text.trim().length > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}
