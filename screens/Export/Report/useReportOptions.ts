import { useState } from "react";

import { getDefaultPaper } from "../../../domain/report/paper";
import { useAppStore } from "../../../hooks/useAppStore";
import { selectProjectById } from "../../../store/projectsSlice";
import { selectLocale } from "../../../store/sessionSlice";
import { selectSettings, settingsChanged } from "../../../store/settingsSlice";
import type { RootState } from "../../../store/types";
import type { ReportOptions } from "../../../types/report";

function selectDefaultOptions(state: RootState, projectId: string | null): ReportOptions {
  const project = selectProjectById(state, projectId);
  const settings = selectSettings(state);
  return {
    hasCover: true,
    title: project?.name ?? "",
    coverCaptureId: null,
    client: project?.client ?? "",
    site: project?.siteAddress ?? "",
    company: settings.reportCompany,
    preparedBy: settings.reportPreparedBy,
    hasDetails: true,
    hasPairs: true,
    paper: getDefaultPaper(selectLocale(state).regionCode),
  };
}

/** Form state for one report. Stores `company` and `preparedBy` in the settings, for the next report. */
export function useReportOptions(
  projectId: string | null,
): [ReportOptions, (options: ReportOptions) => void] {
  const store = useAppStore();
  const [options, setOptions] = useState(() => selectDefaultOptions(store.getState(), projectId));

  function changeOptions(nextOptions: ReportOptions): void {
    const { company, preparedBy } = nextOptions;
    setOptions(nextOptions);
    if (company !== options.company || preparedBy !== options.preparedBy) {
      store.dispatch(settingsChanged({ reportCompany: company.trim(), reportPreparedBy: preparedBy.trim() }));
    }
  }

  return [options, changeOptions];
}
