import { createStagedFileName } from "../../domain/sharing";
import { buildCapture } from "../support/builders";

test("stamped copies whose names clash once truncated get a clash suffix", () => {
  const capture = buildCapture({ fileName: `${"a".repeat(100)}.jpg` });
  const takenNames = new Set([`${"a".repeat(92)}_stamped.jpg`]);

  expect(createStagedFileName(capture, "stamped", takenNames)).toBe(`${"a".repeat(90)}_2_stamped.jpg`);
});
