import { colors } from "../constants/theme";
import type { FontName, PixelSize } from "../types/media";

/** The sizes in this file are for a photo whose shorter side has this length. */
const REFERENCE_SIDE = 390;

export type StampTextRole = "time" | "period" | "date" | "utcOffset" | "title" | "detail" | "notice";

interface StampTextStyle {
  fontName: FontName;
  fontSize: number;
  lineHeight: number;
  color: string;
}

const TEXT_STYLES: Record<StampTextRole, StampTextStyle> = {
  time: { fontName: "semiBold", fontSize: 29, lineHeight: 36, color: colors.textOnDark },
  period: { fontName: "semiBold", fontSize: 13, lineHeight: 16, color: colors.textOnDark },
  date: { fontName: "semiBold", fontSize: 16, lineHeight: 20, color: colors.textOnDark },
  utcOffset: { fontName: "regular", fontSize: 11, lineHeight: 14, color: colors.textOnDark },
  title: { fontName: "semiBold", fontSize: 13, lineHeight: 18, color: colors.textOnDark },
  detail: { fontName: "regular", fontSize: 12, lineHeight: 17, color: colors.textOnDark },
  notice: { fontName: "semiBold", fontSize: 12, lineHeight: 17, color: colors.warningOnDark },
};

export interface StampMetrics {
  /** Between the panel and the photo's left and bottom edges. */
  margin: number;
  paddingX: number;
  paddingY: number;
  cornerRadius: number;
  maxContentWidth: number;
  /** Between the time and "AM" or "PM". */
  periodGap: number;
  /** Between the time and the date. */
  dateGap: number;
  ruleHeight: number;
  /** Above and below the rule. */
  ruleGap: number;
  getTextStyle(role: StampTextRole): StampTextStyle;
}

/** Returns the stamp's sizes in the unit of `photoSize`: points for an overlay, pixels for a burned stamp. */
export function getStampMetrics(photoSize: PixelSize): StampMetrics {
  const scale = Math.min(photoSize.width, photoSize.height) / REFERENCE_SIDE;
  return {
    margin: 12 * scale,
    paddingX: 12 * scale,
    paddingY: 8 * scale,
    cornerRadius: 8 * scale,
    maxContentWidth: 270 * scale,
    periodGap: 3 * scale,
    dateGap: 10 * scale,
    ruleHeight: 2 * scale,
    ruleGap: 5 * scale,
    getTextStyle(role) {
      const style = TEXT_STYLES[role];
      return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
    },
  };
}
