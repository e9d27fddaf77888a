import { memo, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Icon } from "../../components/Icon";
import { colors, radii, spacing } from "../../constants/theme";
import { chooseCoverCapture } from "../../domain/report/selection";
import { useAppStore } from "../../hooks/useAppStore";
import { selectCapturesByIds } from "../../store/capturesSlice";
import { selectProjectById } from "../../store/projectsSlice";
import type { RootState } from "../../store/types";
import type { ExportRequest } from "../../types/export";
import type { Capture } from "../../types/records";
import { EXPORT_LABELS } from "./exportLabels";

const MAX_WIDTH = 160;
/** Keeps the summary in view on a short screen. */
const WIDTH_PER_WINDOW_HEIGHT = 0.19;
const ARCHIVE_TILE_COUNT = 4;

interface PictureContent {
  title: string;
  captures: Capture[];
}

function selectContent(state: RootState, request: ExportRequest): PictureContent {
  const captures = selectCapturesByIds(state, request.captureIds).filter(
    ({ lastVerify }) => lastVerify !== "missing",
  );
  if (request.type === "zip") {
    const title = selectProjectById(state, request.projectId)?.name ?? "Captures";
    return { title, captures: captures.slice(0, ARCHIVE_TILE_COUNT) };
  }
  const cover = chooseCoverCapture(captures, request.options.coverCaptureId);
  return {
    title: request.options.title.trim() || "Report",
    captures: cover ? [cover] : captures.slice(0, 1),
  };
}

/** A miniature of the output: a report's cover, or an archive's first captures. */
export const ExportPicture = memo(function ExportPicture({
  request,
}: {
  request: ExportRequest;
}): ReactElement {
  const store = useAppStore();
  const [{ title, captures }] = useState(() => selectContent(store.getState(), request));
  const width = Math.min(MAX_WIDTH, useWindowDimensions().height * WIDTH_PER_WINDOW_HEIGHT);
  // In points, because Yoga gives a percentage width with an aspect ratio the wrong height in a wrapping row.
  const contentWidth = width - 2 * spacing.md;
  const tileSize = Math.floor(captures.length === 1 ? contentWidth : (contentWidth - spacing.xs) / 2);
  return (
    <View style={[styles.page, { width }]}>
      <AppText variant="captionStrong" color={colors.heading} numberOfLines={1} allowFontScaling={false}>
        {title}
      </AppText>
      <View style={styles.rule} />
      <View style={styles.tiles}>
        {captures.map((capture) => (
          <CaptureThumbnail
            key={capture.id}
            capture={capture}
            style={[styles.tile, { width: tileSize, height: tileSize }]}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <View style={styles.lines}>
          <View style={[styles.line, styles.longLine]} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
        <Icon name={EXPORT_LABELS[request.type].icon} size={18} color={colors.brand} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.ripple}`,
  },
  rule: { height: 2, marginBottom: spacing.xs, backgroundColor: colors.brand },
  tiles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: spacing.xs },
  tile: { borderRadius: spacing.xs },
  footer: { flexDirection: "row", alignItems: "center", marginTop: spacing.xs },
  lines: { flex: 1, gap: spacing.xs },
  line: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  longLine: { width: "80%" },
  shortLine: { width: "50%" },
});
