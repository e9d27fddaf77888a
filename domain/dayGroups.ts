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
  let group: DayGroup | undefined;
  captures.forEach(({ id, takenAt }) => {
    // Most captures have the day of the previous one, which saves a substring and a lookup.
    if (group === undefined || !takenAt.startsWith(group.day)) {
      const day = getDay(takenAt);
      group = groupsByDay.get(day) ?? { day, captureIds: [] };
      groupsByDay.set(day, group);
    }
    group.captureIds.push(id);
  });
  return [...groupsByDay.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}
