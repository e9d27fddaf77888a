import { parseScenarios } from "../../dev/scenarios";

test("returns no scenario without the parameter", () => {
  expect(parseScenarios("")).toEqual([]);
});

test("returns the same list regardless of order, case and spaces", () => {
  expect(parseScenarios("?scenario=Low-Storage, empty")).toEqual(["empty", "low-storage"]);
});

test("names an unknown scenario in its error", () => {
  expect(() => parseScenarios("?scenario=empty,emtpy")).toThrow('Unknown scenario "emtpy"');
});
