import { colors } from "../../constants/theme";
import type { PageSize } from "../../types/device";
import type { ReportFonts } from "../../types/report";
import { SIDE_MARGIN, TOP_MARGIN } from "./paper";

interface TextStyle {
  fontSize: number;
  lineHeight: number;
  weight: 400 | 600;
  color: string;
}

/** Each name is also a CSS class. */
export const TEXT_STYLES = {
  title: { fontSize: 32, lineHeight: 40, weight: 600, color: colors.heading },
  longTitle: { fontSize: 20, lineHeight: 26, weight: 600, color: colors.heading },
  heading: { fontSize: 14, lineHeight: 19, weight: 600, color: colors.heading },
  strong: { fontSize: 10.5, lineHeight: 15, weight: 600, color: colors.text },
  note: { fontSize: 10.5, lineHeight: 15, weight: 400, color: colors.text },
  value: { fontSize: 9, lineHeight: 13, weight: 400, color: colors.text },
  label: { fontSize: 9, lineHeight: 13, weight: 400, color: colors.secondaryText },
  success: { fontSize: 9, lineHeight: 13, weight: 600, color: colors.success },
  warning: { fontSize: 9, lineHeight: 13, weight: 600, color: colors.warning },
  error: { fontSize: 9, lineHeight: 13, weight: 600, color: colors.error },
  hash: { fontSize: 8, lineHeight: 12, weight: 400, color: colors.secondaryText },
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

/** Keeps a page inside the sheet however the engine rounds, which would otherwise add a blank page. */
const PAGE_HEIGHT_TOLERANCE = 3;

function renderFontFace(family: string, weight: number, base64: string): string {
  // With `swap`, a printer that starts before the font is ready uses a fallback instead of omitting the text.
  return `@font-face { font-family: "${family}"; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}); }`;
}

function renderTextRule([name, { fontSize, lineHeight, weight, color }]: [string, TextStyle]): string {
  return `.${name} { font-size: ${fontSize}pt; line-height: ${lineHeight}pt; font-weight: ${weight}; color: ${color}; }`;
}

/**
 * Android prints a CSS point as a point. iOS lays out 1.25 CSS pixels a point and shrinks a wider document to
 * fit the sheet, so a body of the sheet's width in CSS points (1.33 pixels each) gets the same scale there.
 */
export function renderStyleSheet({ widthPt, heightPt }: PageSize, fonts: ReportFonts): string {
  return `
${renderFontFace("Report Sans", 400, fonts.regular)}
${renderFontFace("Report Sans", 600, fonts.semiBold)}
${renderFontFace("Report Mono", 400, fonts.mono)}
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${widthPt}pt; font-family: "Report Sans", sans-serif; font-variant-ligatures: no-common-ligatures; }
p, h1, h2 { white-space: pre-wrap; overflow-wrap: break-word; }
img { display: block; border-radius: 4pt; }
${Object.entries(TEXT_STYLES).map(renderTextRule).join("\n")}
.hash { font-family: "Report Mono", monospace; }
.page { position: relative; height: ${heightPt - PAGE_HEIGHT_TOLERANCE}pt; overflow: hidden;
  padding: ${TOP_MARGIN}pt ${SIDE_MARGIN}pt 0; }
.page + .page { page-break-before: always; }
.row { display: flex; justify-content: space-between; align-items: flex-start; }
.row > * { flex: none; }
.pushedRight { margin-left: auto; }
.end { text-align: right; }
.crop { position: relative; overflow: hidden; border-radius: 4pt; }
.crop img { position: absolute; }
.badged { position: relative; }
.badged .badge { position: absolute; top: 7pt; right: 7pt; }
.brandRule { background: ${colors.brand}; }
.hairline { background: ${colors.border}; }
.caption { display: flex; align-items: center; white-space: nowrap; }
.caption > * { margin-right: 5pt; }
.caption .strong { color: ${colors.heading}; }
.badge { padding: 0 5pt; border: 0.75pt solid ${colors.inputBorder}; border-radius: 4pt; font-size: 8.5pt;
  line-height: 13pt; font-weight: 600; color: ${colors.heading}; }
.badge.video { border-color: ${colors.heading}; background: ${colors.heading}; color: ${colors.textOnDark}; }
.badge.after { border-color: ${colors.primary}; background: ${colors.primary}; color: ${colors.textOnDark}; }
.badge.mismatch { border-color: ${colors.error}; background: ${colors.error}; color: ${colors.textOnDark}; }
footer { position: absolute; left: ${SIDE_MARGIN}pt; right: ${SIDE_MARGIN}pt; bottom: 18pt; display: flex;
  padding-top: 6pt; border-top: 0.75pt solid ${colors.border}; font-size: 8pt; line-height: 12pt;
  color: ${colors.secondaryText}; white-space: nowrap; }
footer > :first-child { flex: 1; margin-right: 16pt; overflow: hidden; text-overflow: ellipsis; }`;
}
