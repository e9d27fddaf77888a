import { useEffect, useState } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useIsAppInForeground } from "../../hooks/useIsAppInForeground";
import { listJobFiles } from "../../services/exportFiles";
import { selectExportJobs } from "../../store/exportJobsSlice";
import type { DeviceServices } from "../../types/device";
import type { RecentExport } from "../../types/export";
import type { ExportJob } from "../../types/records";

async function loadRecentExports(
  device: DeviceServices,
  jobs: readonly ExportJob[],
): Promise<RecentExport[]> {
  const recentExports = await Promise.all(
    jobs
      .filter(({ status }) => status === "done")
      .map(async (job) => ({ job, files: await listJobFiles(device, job).catch(() => []) })),
  );
  return recentExports.filter(({ files }) => files.length > 0).reverse();
}

/** Newest first. Lists the files again on a return to the foreground, as the system may have cleared the cache. */
export function useRecentExports(): RecentExport[] {
  const device = useDeviceServices();
  const jobs = useAppSelector(selectExportJobs);
  const isInForeground = useIsAppInForeground();
  const [recentExports, setRecentExports] = useState<RecentExport[]>([]);

  useEffect(() => {
    if (!isInForeground) return;
    let isCurrent = true;
    void loadRecentExports(device, jobs).then((loadedExports) => {
      if (isCurrent) setRecentExports(loadedExports);
    });
    return () => {
      isCurrent = false;
    };
  }, [device, jobs, isInForeground]);

  return recentExports;
}
