import { formatByteSize, formatCount, formatDuration } from "../../domain/text";

test.each([
  [1, "1 photo"],
  [2, "2 photos"],
  [1_200_000, "1,200,000 photos"],
])("formats a count of %i as %s", (count, expected) => {
  expect(formatCount(count, "photo")).toBe(expected);
});

test.each([
  [820_000, "820 KB"],
  [999_999, "1.0 MB"],
  [4_900_000, "4.9 MB"],
  [164_000_000, "164 MB"],
  [999_999_999, "1.0 GB"],
])("formats %i bytes as %s", (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});

test("carries a rounded second into the minutes of a duration", () => {
  expect(formatDuration(59_700)).toBe("1:00");
});
