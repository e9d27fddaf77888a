import type { Capture } from "../types/records";
import { getDay } from "./timestamps";

export interface DayGroup {
  day: string;
  captureIds: string[];
}

/**
 * Groups by the day in each capture's own offset, latest day first, and keeps the order within a day. After
 * travel across time zones, the captures of one day need not be adjacent in `captures`.
 */
export function groupByDay(captures: readonly Pick<Capture, "id" | "takenAt">[]): DayGroup[] {
  const groupsByDay = new Map<string, DayGroup>();
  for (const { id, takenAt } of captures) {
    const day = getDay(takenAt);
    const group = groupsByDay.get(day);
    if (group) group.captureIds.push(id);
    else groupsByDay.set(day, { day, captureIds: [id] });
  }
  return [...groupsByDay.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}
