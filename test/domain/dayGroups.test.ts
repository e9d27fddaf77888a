import { groupByDay } from "../../domain/dayGroups";

test("gives each day one group when time zones interleave its captures", () => {
  const capturesNewestFirst = [
    { id: "honolulu", takenAt: "2027-01-08T20:00:00.000-10:00" },
    { id: "sydney-morning", takenAt: "2027-01-09T07:00:00.000+11:00" },
    { id: "sydney-evening", takenAt: "2027-01-08T18:00:00.000+11:00" },
  ];

  expect(groupByDay(capturesNewestFirst)).toEqual([
    { day: "2027-01-09", captureIds: ["sydney-morning"] },
    { day: "2027-01-08", captureIds: ["honolulu", "sydney-evening"] },
  ]);
});
