import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { CapturePicker } from "../../../components/CapturePicker";
import { CaptureThumbnail } from "../../../components/CaptureThumbnail";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { SwitchTrack } from "../../../components/SwitchRow";
import { Touchable } from "../../../components/Touchable";
import { MIN_TOUCH_SIZE, radii } from "../../../constants/theme";
import { listAvailablePhotos } from "../../../domain/pairs";
import { getReportTitle } from "../../../domain/report/coverPage";
import { chooseCoverCapture } from "../../../domain/report/selection";
import { formatDateTime } from "../../../domain/timestamps";
import { useAppSelector } from "../../../hooks/useAppStore";
import { selectTimeFormat } from "../../../store/settingsSlice";
import type { Capture } from "../../../types/records";
import type { ReportOptions } from "../../../types/report";
import { CoverDetailsSheet } from "./CoverDetailsSheet";

interface CoverCardProps {
  options: ReportOptions;
  onChange: (changes: Partial<ReportOptions>) => void;
  captures: readonly Capture[];
}

function formatCoverSummary({ client, site, company }: ReportOptions): string {
  const parts = [client, site, company].map((text) => text.trim()).filter((text) => text !== "");
  return parts.length > 0 ? parts.join(" · ") : "Add the client, site and your company";
}

export function CoverCard({ options, onChange, captures }: CoverCardProps): ReactElement {
  const { hasCover, coverCaptureId } = options;
  const timeFormat = useAppSelector(selectTimeFormat);
  const [openEditor, setOpenEditor] = useState<"details" | "photo" | null>(null);
  const candidateIds = useMemo(() => listAvailablePhotos(captures).map(({ id }) => id), [captures]);
  const coverCapture = useMemo(
    () => chooseCoverCapture(captures, coverCaptureId),
    [captures, coverCaptureId],
  );

  function closeEditor(): void {
    setOpenEditor(null);
  }

  function pickPhoto(captureId: string): void {
    onChange({ coverCaptureId: captureId });
    closeEditor();
  }

  const coverSwitch = (
    <Touchable
      role="switch"
      aria-label="Cover page"
      aria-checked={hasCover}
      onPress={() => onChange({ hasCover: !hasCover })}
      style={styles.switch}
    >
      <SwitchTrack value={hasCover} />
    </Touchable>
  );

  return (
    <>
      <Card title="Cover page" trailing={coverSwitch}>
        {hasCover && (
          <ListRow
            title={getReportTitle(options)}
            subtitle={formatCoverSummary(options)}
            onPress={() => setOpenEditor("details")}
          />
        )}
        {hasCover && coverCapture && (
          <ListRow
            title="Cover photo"
            subtitle={formatDateTime(coverCapture.takenAt, timeFormat)}
            leading={<CaptureThumbnail capture={coverCapture} style={styles.thumbnail} />}
            onPress={() => setOpenEditor("photo")}
          />
        )}
      </Card>
      <CoverDetailsSheet
        isVisible={openEditor === "details"}
        details={options}
        onChange={onChange}
        onClose={closeEditor}
      />
      {openEditor === "photo" && (
        <CapturePicker
          mode="one"
          title="Cover photo"
          captureIds={candidateIds}
          onPick={pickPhoto}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", borderRadius: radii.control },
  thumbnail: { width: 44, height: 44 },
});
