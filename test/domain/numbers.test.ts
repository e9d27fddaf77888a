import fc from "fast-check";

import { formatFieldInput, parseFieldInput } from "../../domain/fieldInput";
import { formatNumberInput, parseNumberInput } from "../../domain/numbers";

describe.each([".", ","])("with the decimal separator %p", (separator) => {
  test.each([
    ["12", "12"],
    ["1,5", "1.5"],
    ["1.5", "1.5"],
    [",5", "0.5"],
    ["5.", "5"],
    ["0,250", "0.25"],
    ["1234,567", "1234.567"],
    ["007", "7"],
    ["-3,5", "-3.5"],
    ["−3", "-3"],
    ["- 3", "-3"],
    ["+3", "3"],
    ["-0", "0"],
    ["  42 ", "42"],
    ["1 200", "1200"],
    ["1\u202f200,5", "1200.5"],
    ["1’200.5", "1200.5"],
    ["1,200.5", "1200.5"],
    ["1.200,5", "1200.5"],
    ["1,200.125", "1200.125"],
    ["1,200,000", "1200000"],
    ["12,34,567", "1234567"],
    ["١٢٫٥", "12.5"],
    ["۱۹", "19"],
    ["१२०", "120"],
    ["１２．５", "12.5"],
    ["12345678901234567890123", "12345678901234567890123"],
  ])("%p is stored as %p", (text, expected) => {
    expect(parseNumberInput(text, separator)).toBe(expected);
  });

  test.each([
    "",
    " ",
    "-",
    ".",
    "12abc",
    "1,2,3",
    "1..2",
    "1 2",
    "1,200,5",
    "1,20.5",
    "--1",
    "1-",
    "1e3",
    "0x10",
    "Infinity",
    "2²",
    "1½",
  ])("%p is not a number", (text) => {
    expect(parseNumberInput(text, separator)).toBeNull();
  });

  test("a stored number is unchanged after it is shown in an input and saved again", () => {
    const storedNumbers = fc.integer({ min: -1e9, max: 1e9 }).map((value) => String(value / 1000));

    fc.assert(
      fc.property(storedNumbers, (stored) => {
        expect(parseNumberInput(formatNumberInput(stored, separator), separator)).toBe(stored);
      }),
      { seed: 1, examples: [["1.234"]] },
    );
  });
});

test.each([
  ["1,200", ".", "1200"],
  ["1,200", ",", "1.2"],
  ["1.200", ".", "1.2"],
  ["1.200", ",", "1200"],
])("%p with the decimal separator %p is %p", (text, separator, expected) => {
  expect(parseNumberInput(text, separator)).toBe(expected);
});

test("a number field's message gives an example in the phone's notation", () => {
  expect(parseFieldInput("number", "1,2,3", ",").error).toBe("Enter a number, such as 12 or 1,5.");
});

test("a blank number field has no value and no error", () => {
  expect(parseFieldInput("number", "  ", ".")).toEqual({ value: "", error: null });
});

test("a text field keeps text that looks like a number as typed", () => {
  expect(formatFieldInput("text", "1.5", ",")).toBe("1.5");
  expect(parseFieldInput("text", "1,50", ".").value).toBe("1,50");
});

test.each([
  [199, null],
  [200, null],
  [201, "Use 200 characters or fewer."],
])("a value of %i characters has the error %p", (length, expected) => {
  expect(parseFieldInput("text", "x".repeat(length), ".").error).toBe(expected);
});
