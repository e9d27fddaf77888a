import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../components/Badge";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { HouseIllustration } from "../../components/HouseIllustration";
import { StampOverlay } from "../../components/StampOverlay";
import { radii, spacing } from "../../constants/theme";
import { getStampContent, isSameStamp, type StampContent } from "../../domain/stamp";
import { createTimestamp } from "../../domain/timestamps";
import { listFieldEntries, toLabeledValues } from "../../domain/workFields";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectCaptureById, selectCaptureIds } from "../../store/capturesSlice";
import { selectNextDetails } from "../../store/captureThunks";
import { selectSettings, selectTimeFormat } from "../../store/settingsSlice";
import type { RootState } from "../../store/types";
import type { Capture } from "../../types/records";

/** The preview shows the bottom of an upright photo; with more lines a full stamp would not fit in it. */
const MAX_LINE_COUNT = 2;
const EXAMPLE_VALUES = toLabeledValues([{ key: "room", label: "Room", value: "Kitchen" }]);
const EXAMPLE_POSITION = { lat: 45.52306, lon: -122.67648, accuracyM: 5, altitudeM: null };

function selectLatestPhoto(state: RootState): Capture | undefined {
  const photoId = selectCaptureIds(state).find((id) => {
    const capture = selectCaptureById(state, id);
    return capture?.kind === "photo" && capture.lastVerify !== "missing";
  });
  return photoId === undefined ? undefined : selectCaptureById(state, photoId);
}

/** The next photo's stamp, with an example for each absent detail, so that every chip has a visible effect. */
function selectExampleStamp(state: RootState, takenAt: string): StampContent | null {
  const details = selectNextDetails(state, takenAt);
  const { projectName, presetName } = selectCaptureNames(state, details);
  const photo = selectLatestPhoto(state);
  const content = getStampContent(
    {
      ...details,
      ...(listFieldEntries(details).length === 0 && EXAMPLE_VALUES),
      location: photo?.location ?? { ...EXAMPLE_POSITION, fixAt: takenAt },
      note: "Your note",
      sha256: photo?.sha256,
    },
    { projectName: projectName ?? "Your project", presetName: presetName ?? "Your preset" },
    selectSettings(state).stampFields,
    selectTimeFormat(state),
  );
  if (content === null) return null;
  const lines = content.lines.map((line) => ({
    ...line,
    maxLineCount: Math.min(line.maxLineCount, MAX_LINE_COUNT),
  }));
  return { ...content, lines };
}

export function StampPreview(): ReactElement {
  const { clock } = useDeviceServices();
  const [takenAt] = useState(() => createTimestamp(clock));
  const [width, setWidth] = useState(0);
  const photo = useAppSelector(selectLatestPhoto);
  const content = useAppSelector((state) => selectExampleStamp(state, takenAt), isSameStamp);

  return (
    <View
      testID="stamp-preview"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {photo ? <CaptureThumbnail capture={photo} style={styles.photo} /> : <HouseIllustration />}
      <View style={styles.badge}>
        <Badge variant="dark" label={content === null ? "No stamp" : "Example"} />
      </View>
      <StampOverlay content={content} photoSize={{ width, height: width }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, overflow: "hidden", borderRadius: radii.tile },
  photo: { flex: 1 },
  badge: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
