import type { TaskProgress } from "../types/tasks";

/** Rounds down, so that 100 means complete. */
export function getPercentage({ completedCount, totalCount }: TaskProgress): number {
  return totalCount === 0 ? 0 : Math.floor((completedCount * 100) / totalCount);
}
