import { NO_TAG_LABEL } from "../../components/TagControl";
import { TAG_LABELS } from "../../constants/messages";
import type { CaptureFilter } from "../../domain/captureFilter";
import { formatDayRange, listQuickRanges, type DayRange } from "../../domain/dayRanges";
import { NO_PRESET_LABEL } from "../../domain/presetGroups";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { selectPresetById } from "../../store/presetsSlice";
import { selectProjectById } from "../../store/projectsSlice";
import { selectSettings } from "../../store/settingsSlice";
import type { RootState } from "../../store/types";

/** The criteria that have a chip. The media type has tabs instead. */
export type ChipName = Exclude<keyof CaptureFilter, "kind">;

function selectDayRangeLabel(state: RootState, range: DayRange, today: string): string {
  const quickRange = listQuickRanges(today).find(
    ({ firstDay, lastDay }) => firstDay === range.firstDay && lastDay === range.lastDay,
  );
  return quickRange?.label ?? formatDayRange(range, selectSettings(state).dateFormat);
}

/** Returns the text of the criterion `name`, or null if `filter` does not use it. */
export function selectChipLabel(
  state: RootState,
  { projectId, presetId, dayRange, tag }: CaptureFilter,
  name: ChipName,
  today: string,
): string | null {
  switch (name) {
    case "projectId":
      if (projectId === undefined) return null;
      return projectId === null
        ? NO_PROJECT_LABEL
        : (selectProjectById(state, projectId)?.name ?? "Deleted project");
    case "presetId":
      if (presetId === undefined) return null;
      return presetId === null
        ? NO_PRESET_LABEL
        : (selectPresetById(state, presetId)?.name ?? "Deleted preset");
    case "dayRange":
      return dayRange === undefined ? null : selectDayRangeLabel(state, dayRange, today);
    case "tag":
      if (tag === undefined) return null;
      return tag === null ? NO_TAG_LABEL : TAG_LABELS[tag];
  }
}
