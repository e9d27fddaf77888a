import { MAX_TEMPLATE_LENGTH } from "../constants/limits";
import { getLengthError } from "./text";
import { formatCompactDay, getDay, getTimeOfDay } from "./timestamps";
import { getFieldKey } from "./workFields";

export interface TemplateValues {
  takenAt: string;
  projectName: string | null;
  presetName: string | null;
  fieldValues: Record<string, string>;
  seq: number;
}

interface BuiltInToken {
  text: string;
  label: string;
  /** A template must contain at least one token with this flag. */
  isDateOrSeq?: boolean;
  resolve: (values: TemplateValues) => string;
}

export interface TextSelection {
  start: number;
  end: number;
}

export const BUILT_IN_TOKENS: readonly BuiltInToken[] = [
  {
    text: "{date:YYYYMMDD}",
    label: "Date",
    isDateOrSeq: true,
    resolve: ({ takenAt }) => formatCompactDay(getDay(takenAt)),
  },
  { text: "{time:HHmmss}", label: "Time", resolve: ({ takenAt }) => getTimeOfDay(takenAt).replace(/:/g, "") },
  { text: "{project}", label: "Project", resolve: ({ projectName }) => projectName ?? "No-project" },
  { text: "{preset}", label: "Preset", resolve: ({ presetName }) => presetName ?? "" },
  { text: "{seq}", label: "Number", isDateOrSeq: true, resolve: ({ seq }) => String(seq) },
];

const TOKENS_BY_LOWERCASE_TEXT = new Map(BUILT_IN_TOKENS.map((token) => [token.text.toLowerCase(), token]));
const TOKEN_PATTERN = /\{[^{}]*\}/g;
/** Matches, in order of preference, a token, a token without its "}", and a token without its "{". */
const BRACE_PATTERN = /\{[^{}]*\}|\{[^{}_]*|[^{}_]*\}/g;

function findBuiltInToken(tokenText: string): BuiltInToken | undefined {
  return TOKENS_BY_LOWERCASE_TEXT.get(tokenText.replace(/\s/g, "").toLowerCase());
}

/** Returns the key in a `{field:key}` token, or null for any other token. */
function parseFieldKey(tokenText: string): string | null {
  const fieldName = /^\{\s*field\s*:\s*(\S.*)\}$/i.exec(tokenText)?.[1];
  return fieldName === undefined ? null : getFieldKey(fieldName);
}

export function formatFieldToken(key: string): string {
  return `{field:${key}}`;
}

export function listTemplateFieldKeys(template: string): string[] {
  return (template.match(TOKEN_PATTERN) ?? []).flatMap((tokenText) => parseFieldKey(tokenText) ?? []);
}

/** Replaces each token with its value. The result is not yet a valid file name. */
export function expandTemplate(template: string, values: TemplateValues): string {
  return template.replace(TOKEN_PATTERN, (tokenText) => {
    const fieldKey = parseFieldKey(tokenText);
    if (fieldKey !== null) return values.fieldValues[fieldKey] ?? "";
    return findBuiltInToken(tokenText)?.resolve(values) ?? tokenText;
  });
}

function getTokenError(tokenText: string): string | null {
  if (!tokenText.endsWith("}")) return `“${tokenText}” needs a closing }.`;
  if (!tokenText.startsWith("{")) return `“${tokenText}” needs an opening {.`;
  if (findBuiltInToken(tokenText) || parseFieldKey(tokenText) !== null) return null;
  return `“${tokenText}” isn’t something Chalkline can fill in. Remove it and use the buttons below.`;
}

/** Returns the message that blocks saving `template`, or null if it is valid. */
export function getTemplateError(template: string): string | null {
  const lengthError = getLengthError(template, MAX_TEMPLATE_LENGTH);
  if (lengthError !== null) return lengthError;
  const tokenTexts = template.match(BRACE_PATTERN) ?? [];
  const tokenError = tokenTexts.map(getTokenError).find((error) => error !== null);
  if (tokenError) return tokenError;
  const hasDateOrSeq = tokenTexts.some((tokenText) => findBuiltInToken(tokenText)?.isDateOrSeq);
  return hasDateOrSeq ? null : "Add Date or Number, so that your files can be told apart.";
}

function findEnclosingToken(template: string, index: number): TextSelection | undefined {
  return [...template.matchAll(TOKEN_PATTERN)]
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .find(({ start, end }) => start < index && index < end);
}

/**
 * Replaces `selection` with `tokenText`, without splitting a token, and adds "_" on each side that has no
 * separator. `cursorIndex` is the end of the inserted token.
 */
export function insertToken(
  template: string,
  selection: TextSelection,
  tokenText: string,
): { template: string; cursorIndex: number } {
  const end = findEnclosingToken(template, selection.end)?.end ?? selection.end;
  const start =
    selection.start === selection.end
      ? end
      : (findEnclosingToken(template, selection.start)?.start ?? selection.start);
  const prefix = template.slice(0, start).replace(/[^\s_-]$/, "$&_") + tokenText;
  const suffix = template.slice(end).replace(/^[^\s_-]/, "_$&");
  return { template: prefix + suffix, cursorIndex: prefix.length };
}
