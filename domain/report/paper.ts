import type { PageSize } from "../../types/device";
import type { PaperSize } from "../../types/report";

export const PAPER_SIZES: Record<PaperSize, PageSize> = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};

/** The regions for which Unicode CLDR gives US Letter. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getDefaultPaper(regionCode: string | null): PaperSize {
  return regionCode === null || LETTER_REGION_CODES.includes(regionCode) ? "letter" : "a4";
}

// Every length in the report's layout is in points.
export const SIDE_MARGIN = 40;
export const TOP_MARGIN = 34;
const FOOTER_HEIGHT = 48;

export interface Size {
  width: number;
  height: number;
}

/** Returns the size of the area between the margins and above the footer. */
export function getContentSize(paper: PaperSize): Size {
  const { widthPt, heightPt } = PAPER_SIZES[paper];
  return { width: widthPt - 2 * SIDE_MARGIN, height: heightPt - TOP_MARGIN - FOOTER_HEIGHT };
}
