import { createPartFileName, parsePart, planParts } from "../../domain/archive/parts";
import { buildCapture } from "../support/builders";

const MAX_PART_BYTES = 3_900_000_000;
const capture = buildCapture();

function planSizes(sizes: number[]) {
  return planParts(sizes.map((fileSizeBytes) => ({ capture, fileSizeBytes })));
}

test.each([
  [-1, 1],
  [0, 1],
  [1, 2],
])("an archive of 3.9 GB and %i bytes has %i part(s)", (excessBytes, expectedPartCount) => {
  const overheadBytes = planSizes([0, 0])[0].estimatedBytes;

  const parts = planSizes([2e9, MAX_PART_BYTES - 2e9 - overheadBytes + excessBytes]);

  expect(parts).toHaveLength(expectedPartCount);
});

test.each([
  [1999, [1999]],
  [2000, [2000]],
  [2001, [2000, 1]],
])("%i small files are divided into parts of %j", (fileCount, expectedCounts) => {
  const parts = planSizes(Array(fileCount).fill(1));

  expect(parts.map(({ items }) => items.length)).toEqual(expectedCounts);
});

test("parts keep the order of the files", () => {
  const parts = planSizes([2e9, 1e9, 1.5e9, 1, 2e9, 2e9]);

  expect(parts.map(({ items }) => items.map(({ fileSizeBytes }) => fileSizeBytes))).toEqual([
    [2e9, 1e9],
    [1.5e9, 1, 2e9],
    [2e9],
  ]);
});

test.each([
  ["Kitchen Remodel", 1, 1, "Kitchen-Remodel_20270108.zip"],
  ["../Deck", 2, 3, "---Deck_20270108_part2-of-3.zip"],
  [null, 1, 1, "Captures_20270108.zip"],
])("names the archive of project %j, part %i of %i", (projectName, partNumber, partCount, expectedName) => {
  expect(createPartFileName(projectName, "2027-01-08", partNumber, partCount)).toBe(expectedName);
});

test("the longest project name leaves the part number within 100 characters", () => {
  const fileName = createPartFileName("x".repeat(80), "2027-01-08", 11, 12);

  expect(fileName.length - ".zip".length).toBeLessThanOrEqual(100);
  expect(parsePart(fileName)).toEqual({ partNumber: 11, partCount: 12 });
});
