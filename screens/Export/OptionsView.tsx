import { useMemo, useState, type ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { BottomBar } from "../../components/BottomBar";
import { CapturePicker } from "../../components/CapturePicker";
import { Notice } from "../../components/Notice";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SegmentedControl } from "../../components/SegmentedControl";
import { MAX_REPORT_PHOTO_COUNT } from "../../constants/limits";
import { formatInteger } from "../../domain/text";
import { ArchiveContents } from "./ArchiveContents";
import { CapturesCard } from "./CapturesCard";
import { EXPORT_LABELS } from "./exportLabels";
import { PhotoLimitDialog } from "./PhotoLimitDialog";
import { RecentExports } from "./RecentExports";
import { ReportOptionsCards } from "./Report/ReportOptionsCards";
import type { ExportForm } from "./useExportForm";

const TYPE_OPTIONS = (["pdf", "zip"] as const).map((value) => ({
  value,
  label: EXPORT_LABELS[value].name,
  icon: EXPORT_LABELS[value].icon,
}));

interface OptionsViewProps {
  form: ExportForm;
  isStarting: boolean;
  onStart: () => Promise<void>;
}

export function OptionsView({ form, isStarting, onStart }: OptionsViewProps): ReactElement {
  const { type, captures, captureIds } = form;
  const [overlay, setOverlay] = useState<"picker" | "photoLimit" | null>(null);
  const photos = useMemo(() => captures.filter(({ kind }) => kind === "photo"), [captures]);
  const exceedsPhotoLimit = type === "pdf" && photos.length > MAX_REPORT_PHOTO_COUNT;
  const limitMessage = `A report holds up to ${MAX_REPORT_PHOTO_COUNT} photos, and you selected ${formatInteger(photos.length)}.`;

  function changeCaptures(ids: string[]): void {
    form.setCaptureIds(ids);
    setOverlay(null);
  }

  /** Keeps the captures, videos included, back to the oldest photo that fits. */
  function keepNewestPhotos(): void {
    const endIndex = captures.findIndex((capture) => capture === photos[MAX_REPORT_PHOTO_COUNT]);
    changeCaptures(captureIds.slice(0, endIndex));
  }

  function switchToArchive(): void {
    form.setType("zip");
    setOverlay(null);
  }

  return (
    <>
      <ScreenScrollView>
        <SegmentedControl label="Export type" options={TYPE_OPTIONS} value={type} onChange={form.setType} />
        <CapturesCard captures={captures} onChange={() => setOverlay("picker")} />
        {exceedsPhotoLimit && (
          <Notice
            tone="warning"
            message={limitMessage}
            action={{ label: "Choose what to include", onPress: () => setOverlay("photoLimit") }}
          />
        )}
        {type === "pdf" ? (
          <ReportOptionsCards
            options={form.reportOptions}
            onChange={form.setReportOptions}
            captureIds={captureIds}
            projectId={form.projectId}
          />
        ) : (
          <ArchiveContents captures={captures} />
        )}
        <RecentExports />
      </ScreenScrollView>
      <BottomBar>
        <AppButton
          label={EXPORT_LABELS[type].action}
          isLoading={isStarting}
          onPress={exceedsPhotoLimit ? () => setOverlay("photoLimit") : onStart}
        />
      </BottomBar>
      {overlay === "picker" && (
        <CapturePicker
          mode="many"
          title="Choose captures"
          captureIds={form.candidateIds}
          initialIds={captureIds}
          onConfirm={changeCaptures}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === "photoLimit" && (
        <PhotoLimitDialog
          message={limitMessage}
          onChoose={() => setOverlay("picker")}
          onKeepNewest={keepNewestPhotos}
          onSwitchToArchive={switchToArchive}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
