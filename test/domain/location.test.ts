import { formatLocation, getRecentFix } from "../../domain/location";
import { buildFix } from "../support/builders";

test.each([
  [119, true],
  [120, true],
  [121, false],
])("a fix aged %i s is used: %s", (ageSeconds, isUsed) => {
  const fix = buildFix({ fixAt: "2027-01-08T16:00:00.000-08:00" });

  const recentFix = getRecentFix(fix, Date.parse("2027-01-09T00:00:00Z") + ageSeconds * 1000);

  expect(recentFix).toBe(isUsed ? fix : null);
});

test("rounds the accuracy up", () => {
  expect(formatLocation(buildFix({ accuracyM: 4.2 }))).toBe("45.52306, −122.67648 ±5 m");
});

test("omits an unknown accuracy", () => {
  expect(formatLocation(buildFix({ accuracyM: null }))).toBe("45.52306, −122.67648");
});
