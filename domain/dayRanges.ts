import type { DateFormat } from "../types/records";
import { formatDay, subtractDays } from "./timestamps";

/** Both days are `YYYY-MM-DD` and are included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export interface QuickRange extends DayRange {
  label: string;
}

function getMonthStart(day: string): string {
  return `${day.slice(0, 8)}01`;
}

export function listQuickRanges(today: string): QuickRange[] {
  const yesterday = subtractDays(today, 1);
  const lastMonthEnd = subtractDays(getMonthStart(today), 1);
  return [
    { label: "Today", firstDay: today, lastDay: today },
    { label: "Yesterday", firstDay: yesterday, lastDay: yesterday },
    { label: "Last 7 days", firstDay: subtractDays(today, 6), lastDay: today },
    { label: "Last 30 days", firstDay: subtractDays(today, 29), lastDay: today },
    { label: "Last month", firstDay: getMonthStart(lastMonthEnd), lastDay: lastMonthEnd },
    { label: "This year", firstDay: `${today.slice(0, 4)}-01-01`, lastDay: today },
  ];
}

/** "Jan 4, 2027 – Jan 8, 2027", or one date for a range of one day. */
export function formatDayRange({ firstDay, lastDay }: DayRange, dateFormat: DateFormat): string {
  const firstDate = formatDay(firstDay, dateFormat);
  return firstDay === lastDay ? firstDate : `${firstDate} – ${formatDay(lastDay, dateFormat)}`;
}
