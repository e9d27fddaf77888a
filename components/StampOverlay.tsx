import type { ReactElement } from "react";
import { StyleSheet, Text, View, type TextStyle } from "react-native";

import { colors, fontFamilies } from "../constants/theme";
import type { StampClock, StampContent } from "../domain/stamp";
import { getStampMetrics, type StampMetrics, type StampTextRole } from "../domain/stampMetrics";
import type { PixelSize } from "../types/media";

interface StampOverlayProps {
  content: StampContent | null;
  /** The photo's displayed size in points. */
  photoSize: PixelSize;
}

/** Shows the stamp at the bottom left of its parent, as `drawStamp` burns it into a copy. */
export function StampOverlay({ content, photoSize }: StampOverlayProps): ReactElement | null {
  // Android rejects a font size of 0, which a parent that is not yet measured would produce.
  if (content === null || photoSize.width <= 0 || photoSize.height <= 0) return null;

  const metrics = getStampMetrics(photoSize);
  const { clock, lines } = content;
  const panelStyle = {
    left: metrics.margin,
    bottom: metrics.margin,
    maxWidth: metrics.maxContentWidth + 2 * metrics.paddingX,
    paddingHorizontal: metrics.paddingX,
    paddingVertical: metrics.paddingY,
    borderRadius: metrics.cornerRadius,
  };

  return (
    <View accessible testID="stamp" style={[styles.panel, panelStyle]}>
      {clock !== null && <ClockRow clock={clock} metrics={metrics} />}
      {clock !== null && lines.length > 0 && (
        <View style={[styles.rule, { height: metrics.ruleHeight, marginVertical: metrics.ruleGap }]} />
      )}
      {lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={line.maxLineCount}
          style={getTextStyle(metrics, line.role)}
        >
          {line.text}
        </Text>
      ))}
    </View>
  );
}

function ClockRow({ clock, metrics }: { clock: StampClock; metrics: StampMetrics }): ReactElement {
  return (
    <View style={[styles.clockRow, { gap: metrics.dateGap }]}>
      <View style={[styles.time, { gap: metrics.periodGap }]}>
        <Text allowFontScaling={false} style={getTextStyle(metrics, "time")}>
          {clock.time}
        </Text>
        {clock.period !== null && (
          <Text allowFontScaling={false} style={getTextStyle(metrics, "period")}>
            {clock.period}
          </Text>
        )}
      </View>
      <View>
        <Text allowFontScaling={false} style={getTextStyle(metrics, "date")}>
          {clock.date}
        </Text>
        <Text allowFontScaling={false} style={getTextStyle(metrics, "utcOffset")}>
          {clock.utcOffset}
        </Text>
      </View>
    </View>
  );
}

function getTextStyle(metrics: StampMetrics, role: StampTextRole): TextStyle {
  const { fontName, ...style } = metrics.getTextStyle(role);
  return { ...style, fontFamily: fontFamilies[fontName] };
}

const styles = StyleSheet.create({
  panel: { position: "absolute", pointerEvents: "none", backgroundColor: colors.darkOverlay },
  clockRow: { flexDirection: "row", alignItems: "center" },
  time: { flexDirection: "row", alignItems: "baseline" },
  rule: { backgroundColor: colors.accentOnDark },
});
