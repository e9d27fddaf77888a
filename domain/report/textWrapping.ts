/**
 * The printer cannot report a layout, so the report breaks its own lines, from upper bounds on the glyph
 * widths of IBM Plex Sans and the phones' fallback fonts. The height of every text is then known.
 */

const CJK = "\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFFEF";
/** The combining marks and variation selectors that follow a CJK character. */
const MARKS = "[\\u0300-\\u036F\\u3099\\u309A\\uFE00-\\uFE0F\\u{E0100}-\\u{E01EF}]";

/** Widths in em. The first match applies. */
const WIDTH_CLASSES: readonly (readonly [RegExp, number])[] = [
  [/[\p{Mn}\u200B-\u200F]/u, 0],
  [/[ .,:;'’!ijl]/, 0.32],
  [/[frtI()[\]-]/, 0.43],
  [/[mwMW%@—…æœжмфшщъыюљњφψω]/, 1],
  [/[A-Z&#ß]/, 0.73],
  [/[ -~·±−–°“”]/, 0.61],
  [/[а-яα-ωøłđı]/, 0.67],
  [/[\u0633-\u0636]/, 1.3],
  [/[\u0590-\u06FF\u0E00-\u0E7F]/, 0.72],
  [new RegExp(`[${CJK}\\uAC00-\\uD7AF]`), 1.02],
  // Whole words or phrases in one character.
  [/[\u2E3A\u2E3B\uFDF0-\uFDFD\u{12000}-\u{1254F}]/u, 8],
];
const DEFAULT_WIDTH_EM = 1.4;

/** A line may break after a space, a hyphen, or a CJK character with its closing punctuation. */
const WORD = new RegExp(`[${CJK}]${MARKS}*[、。，！？：；）」』]* *|[^ ${CJK}][^ ${CJK}-]*-* *| +`, "gu");

/** A character with its combining marks, skin tone and joined emoji, or a flag. */
const CLUSTER = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D.){0,8}/gu;

const widthsByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    // An accented letter is as wide as its base letter.
    const baseCharacter = character.normalize("NFD").replace(/[\u0300-\u036F]+$/, "") || character;
    width = WIDTH_CLASSES.find(([pattern]) => pattern.test(baseCharacter))?.[1] ?? DEFAULT_WIDTH_EM;
    widthsByCharacter.set(character, width);
  }
  return width;
}

export function measureWidthEm(text: string): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const pieces = (paragraph.match(WORD) ?? []).flatMap((word) =>
    measureWidthEm(word.trimEnd()) > maxWidthEm ? (word.match(CLUSTER) ?? []) : [word],
  );
  const lines: string[] = [];
  let line = "";
  let lineWidthEm = 0;
  for (const piece of pieces) {
    const visibleWidthEm = measureWidthEm(piece.trimEnd());
    if (line !== "" && visibleWidthEm > 0 && lineWidthEm + visibleWidthEm > maxWidthEm) {
      lines.push(line.trimEnd());
      line = "";
      lineWidthEm = 0;
    }
    line += piece;
    lineWidthEm += measureWidthEm(piece);
  }
  return [...lines, line.trimEnd()];
}

/** Returns the lines of `text`, each at most `maxWidthEm` wide. Consecutive blank lines become one. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/(?!\n)[\s\p{Cc}]/gu, " ")
    .replace(/ {2,}/g, " ")
    .replace(/\n\s*\n/g, "\n\n")
    .trim()
    .split("\n")
    .flatMap((paragraph) => wrapParagraph(paragraph.trim(), maxWidthEm));
}
