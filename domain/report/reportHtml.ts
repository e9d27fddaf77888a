import escapeHtml from "escape-html";

import type { Report, ReportFonts, ReportOptions } from "../../types/report";
import type { Box } from "./boxes";
import { createCoverPage, getReportTitle } from "./coverPage";
import { createDaySections } from "./daySections";
import { createHashSection } from "./hashSection";
import { paginateSections } from "./pagination";
import { createPairSections } from "./pairSections";
import { getContentSize, PAPER_SIZES } from "./paper";
import { renderStyleSheet } from "./styleSheet";

/** Returns the content of each page: the cover, the pairs, the captures by day and the list of hashes. */
export function layOutReport(report: Report): Box[] {
  const content = getContentSize(report.options.paper);
  const parts = [
    createPairSections(report, content),
    createDaySections(report, content),
    [createHashSection(report, content)],
  ];
  return [
    ...(report.options.hasCover ? [createCoverPage(report, content)] : []),
    ...parts.flatMap((sections) => paginateSections(sections, content.height)),
  ];
}

/** Returns a self-contained document in which each of `pages` prints on one sheet. */
export function renderReportHtml(pages: readonly Box[], options: ReportOptions, fonts: ReportFonts): string {
  const title = getReportTitle(options);
  const footerText = [title, options.company.trim()]
    .filter((text) => text !== "")
    .map((text) => `<bdi>${escapeHtml(text)}</bdi>`)
    .join(" · ");
  const sections = pages.map(({ html }, index) => {
    const footer = `<footer><div>${footerText}</div><div>Page ${index + 1} of ${pages.length}</div></footer>`;
    return `<section class="page"><article>${html}</article>${footer}</section>`;
  });
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${renderStyleSheet(PAPER_SIZES[options.paper], fonts)}</style>
</head>
<body>${sections.join("")}</body>
</html>`;
}
