import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Card } from "../../components/Card";
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from "../../constants/theme";
import { formatInteger } from "../../domain/text";
import type { Capture } from "../../types/records";

const TILE_COUNT = 5;

interface CapturesCardProps {
  captures: readonly Capture[];
  onChange: () => void;
}

function ThumbnailStrip({ captures }: Pick<CapturesCardProps, "captures">): ReactElement {
  const shownCaptures = captures.slice(0, captures.length > TILE_COUNT ? TILE_COUNT - 1 : TILE_COUNT);
  const hiddenCount = captures.length - shownCaptures.length;
  return (
    <View aria-hidden style={styles.strip}>
      {shownCaptures.map((capture) => (
        <CaptureThumbnail key={capture.id} capture={capture} style={styles.tile} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.tile, styles.countTile]}>
          <AppText
            variant={hiddenCount < 1000 ? "labelStrong" : "captionStrong"}
            color={colors.secondaryText}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {`+${formatInteger(hiddenCount)}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function CapturesCard({ captures, onChange }: CapturesCardProps): ReactElement {
  const label = `${formatInteger(captures.length)} selected · Change`;
  return (
    <Card title="Captures" action={{ label, onPress: onChange }} isPadded>
      <ThumbnailStrip captures={captures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: spacing.xs },
  tile: { width: `${100 / TILE_COUNT}%`, flexShrink: 1, aspectRatio: 1 },
  countTile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
});
