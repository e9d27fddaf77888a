import type { Capture, Preset, Project } from "../types/records";
import { parseNumberInput } from "./numbers";
import { normalizeSearchText } from "./text";

/** A shorter word would match unrelated hashes by chance. */
const MIN_HASH_PREFIX_LENGTH = 4;
/** The start of a hash as the app displays it, in groups of eight digits. */
const GROUPED_HASH_PATTERN = /^([0-9a-f]{8} )+[0-9a-f]{1,8}$/;

/** Returns the captures that match every word of `query`, in their order. */
export type CaptureSearch = (captures: readonly Capture[], query: string) => readonly Capture[];

/** Unicode normalization is slow on Hermes, and ASCII text does not need it. */
function normalizeText(text: string): string {
  return /[^ -~\n]/.test(text) ? normalizeSearchText(text) : text.toLowerCase();
}

/** Numbers are stored with a decimal point, so "1,5" also has to find "1.5". */
function replaceDecimalComma(word: string): string {
  return word.replace(/(\d),(\d)/, "$1.$2");
}

/** Returns the other forms in which a number field may have stored `word`: "2.5" for "2.50". */
function listStoredNumbers(word: string): string[] {
  return [".", ","]
    .map((decimalSeparator) => parseNumberInput(word, decimalSeparator))
    .filter((number): number is string => number !== null && number !== word);
}

function filterByGroupedHash(captures: readonly Capture[], text: string): readonly Capture[] {
  if (!GROUPED_HASH_PATTERN.test(text)) return [];
  const prefix = text.replace(/ /g, "");
  return captures.filter(({ sha256 }) => sha256.startsWith(prefix));
}

/**
 * Searches the note, field values, project, preset and file name, and the start of the hash. The returned
 * function normalizes each record once, so keep it for as long as `projects` and `presets` are unchanged.
 */
export function createCaptureSearch(projects: readonly Project[], presets: readonly Preset[]): CaptureSearch {
  const namesById = new Map<string | null, string>(
    [...projects, ...presets].map(({ id, name }) => [id, normalizeText(name)]),
  );
  // A plain object, because a Map or WeakMap lookup takes three times as long on Hermes.
  const cacheById: Record<string, { capture: Capture; text: string }> = {};

  function getSearchText(capture: Capture): string {
    const cached = cacheById[capture.id];
    if (cached?.capture === capture) return cached.text;
    const { note, fieldValues, projectId, presetId, presetName, fileName } = capture;
    const typedText = normalizeText([note, ...Object.values(fieldValues)].join(" "));
    const presetText = namesById.get(presetId) ?? normalizeText(presetName ?? "");
    // A file name is always ASCII.
    const text = [typedText, namesById.get(projectId), presetText, fileName.toLowerCase()].join(" ");
    cacheById[capture.id] = { capture, text };
    return text;
  }

  function filterByWord(captures: readonly Capture[], word: string): readonly Capture[] {
    const numberWord = replaceDecimalComma(word);
    const storedNumbers = listStoredNumbers(word);
    const canBeHash = word.length >= MIN_HASH_PREFIX_LENGTH && /^[0-9a-f]+$/.test(word);
    return captures.filter((capture) => {
      const text = getSearchText(capture);
      return (
        text.includes(word) ||
        (numberWord !== word && text.includes(numberWord)) ||
        (storedNumbers.length > 0 &&
          Object.values(capture.fieldValues).some((value) => storedNumbers.includes(value))) ||
        (canBeHash && capture.sha256.startsWith(word))
      );
    });
  }

  return (captures, query) => {
    const text = normalizeSearchText(query);
    const hashMatches = filterByGroupedHash(captures, text);
    return hashMatches.length > 0
      ? hashMatches
      : text.split(" ").filter(Boolean).reduce(filterByWord, captures);
  };
}
