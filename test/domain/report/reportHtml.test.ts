import fc from "fast-check";

import { HASH_SCOPE_NOTICE, INTEGRITY_DISCLAIMER, RECOVERED_LABEL } from "../../../domain/integrity";
import { getContentSize } from "../../../domain/report/paper";
import { layOutReport } from "../../../domain/report/reportHtml";
import { buildCapture, buildFix } from "../../support/builders";
import {
  buildEntries,
  buildFields,
  buildReportContent,
  buildReportOptions,
  extractHtmlImages,
  extractHtmlText,
  renderReport,
} from "../../support/reportBuilders";

function listImageCounts(overrides) {
  return layOutReport(buildReportContent(overrides)).map(({ html }) => extractHtmlImages(html).length);
}

function listPageTexts(overrides) {
  return layOutReport(buildReportContent(overrides)).map(({ html }) => extractHtmlText(html));
}

describe.each(["letter", "a4"])("on %s paper", (paper) => {
  const options = buildReportOptions({ paper });
  const gridOptions = buildReportOptions({ paper, hasDetails: false });

  test("puts two photos with details on a page", () => {
    expect(listImageCounts({ options, entries: buildEntries(5) })).toEqual([2, 2, 1, 0]);
  });

  test("puts two photos of different days on a page", () => {
    const entries = [...buildEntries(1, { takenAt: "2027-01-07T09:00:00.000-08:00" }), ...buildEntries(1)];

    expect(listImageCounts({ options, entries })).toEqual([2, 0]);
  });

  test("gives a photo its own page if its details need the room", () => {
    const fields = buildFields(
      (index) => `Item ${index}`,
      () => "Passed",
    );
    const entries = buildEntries(2, { ...fields, note: "word ".repeat(100) });

    expect(listImageCounts({ options, entries })).toEqual([1, 1, 0]);
  });

  test("puts four photos without details on a page, even with long captions", () => {
    const entries = buildEntries(5, { recovered: true }).map((entry) => ({ ...entry, projectName: "Deck" }));

    expect(listImageCounts({ options: gridOptions, entries })).toEqual([4, 1, 0]);
  });

  test("puts six landscape photos without details on a page", () => {
    const entries = buildEntries(7, {}, { width: 400, height: 300, base64: "" });

    expect(listImageCounts({ options: gridOptions, entries })).toEqual([6, 1, 0]);
  });

  test("fills no page beyond its height, whatever the text and the image's shape", () => {
    const units = fc.constantFrom("W", "厨", "Ж", "x\n", "WWWWWWW ", "س");
    const sides = fc.integer({ min: 100, max: 1800 });
    fc.assert(
      fc.property(units, sides, sides, fc.boolean(), (unit, width, height, hasDetails) => {
        const fill = (length) => unit.repeat(length).slice(0, length);
        const details = {
          ...buildFields(
            () => fill(40),
            () => fill(200),
          ),
          note: fill(500),
          recovered: true,
        };
        const [before, after] = buildEntries(
          2,
          { ...details, fileName: "W".repeat(104) },
          { width, height, base64: "" },
        ).map((entry) => ({ ...entry, projectName: fill(80).replace(/\n/g, " "), presetName: fill(60) }));
        const names = { title: fill(80), company: fill(80), client: fill(200), site: fill(200) };
        const report = buildReportContent({
          options: buildReportOptions({ ...names, paper, hasDetails, hasCover: true }),
          cover: after,
          pairs: [{ title: after.projectName, before, after }],
          entries: [before, after],
        });

        const heights = layOutReport(report).map((page) => page.height);

        expect(Math.max(...heights)).toBeLessThan(getContentSize(paper).height + 0.01);
      }),
      { numRuns: 60 },
    );
  });
});

test("orders the cover, the pairs, the days and the hashes", () => {
  const [before, after] = buildEntries(2);
  const options = buildReportOptions({ hasCover: true, client: "Ana Reyes", preparedBy: "Dana Ortiz" });

  const texts = listPageTexts({
    options,
    entries: [before, after],
    pairs: [{ title: "Sink", before, after }],
  });

  expect(texts).toEqual([
    expect.stringMatching(
      /Kitchen Remodel Client Ana Reyes Prepared by Dana Ortiz .* 2 photos 1 Before\/After pair/,
    ),
    expect.stringMatching(/^Before and After: Sink/),
    expect.stringMatching(/^Friday, Jan 8, 2027 1 · 4:09 PM/),
    expect.stringMatching(/^Fingerprints of the originals/),
  ]);
});

test("numbers the pages", () => {
  const { html } = renderReport(buildReportContent());

  expect(html.match(/Page \d+ of \d+/g)).toEqual(["Page 1 of 2", "Page 2 of 2"]);
});

test("escapes all user text", () => {
  const text = '<b>&"';
  const details = {
    note: text,
    fileName: text,
    ...buildFields(
      () => text,
      () => text,
    ),
  };
  const [entry] = buildEntries(1, details).map((item) => ({ ...item, projectName: text, presetName: text }));
  const cover = { title: text, client: text, site: text, company: text, preparedBy: text, hasCover: true };
  const pairs = [{ title: text, before: entry, after: entry }];

  const { html } = renderReport(
    buildReportContent({ options: buildReportOptions(cover), cover: entry, entries: [entry], pairs }),
  );

  expect(html).toContain("&lt;b&gt;&amp;&quot;");
  expect(html).not.toContain("<b>");
});

test.each([true, false])("shows the location only if the stamp does (hasLocation=%s)", (hasLocation) => {
  const [text] = listPageTexts({ hasLocation, entries: buildEntries(1, { location: buildFix() }) });

  expect(text.includes("45.52306")).toBe(hasLocation);
});

describe.each([true, false])("with hasDetails=%s", (hasDetails) => {
  const options = buildReportOptions({ hasDetails });

  test.each([
    ["Mismatch", { lastVerify: "mismatch" }],
    [RECOVERED_LABEL, { recovered: true }],
  ])("shows %s in the pair, beside the photo and in the closing list", (label, overrides) => {
    const [before, after] = [...buildEntries(1, overrides), ...buildEntries(1)];

    const texts = listPageTexts({
      options,
      entries: [before, after],
      pairs: [{ title: null, before, after }],
    });

    const textsBeforeNotice = texts.map((text) => text.split("The pictures in this report")[0]);
    expect(textsBeforeNotice).toEqual(Array(3).fill(expect.stringContaining(label)));
  });

  test("shows a video's duration and file name", () => {
    const [text] = listPageTexts({
      options,
      entries: buildEntries(1, { kind: "video", fileName: "tour.mp4" }),
    });

    expect(text).toMatch(/Video 0:03 .*tour\.mp4/);
  });
});

test("closes with each hash, its result, the skipped files and the notices", () => {
  const [matched] = buildEntries(1);
  const [changed] = buildEntries(1, { lastVerify: "mismatch", mismatchSha256: "f".repeat(64) });
  const missing = buildCapture({ lastVerify: "missing" });

  const text = listPageTexts({ entries: [matched, changed], skippedCaptures: [missing] }).at(-1);

  expect(text).toContain(`${matched.capture.fileName} ${matched.capture.sha256} Match`);
  expect(text).toContain(`Recorded: ${changed.capture.sha256} Now: ${"f".repeat(64)} Mismatch`);
  expect(text).toContain(`${missing.fileName} ${missing.sha256} Skipped: file missing`);
  expect(text).toContain(`${HASH_SCOPE_NOTICE} ${INTEGRITY_DISCLAIMER}`);
});
