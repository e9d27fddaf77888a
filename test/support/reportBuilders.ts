import { readFileSync } from "node:fs";

import { layOutReport, renderReportHtml } from "../../domain/report/reportHtml";
import type { Capture } from "../../types/records";
import type { Report, ReportEntry, ReportImage, ReportOptions } from "../../types/report";
import { buildCapture } from "./builders";
import { FONT_PATHS } from "./device/fontFiles";

export function buildReportOptions(overrides: Partial<ReportOptions> = {}): ReportOptions {
  return {
    hasCover: false,
    title: "Kitchen Remodel",
    coverCaptureId: null,
    client: "",
    site: "",
    company: "",
    preparedBy: "",
    hasDetails: true,
    hasPairs: true,
    paper: "letter",
    ...overrides,
  };
}

/** The default image has a size but no pixels, which is enough for a layout. */
export function buildEntries(
  count: number,
  overrides: Partial<Capture> = {},
  image: ReportImage = { width: 300, height: 400, base64: "" },
): ReportEntry[] {
  return Array.from({ length: count }, (_, index) => ({
    capture: buildCapture({ lastVerify: "match", ...overrides }),
    number: index + 1,
    image,
    projectName: null,
    presetName: null,
  }));
}

export function buildReportContent(overrides: Partial<Report> = {}): Report {
  return {
    options: buildReportOptions(),
    createdAt: "2027-01-08T17:00:00.000-08:00",
    timeFormat: { dateFormat: "MMM d, yyyy", uses24HourClock: false },
    hasLocation: true,
    cover: null,
    pairs: [],
    entries: buildEntries(1),
    skippedCaptures: [],
    ...overrides,
  };
}

/** Returns 20 work fields, the most that a project can have. */
export function buildFields(getLabel: (index: number) => string, getValue: (index: number) => string) {
  const keys = Array.from({ length: 20 }, (_, index) => `field-${index}`);
  return {
    fieldLabels: Object.fromEntries(keys.map((key, index) => [key, getLabel(index)])),
    fieldValues: Object.fromEntries(keys.map((key, index) => [key, getValue(index)])),
  };
}

export function renderReport(report: Report) {
  const pages = layOutReport(report);
  const html = renderReportHtml(pages, report.options, {
    regular: readFileSync(FONT_PATHS.regular, "base64"),
    semiBold: readFileSync(FONT_PATHS.semiBold, "base64"),
    mono: readFileSync(FONT_PATHS.mono, "base64"),
  });
  return { html, pageCount: pages.length };
}

/** Returns the markup's text with single spaces. Character references stay encoded. */
export function extractHtmlText(html: string) {
  return html
    .replace(/<style>[^]*<\/style>|<[^>]*>/g, " ")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the JPEG of each `<img>`, in document order. */
export function extractHtmlImages(html: string) {
  return [...html.matchAll(/data:image\/jpeg;base64,([^"]*)/g)].map(([, base64]) =>
    Buffer.from(base64, "base64"),
  );
}
