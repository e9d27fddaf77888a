import { shallowEqual } from "react-redux";

import { formatProjectSummary, summarizeProject } from "../domain/projectCaptures";
import { selectProjectCaptures } from "../store/projectSelectors";
import { selectLoadStatus } from "../store/sessionSlice";
import { selectTimeFormat } from "../store/settingsSlice";
import type { Capture } from "../types/records";
import { useAppSelector } from "./useAppStore";
import { useToday } from "./useToday";

/** Returns a project's cover, and its capture count and last capture date as one line. */
export function useProjectSummary(projectId: string | null): {
  cover: Capture | undefined;
  summaryText: string;
} {
  const summary = useAppSelector(
    (state) => summarizeProject(selectProjectCaptures(state, projectId)),
    shallowEqual,
  );
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const { dateFormat } = useAppSelector(selectTimeFormat);
  const today = useToday();
  return {
    cover: summary.cover,
    summaryText: isLoaded ? formatProjectSummary(summary, today, dateFormat) : "Counting captures…",
  };
}
