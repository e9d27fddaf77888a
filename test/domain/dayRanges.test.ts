import { formatDayRange, listQuickRanges } from "../../domain/dayRanges";

test("the quick ranges end today, and cross the turn of the year", () => {
  expect(listQuickRanges("2027-01-03")).toEqual([
    { label: "Today", firstDay: "2027-01-03", lastDay: "2027-01-03" },
    { label: "Yesterday", firstDay: "2027-01-02", lastDay: "2027-01-02" },
    { label: "Last 7 days", firstDay: "2026-12-28", lastDay: "2027-01-03" },
    { label: "Last 30 days", firstDay: "2026-12-05", lastDay: "2027-01-03" },
    { label: "Last month", firstDay: "2026-12-01", lastDay: "2026-12-31" },
    { label: "This year", firstDay: "2027-01-01", lastDay: "2027-01-03" },
  ]);
});

test("Last month ends on a leap day", () => {
  expect(listQuickRanges("2028-03-31")).toContainEqual({
    label: "Last month",
    firstDay: "2028-02-01",
    lastDay: "2028-02-29",
  });
});

test("a range is shown in the user's date format, and one day only once", () => {
  expect(formatDayRange({ firstDay: "2027-01-04", lastDay: "2027-01-08" }, "dd/MM/yyyy")).toBe(
    "04/01/2027 – 08/01/2027",
  );
  expect(formatDayRange({ firstDay: "2027-01-04", lastDay: "2027-01-04" }, "MMM d, yyyy")).toBe(
    "Jan 4, 2027",
  );
});
