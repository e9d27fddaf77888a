import type { PDFPageProxy } from "pdfjs-dist";

/** The legacy build runs on Node 20. It is an ES module, and the tests are compiled to CommonJS. */
function loadPdfJs() {
  return import("pdfjs-dist/legacy/build/pdf.mjs");
}

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** `transform` maps a rectangle at the origin onto the page, whose y axis points up. */
function getBounds([scaleX, , , scaleY, x, y]: number[], pageHeight: number): Bounds {
  const distancesFromTop = [pageHeight - y, pageHeight - y - scaleY];
  return {
    left: x,
    right: x + scaleX,
    top: Math.min(...distancesFromTop),
    bottom: Math.max(...distancesFromTop),
  };
}

async function listImageBounds(page: PDFPageProxy, pageHeight: number) {
  const { OPS, Util } = await loadPdfJs();
  const { fnArray, argsArray } = await page.getOperatorList();
  const transforms = [[1, 0, 0, 1, 0, 0]];
  const images: Bounds[] = [];
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) transforms.push(transforms.at(-1));
    if (operator === OPS.restore) transforms.pop();
    if (operator === OPS.transform) transforms.push(Util.transform(transforms.pop(), argsArray[index]));
    if (operator === OPS.paintImageXObject) images.push(getBounds(transforms.at(-1), pageHeight));
  }
  return images;
}

async function readPage(page: PDFPageProxy) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  const textRuns = items
    .filter((item) => "str" in item && item.str.trim() !== "")
    .map(({ str, transform: [, , , , x, y], ...size }) => ({
      text: str,
      ...getBounds([size.width, 0, 0, size.height, x, y], height),
    }));
  const text = textRuns.map((run) => run.text).join(" ");
  return { width, height, text, textRuns, images: await listImageBounds(page, height) };
}

/** Reads each page with PDF.js, independently of the app. Lengths are in points from the top left corner. */
export async function readPdf(bytes: Uint8Array) {
  const { getDocument } = await loadPdfJs();
  const document = await getDocument({ data: new Uint8Array(bytes), isEvalSupported: false }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  await document.destroy();
  return pages;
}
