import fc from "fast-check";

import { measureWidthEm, wrapText } from "../../../domain/report/textWrapping";

test("breaks between words", () => {
  expect(wrapText("aaaa bbbb cccc", 6)).toEqual(["aaaa bbbb", "cccc"]);
});

test("keeps line breaks, and reduces consecutive blank lines to one", () => {
  expect(wrapText("one\r\ntwo\n\n \n\nthree\n", 50)).toEqual(["one", "two", "", "three"]);
});

test("breaks a word that is wider than the line", () => {
  expect(wrapText("W".repeat(12), 5)).toEqual(["WWWWW", "WWWWW", "WW"]);
});

test("keeps a minus sign with its number", () => {
  expect(wrapText("WWWW -120", 5)).toEqual(["WWWW", "-120"]);
});

test("breaks between Chinese characters, but not before their punctuation", () => {
  expect(wrapText("厨房完工。请查", 4.2)).toEqual(["厨房完", "工。请查"]);
});

test("does not break inside an emoji sequence", () => {
  expect(wrapText("👷🏽‍♀️".repeat(3), 5)).toEqual(["👷🏽‍♀️", "👷🏽‍♀️", "👷🏽‍♀️"]);
});

test("measures an accented letter like its base letter", () => {
  expect(measureWidthEm("śćÉ")).toBe(measureWidthEm("scE"));
});

test("keeps every visible character, in order", () => {
  const removeSpacing = (text) => text.replace(/[\s\p{Cc}]/gu, "");
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 300, size: "max" }), (text) => {
      expect(removeSpacing(wrapText(text, 10).join(""))).toBe(removeSpacing(text));
    }),
  );
});

test("makes no line wider than the limit", () => {
  const unit = fc.constantFrom(..."Wi- \n厨。سé");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: "max" }), (text) => {
      expect(Math.max(...wrapText(text, 10).map(measureWidthEm))).toBeLessThan(10.001);
    }),
  );
});
