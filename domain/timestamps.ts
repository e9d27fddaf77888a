/**
 * A timestamp is ISO 8601 with a UTC offset, and a day is its `YYYY-MM-DD` prefix. These functions read the
 * string's own fields, so the result does not depend on the time zone that the device is in now.
 */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";

import type { Clock } from "../types/device";
import type { DateFormat } from "../types/records";

export interface TimeFormat {
  dateFormat: DateFormat;
  uses24HourClock: boolean;
}

export interface TimeParts {
  /** Such as "9:41". */
  time: string;
  /** Null on a 24-hour clock. */
  period: "AM" | "PM" | null;
}

const MS_PER_MINUTE = 60_000;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns `instantMs` as a timestamp in the device's time zone. */
export function createTimestamp(clock: Clock, instantMs: number = clock.getNowMs()): string {
  const offsetMinutes = clock.getUtcOffsetMinutes(instantMs);
  const localDateTime = new Date(instantMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, -1);
  const sign = offsetMinutes < 0 ? "-" : "+";
  const magnitude = Math.abs(offsetMinutes);
  return `${localDateTime}${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

export function getDay(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function getToday(clock: Clock): string {
  return getDay(createTimestamp(clock));
}

export function subtractDays(day: string, dayCount: number): string {
  return format(subDays(parseISO(day), dayCount), "yyyy-MM-dd");
}

/** Returns `HH:mm:ss`. */
export function getTimeOfDay(timestamp: string): string {
  return timestamp.slice(11, 19);
}

/** `pattern` is a date-fns format string, usually the user's `dateFormat`. */
export function formatDay(day: string, pattern: string): string {
  return format(parseISO(day), pattern);
}

/** "20270108" */
export function formatCompactDay(day: string): string {
  return day.replace(/-/g, "");
}

export function getTimeParts(timestamp: string, { uses24HourClock }: TimeFormat): TimeParts {
  const [hourText = "", minuteText = ""] = getTimeOfDay(timestamp).split(":");
  if (uses24HourClock) return { time: `${hourText}:${minuteText}`, period: null };
  const hour = Number(hourText);
  return { time: `${hour % 12 || 12}:${minuteText}`, period: hour < 12 ? "AM" : "PM" };
}

function joinTimeParts({ time, period }: TimeParts): string {
  return period === null ? time : `${time} ${period}`;
}

/** "9:41 AM" */
export function formatTime(timestamp: string, timeFormat: TimeFormat): string {
  return joinTimeParts(getTimeParts(timestamp, timeFormat));
}

/** "Jan 8, 2027, 9:41 AM" */
export function formatDateTime(timestamp: string, timeFormat: TimeFormat): string {
  return `${formatDay(getDay(timestamp), timeFormat.dateFormat)}, ${formatTime(timestamp, timeFormat)}`;
}

/** "UTC−08:00" */
export function formatUtcOffset(timestamp: string): string {
  return `UTC${timestamp.slice(-6).replace("-", "−")}`;
}

/** "Jan 8, 2027, 9:41:07 AM UTC−08:00" */
export function formatFullTimestamp(timestamp: string, timeFormat: TimeFormat): string {
  const { time, period } = getTimeParts(timestamp, timeFormat);
  const timeWithSeconds = joinTimeParts({ time: `${time}:${getTimeOfDay(timestamp).slice(-2)}`, period });
  const date = formatDay(getDay(timestamp), timeFormat.dateFormat);
  return `${date}, ${timeWithSeconds} ${formatUtcOffset(timestamp)}`;
}

function getRelativeDayName(day: string, today: string): string | null {
  if (day === today) return "Today";
  return day === subtractDays(today, 1) ? "Yesterday" : null;
}

/** "Today", "Yesterday" or "Jan 6, 2027" */
export function formatRelativeDay(day: string, today: string, dateFormat: DateFormat): string {
  return getRelativeDayName(day, today) ?? formatDay(day, dateFormat);
}

/** "Today", "Yesterday" or "Wed, Jan 6, 2027" */
export function formatDayHeading(day: string, today: string, dateFormat: DateFormat): string {
  return getRelativeDayName(day, today) ?? formatDay(day, `EEE, ${dateFormat}`);
}

/** "Today, 9:41 AM" or "Jan 6, 2027, 9:41 AM" */
export function formatRelativeDateTime(timestamp: string, today: string, timeFormat: TimeFormat): string {
  const day = formatRelativeDay(getDay(timestamp), today, timeFormat.dateFormat);
  return `${day}, ${formatTime(timestamp, timeFormat)}`;
}
