import { expect, type Page, test } from "@playwright/test";

import { INTEGRITY_DISCLAIMER } from "../../domain/integrity";
import { PAPER_SIZES } from "../../domain/report/paper";
import { measureWidthEm } from "../../domain/report/textWrapping";
import type { Report } from "../../types/report";
import { createJpeg } from "../support/jpeg";
import {
  buildEntries,
  buildFields,
  buildReportContent,
  buildReportOptions,
  renderReport,
} from "../support/reportBuilders";
import { readPdf } from "./support/pdf";

const MARGIN_PT = 39;
const FOOTER_HEIGHT_PT = 40;

async function createImage(width = 300, height = 400) {
  return { width, height, base64: Buffer.from(await createJpeg({ width, height })).toString("base64") };
}

async function printReport(page: Page, report: Report) {
  const { html, pageCount } = renderReport(report);
  const { widthPt, heightPt } = PAPER_SIZES[report.options.paper];
  await page.setContent(html);
  const pages = await readPdf(await page.pdf({ width: `${widthPt / 72}in`, height: `${heightPt / 72}in` }));
  expect(pages).toHaveLength(pageCount);
  return pages;
}

/** Returns `length` characters of words that occur nowhere else in the report. */
function createWords(prefix: string, length: number) {
  return Array.from({ length }, (_, index) => `${prefix}w${index}`)
    .join(" ")
    .slice(0, length);
}

/** Everything on a page but its footer, which must hold exactly the title and the page number. */
function listBodyRuns(pages) {
  return pages.map(({ textRuns, height }, index) => {
    const footerRuns = textRuns.filter(({ bottom }) => bottom > height - FOOTER_HEIGHT_PT);
    expect(footerRuns.map(({ text }) => text)).toEqual([
      "Kitchen Remodel",
      `Page ${index + 1} of ${pages.length}`,
    ]);
    return textRuns.filter((run) => !footerRuns.includes(run));
  });
}

function expectCompletePages(pages, entries) {
  const bodyRuns = listBodyRuns(pages);
  for (const [index, { width, height, images }] of pages.entries()) {
    const overflowingItems = [...images, ...bodyRuns[index]].filter(
      ({ left, right, top, bottom }) =>
        left < MARGIN_PT || right > width - MARGIN_PT || top < 0 || bottom > height - FOOTER_HEIGHT_PT,
    );
    expect(overflowingItems).toEqual([]);
    expect(bodyRuns[index].length, `page ${index + 1} has more than a heading`).toBeGreaterThan(1);
  }
  expect(pages.flatMap(({ images }) => images)).toHaveLength(entries.length);

  const removeSpaces = (text) => text.replace(/\s/g, "");
  const bodyText = removeSpaces(
    bodyRuns
      .flat()
      .map(({ text }) => text)
      .join(""),
  ).replace(/Photo\d,continued/g, "");
  const expectedTexts = entries.flatMap(({ capture }) => [
    capture.note,
    ...Object.values(capture.fieldLabels),
    ...Object.values(capture.fieldValues),
  ]);
  expect(expectedTexts.filter((text) => !bodyText.includes(removeSpaces(text)))).toEqual([]);
}

for (const paper of ["letter", "a4"] as const) {
  const options = buildReportOptions({ paper });

  for (const photoCount of [1, 2, 3, 5]) {
    test(`${photoCount} photos with full details on ${paper} give no blank page, split photo or lost text`, async ({
      page,
    }) => {
      const images = [await createImage(300, 400), await createImage(400, 300)];
      const entries = buildEntries(photoCount).map((entry, index) => {
        // Short values fit beside the photo; long ones continue on further pages.
        const valueLength = index % 3 === 0 ? 200 : 12;
        const fields = buildFields(
          (fieldIndex) => `P${index}L${fieldIndex}.`,
          (fieldIndex) => createWords(`p${index}f${fieldIndex}`, valueLength),
        );
        const capture = { ...entry.capture, ...fields, note: createWords(`n${index}`, 500) };
        return { ...entry, capture, image: images[index % 2] };
      });

      const pages = await printReport(page, buildReportContent({ options, entries }));

      expectCompletePages(pages, entries);
    });
  }

  test(`line breaks and unbroken wide words on ${paper} lose no text`, async ({ page }) => {
    const note = Array.from({ length: 250 }, (_, index) => index % 10).join("\n");
    const fields = buildFields(
      (index) => String(index).padEnd(40, "M"),
      (index) => String(index).padEnd(200, "W"),
    );
    const entries = buildEntries(1, { ...fields, note }, await createImage());

    const pages = await printReport(page, buildReportContent({ options, entries }));

    expectCompletePages(pages, entries);
  });
}

test("prints the cover, the pairs, the photos and the hashes on A4 sheets", async ({ page }) => {
  const entries = buildEntries(3, {}, await createImage());
  const [before, after] = entries;
  const options = buildReportOptions({ paper: "a4", hasCover: true, client: "Ana Reyes" });

  const pages = await printReport(
    page,
    buildReportContent({ options, entries, cover: after, pairs: [{ title: "Sink", before, after }] }),
  );

  expect(pages.map(({ images }) => images.length)).toEqual([1, 2, 2, 1, 0]);
  expect(Math.abs(pages[0].width - 595) + Math.abs(pages[0].height - 842)).toBeLessThan(2);
  expect(pages[0].text).toContain("Ana Reyes");
  expect(pages[1].text).toContain("Before and After: Sink");
  expect(pages[4].text).toContain(before.capture.sha256);
  expect(pages[4].text).toContain(INTEGRITY_DISCLAIMER);
});

test("prints <b>& literally", async ({ page }) => {
  const entries = buildEntries(1, { note: "<b>& bold?</b>" }, await createImage());

  const [firstPage] = await printReport(page, buildReportContent({ entries }));

  expect(firstPage.text).toContain("<b>& bold?</b>");
});

test("aligns an Arabic note to the right", async ({ page }) => {
  const entries = buildEntries(1, { note: "تم التركيب" }, await createImage());

  await page.setContent(renderReport(buildReportContent({ entries })).html);

  await expect(page.getByText("تم التركيب")).toHaveCSS("direction", "rtl");
});

test("underestimates the width of no Latin, Greek or Cyrillic character of the bundled font", async ({
  page,
}) => {
  const characters = Array.from({ length: 0x460 }, (_, code) => String.fromCharCode(code)).filter(
    (character) => /[ -~À-ÿĀ-ċΑ-ΡΣ-Ωα-ωА-џ]/.test(character),
  );
  await page.setContent(renderReport(buildReportContent()).html);

  const widthsEm = await page.evaluate(async (texts) => {
    const context = document.createElement("canvas").getContext("2d");
    context.font = '600 1000px "Report Sans"';
    await document.fonts.load(context.font);
    return texts.map((text) => context.measureText(text).width / 1000);
  }, characters);

  const underestimates = characters
    .map((character, index) => ({ character, widthEm: widthsEm[index] }))
    .filter(({ character, widthEm }) => widthEm > measureWidthEm(character) + 0.001);
  expect(underestimates).toEqual([]);
});
