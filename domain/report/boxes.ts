import escapeHtml from "escape-html";

import type { ReportImage } from "../../types/report";
import type { Size } from "./paper";
import { TEXT_STYLES, type TextStyleName } from "./styleSheet";
import { wrapText } from "./textWrapping";

/** A piece of HTML with its printed height in points. */
export interface Box {
  height: number;
  html: string;
}

export interface Column extends Box {
  width: number;
}

function toPoints(length: number): string {
  return `${Number(length.toFixed(2))}pt`;
}

export function createSpacer(height: number): Box {
  return { height, html: `<div style="height:${toPoints(height)}"></div>` };
}

export function createRule(className: "brandRule" | "hairline", height: number): Box {
  return { height, html: `<div class="${className}" style="height:${toPoints(height)}"></div>` };
}

export function stackBoxes(boxes: readonly Box[], gap = 0): Box {
  return {
    height: boxes.reduce((sum, { height }) => sum + height, gap * Math.max(0, boxes.length - 1)),
    html: boxes.map(({ html }) => html).join(gap > 0 ? createSpacer(gap).html : ""),
  };
}

export function createColumn(box: Box, width: number, className = ""): Column {
  return {
    ...box,
    width,
    html: `<div class="${className}" style="width:${toPoints(width)}">${box.html}</div>`,
  };
}

/** The width that `columns` leave unused is divided between them. */
export function createRow(columns: readonly Column[], minHeight = 0): Box {
  const height = Math.max(minHeight, ...columns.map((column) => column.height));
  const content = columns.map(({ html }) => html).join("");
  return { height, html: `<div class="row" style="min-height:${toPoints(height)}">${content}</div>` };
}

/** `lines` must already fit their container. */
export function createLines(lines: readonly string[], styleName: TextStyleName, tagName = "p"): Box {
  const height = lines.length * TEXT_STYLES[styleName].lineHeight;
  const attributes = `dir="auto" class="${styleName}" style="min-height:${toPoints(height)}"`;
  return { height, html: `<${tagName} ${attributes}>${escapeHtml(lines.join("\n"))}</${tagName}>` };
}

export function wrapLines(text: string, styleName: TextStyleName, width: number): string[] {
  return wrapText(text, width / TEXT_STYLES[styleName].fontSize);
}

export function createText(text: string, styleName: TextStyleName, width: number, tagName = "p"): Box {
  return createLines(wrapLines(text, styleName, width), styleName, tagName);
}

export function createHeading(text: string, width: number): Box {
  const title = createText(text, "heading", width, "h2");
  return stackBoxes([title, createSpacer(4), createRule("brandRule", 1.5), createSpacer(11)]);
}

function renderImage(image: ReportImage, description: string, style: string): string {
  return `<img alt="${escapeHtml(description)}" style="${style}" src="data:image/jpeg;base64,${image.base64}">`;
}

/** Scales `image` to fit inside `bounds`. */
export function createImage(image: ReportImage, description: string, bounds: Size): Column {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const style = `width:${toPoints(width)};height:${toPoints(height)}`;
  return { width, height, html: renderImage(image, description, style) };
}

/** Scales `image` to fill `bounds`. A container crops it, so that the PDF embeds the JPEG unchanged. */
export function createCroppedImage(image: ReportImage, description: string, bounds: Size): Box {
  const scale = Math.max(bounds.width / image.width, bounds.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const offset = `left:${toPoints((bounds.width - width) / 2)};top:${toPoints((bounds.height - height) / 2)}`;
  const content = renderImage(
    image,
    description,
    `width:${toPoints(width)};height:${toPoints(height)};${offset}`,
  );
  return {
    height: bounds.height,
    html: `<div class="crop" style="height:${toPoints(bounds.height)}">${content}</div>`,
  };
}

/** Splits `items` into consecutive groups of at most `size`. */
export function splitIntoChunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
