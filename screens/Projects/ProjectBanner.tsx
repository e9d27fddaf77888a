import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { colors, spacing, typography } from "../../constants/theme";
import { summarizeIntegrity, summarizeProject } from "../../domain/projectCaptures";
import { formatCount, formatInteger } from "../../domain/text";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { getOriginalUri } from "../../services/mediaPaths";
import { selectProjectPairs } from "../../store/pairsSlice";
import { selectProjectCaptures } from "../../store/projectSelectors";
import type { Capture, Project } from "../../types/records";
import { IntegritySummaryRow } from "./IntegritySummaryRow";

/** The screen's bar may truncate a longer name, so the banner repeats it in full. */
const MAX_BAR_TITLE_LENGTH = 22;

interface ProjectBannerProps {
  /** Undefined for the captures with no project. */
  project: Project | undefined;
  onVerifyAll: () => Promise<void>;
}

/** A thumbnail is too small for the banner's width, so it shows only until the original is drawn over it. */
function BannerImage({ capture }: { capture: Capture }): ReactElement {
  const device = useDeviceServices();
  const { ImageView } = device.imageTools;
  return (
    <View>
      <CaptureThumbnail capture={capture} style={styles.image} />
      {capture.kind === "photo" && (
        <ImageView uri={getOriginalUri(device, capture)} contentFit="cover" style={styles.original} />
      )}
    </View>
  );
}

function CountText({ count, noun }: { count: number; noun: string }): ReactElement {
  const number = formatInteger(count);
  return (
    <AppText variant="bodySmall" color={colors.secondaryText} style={styles.count}>
      <AppText variant="title" color={colors.heading}>
        {number}
      </AppText>
      {formatCount(count, noun).slice(number.length)}
    </AppText>
  );
}

export function ProjectBanner({ project, onVerifyAll }: ProjectBannerProps): ReactElement {
  const projectId = project?.id ?? null;
  const captures = useAppSelector((state) => selectProjectCaptures(state, projectId));
  const pairCount = useAppSelector((state) => selectProjectPairs(state, projectId).length);
  const videoCount = useMemo(() => captures.filter(({ kind }) => kind === "video").length, [captures]);
  const integrity = useMemo(() => summarizeIntegrity(captures), [captures]);
  const { cover } = summarizeProject(captures);

  return (
    <Card>
      {cover && <BannerImage capture={cover} />}
      <View style={styles.details}>
        {project && project.name.length > MAX_BAR_TITLE_LENGTH && (
          <AppText variant="heading" color={colors.heading}>
            {project.name}
          </AppText>
        )}
        {project?.client ? <AppText variant="heading">{project.client}</AppText> : null}
        {project?.siteAddress ? (
          <View style={styles.addressRow}>
            <Icon name="map-marker-outline" size={18} />
            <AppText variant="bodySmall" color={colors.secondaryText} style={styles.address}>
              {project.siteAddress}
            </AppText>
          </View>
        ) : null}
        <View style={styles.counts}>
          <CountText count={captures.length - videoCount} noun="photo" />
          <CountText count={videoCount} noun="video" />
          <CountText count={pairCount} noun="pair" />
        </View>
      </View>
      {captures.length > 0 && <IntegritySummaryRow summary={integrity} onVerifyAll={onVerifyAll} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { height: 96, borderRadius: 0 },
  original: { position: "absolute", width: "100%", height: "100%" },
  details: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  addressRow: { flexDirection: "row", gap: spacing.xs },
  address: { flex: 1 },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, paddingVertical: spacing.xs },
  count: { lineHeight: typography.title.lineHeight },
});
