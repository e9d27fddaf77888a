const DIGIT_PATTERN = /\p{Nd}/u;
/** Thousands in groups of three, or in the Indian style (12,34,567), with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([ ,.'])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Unicode encodes each script's digits as consecutive code points from 0 to 9. */
function toLatinDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

function normalizeCharacters(text: string): string {
  return text
    .replace(/\p{Nd}/gu, toLatinDigit)
    .replace(/[−–－]/g, "-")
    .replace(/[’٬]/g, "'")
    .replace(/．/g, ".")
    .replace(/，/g, ",")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the index of the decimal separator in `unsignedText`, or its length if it is an integer. */
function findDecimalIndex(unsignedText: string, decimalSeparator: string): number {
  const index = unsignedText.search(/[.,٫]\d*$/);
  if (index === -1) return unsignedText.length;
  const isOnlySeparator = unsignedText.search(/\D/) === index;
  // "1,200" can be read both ways, so the locale decides.
  if (isOnlySeparator && unsignedText[index] === decimalSeparator) return index;
  return GROUPED_INTEGER_PATTERN.test(unsignedText) ? unsignedText.length : index;
}

/**
 * Returns the number in `text` in its stored form ("-1200.5"), or null if `text` is not a number. Works on the
 * digits as text, so a long meter reading loses no precision.
 */
export function parseNumberInput(text: string, decimalSeparator: string): string | null {
  const normalizedText = normalizeCharacters(text);
  const unsignedText = normalizedText.replace(/^[+-] ?/, "");
  const decimalIndex = findDecimalIndex(unsignedText, decimalSeparator);
  const integerText = unsignedText.slice(0, decimalIndex);
  const fractionText = unsignedText.slice(decimalIndex + 1);
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integerText)?.[1];
  const isIntegerValid = groupSeparator
    ? groupSeparator !== unsignedText[decimalIndex]
    : /^\d*$/.test(integerText);
  if (!isIntegerValid || integerText + fractionText === "") return null;

  const integerDigits = integerText.replace(/\D/g, "").replace(/^0+/, "") || "0";
  const fractionDigits = fractionText.replace(/0+$/, "");
  const magnitude = fractionDigits === "" ? integerDigits : `${integerDigits}.${fractionDigits}`;
  return normalizedText.startsWith("-") && magnitude !== "0" ? `-${magnitude}` : magnitude;
}

/** Returns a stored number as input text. Without it, a comma locale would parse a stored 1.234 as 1234. */
export function formatNumberInput(storedValue: string, decimalSeparator: string): string {
  return /^-?\d+\.\d+$/.test(storedValue) ? storedValue.replace(".", decimalSeparator) : storedValue;
}
