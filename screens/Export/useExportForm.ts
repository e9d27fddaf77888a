import { useMemo, useState } from "react";

import { getCommonValue } from "../../domain/commonValues";
import { useAppStore } from "../../hooks/useAppStore";
import type { RootStackParamList } from "../../navigation/routes";
import { selectCaptureIds, selectCapturesByIds } from "../../store/capturesSlice";
import { selectProjectCaptureIds } from "../../store/projectSelectors";
import type { RootState } from "../../store/types";
import type { ExportRequest } from "../../types/export";
import type { Capture, ExportType } from "../../types/records";
import type { ReportOptions } from "../../types/report";
import { useReportOptions } from "./Report/useReportOptions";

export type ExportParams = RootStackParamList["Export"];

export interface ExportForm {
  type: ExportType;
  setType: (type: ExportType) => void;
  /** What "Change" offers, newest first. */
  candidateIds: string[];
  /** Newest first. */
  captureIds: string[];
  setCaptureIds: (captureIds: string[]) => void;
  /** The records of `captureIds` when they were chosen. */
  captures: Capture[];
  /** The project that every selected capture belongs to. */
  projectId: string | null;
  reportOptions: ReportOptions;
  setReportOptions: (options: ReportOptions) => void;
  /** Whether the cover has typed text that no later report would start with. */
  hasEditedCover: boolean;
}

function selectInitialIds(
  state: RootState,
  { projectId, captureIds }: ExportParams,
): { candidateIds: string[]; selectedIds: string[] } {
  const allIds = selectCaptureIds(state);
  const scopeIds = projectId === undefined ? allIds : selectProjectCaptureIds(state, projectId);
  if (captureIds === undefined) return { candidateIds: scopeIds, selectedIds: scopeIds };
  const selectedIdSet = new Set(captureIds);
  const candidateIdSet = new Set([...scopeIds, ...captureIds]);
  return {
    candidateIds: allIds.filter((id) => candidateIdSet.has(id)),
    selectedIds: allIds.filter((id) => selectedIdSet.has(id)),
  };
}

export function createRequest({ type, projectId, captureIds, reportOptions }: ExportForm): ExportRequest {
  return type === "pdf"
    ? { type, projectId, captureIds, options: reportOptions }
    : { type, projectId, captureIds };
}

/** Reads the captures once for each selection, so that the results that an export stores cause no O(n) renders. */
export function useExportForm(params: ExportParams): ExportForm {
  const store = useAppStore();
  const [{ candidateIds, selectedIds }] = useState(() => selectInitialIds(store.getState(), params));
  const [type, setType] = useState(params.type);
  const [captureIds, setCaptureIds] = useState(selectedIds);
  const captures = useMemo(() => selectCapturesByIds(store.getState(), captureIds), [store, captureIds]);
  const projectId = useMemo(
    () => getCommonValue(captures, (capture) => capture.projectId) ?? null,
    [captures],
  );
  const [reportOptions, setReportOptions] = useReportOptions(projectId);
  const [initialOptions] = useState(reportOptions);
  return {
    type,
    setType,
    candidateIds,
    captureIds,
    setCaptureIds,
    captures,
    projectId,
    reportOptions,
    setReportOptions,
    hasEditedCover: (["title", "client", "site"] as const).some(
      (key) => reportOptions[key].trim() !== initialOptions[key],
    ),
  };
}
