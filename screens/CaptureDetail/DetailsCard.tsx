import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";

import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { RECOVERED_LABEL } from "../../domain/integrity";
import { formatLocation } from "../../domain/location";
import { NO_PRESET_LABEL } from "../../domain/presetGroups";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { formatByteSize, formatDuration } from "../../domain/text";
import { formatFullTimestamp } from "../../domain/timestamps";
import { listFieldEntries } from "../../domain/workFields";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectTimeFormat } from "../../store/settingsSlice";
import type { Capture } from "../../types/records";

interface DetailsCardProps {
  capture: Capture;
  onEdit: () => void;
}

function formatFileSize({ sizeBytes, width, height }: Capture): string {
  const byteSize = formatByteSize(sizeBytes);
  return width > 0 ? `${byteSize} · ${width} × ${height}` : byteSize;
}

export function DetailsCard({ capture, onEdit }: DetailsCardProps): ReactElement {
  const timeFormat = useAppSelector(selectTimeFormat);
  const { projectName, presetName } = useAppSelector(
    (state) => selectCaptureNames(state, capture),
    shallowEqual,
  );
  const takenAt = formatFullTimestamp(capture.takenAt, timeFormat);

  return (
    <Card title="Details" action={{ label: "Edit", accessibilityLabel: "Edit details", onPress: onEdit }}>
      <DetailRow label="Taken" value={capture.recovered ? `${takenAt}\n${RECOVERED_LABEL}` : takenAt} />
      <DetailRow label="Location" value={formatLocation(capture.location)} />
      <DetailRow label="Project" value={projectName ?? NO_PROJECT_LABEL} />
      <DetailRow label="Preset" value={presetName ?? NO_PRESET_LABEL} />
      {listFieldEntries(capture).map(({ key, label, value }) => (
        <DetailRow key={key} label={label} value={value} />
      ))}
      {capture.note !== null && <DetailRow label="Note" value={capture.note} />}
      <DetailRow label="File name" value={capture.fileName} isMono />
      <DetailRow label="Size" value={formatFileSize(capture)} />
      {capture.durationMs !== null && <DetailRow label="Length" value={formatDuration(capture.durationMs)} />}
      {capture.kind === "video" && (
        <DetailRow label="Sound" value={capture.hasAudio ? "With sound" : "No sound"} />
      )}
      {capture.detailsEditedAt !== null && (
        <DetailRow label="Details edited" value={formatFullTimestamp(capture.detailsEditedAt, timeFormat)} />
      )}
    </Card>
  );
}
