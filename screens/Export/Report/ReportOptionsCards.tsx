import { type ReactElement, useMemo } from "react";

import { useAppSelector } from "../../../hooks/useAppStore";
import { selectCaptureEntities } from "../../../store/capturesSlice";
import type { ReportOptions } from "../../../types/report";
import { CoverCard } from "./CoverCard";
import { PagesCard } from "./PagesCard";

interface ReportOptionsCardsProps {
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
  /** Newest first. */
  captureIds: readonly string[];
  projectId: string | null;
}

export function ReportOptionsCards({
  options,
  onChange,
  captureIds,
  projectId,
}: ReportOptionsCardsProps): ReactElement {
  const entities = useAppSelector(selectCaptureEntities);
  const captures = useMemo(() => captureIds.flatMap((id) => entities[id] ?? []), [captureIds, entities]);

  function applyChanges(changes: Partial<ReportOptions>): void {
    onChange({ ...options, ...changes });
  }

  return (
    <>
      <CoverCard options={options} onChange={applyChanges} captures={captures} />
      <PagesCard options={options} onChange={applyChanges} captures={captures} projectId={projectId} />
    </>
  );
}
