import { createFakeClock } from "../../dev/fakes/fakeClock";
import { createTimestamp, formatDayHeading, formatFullTimestamp, formatTime } from "../../domain/timestamps";

const US_FORMAT = { dateFormat: "MMM d, yyyy", uses24HourClock: false } as const;

test.each([
  [-480, "2027-01-08T16:09:07.000-08:00"],
  [0, "2027-01-09T00:09:07.000+00:00"],
  [345, "2027-01-09T05:54:07.000+05:45"],
  [-210, "2027-01-08T20:39:07.000-03:30"],
])("creates a timestamp at a UTC offset of %i minutes", (utcOffsetMinutes, expected) => {
  const clock = createFakeClock({ nowMs: Date.parse("2027-01-09T00:09:07Z"), utcOffsetMinutes });

  expect(createTimestamp(clock)).toBe(expected);
});

test.each([
  ["00:05", "12:05 AM"],
  ["11:59", "11:59 AM"],
  ["12:00", "12:00 PM"],
  ["23:30", "11:30 PM"],
])("formats %s as %s on a 12-hour clock", (time, expected) => {
  expect(formatTime(`2027-01-08T${time}:00.000-08:00`, US_FORMAT)).toBe(expected);
});

test("formats a full timestamp in the chosen date format and a 24-hour clock", () => {
  const text = formatFullTimestamp("2027-01-08T16:09:07.000-08:00", {
    dateFormat: "dd/MM/yyyy",
    uses24HourClock: true,
  });

  expect(text).toBe("08/01/2027, 16:09:07 UTC−08:00");
});

test.each([
  ["2027-01-01", "Today"],
  ["2026-12-31", "Yesterday"],
  ["2026-12-30", "Wed, Dec 30, 2026"],
])("the heading of %s on New Year's Day is %s", (day, expected) => {
  expect(formatDayHeading(day, "2027-01-01", "MMM d, yyyy")).toBe(expected);
});
