import type {
  ImageFormat,
  SkCanvas,
  SkData,
  SkImage,
  SkPaint,
  SkParagraph,
  SkTypefaceFontProvider,
} from "@shopify/react-native-skia";

import { fontFamilies } from "../constants/theme";
import type { DeviceServices } from "../types/device";
import type { FontName, PixelSize, SkiaApi } from "../types/media";
import { yieldToEventLoop } from "./tasks";

/** `ImageFormat.JPEG`. Importing the enum's value would load the native module. */
const JPEG_FORMAT: ImageFormat = 3;
const FONT_NAMES: readonly FontName[] = ["regular", "semiBold"];

interface SkiaObject {
  dispose(): void;
}

/** The Skia API with the bundled fonts, valid for the duration of one `runWithSkia` callback. */
export interface SkiaScope {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
  /** Returns `object`, which is disposed when the scope ends. */
  track<T extends SkiaObject>(object: T): T;
}

interface ParagraphStyle {
  fontName: FontName;
  fontSize: number;
  lineHeight: number;
  color: string;
}

export class ImageDecodeError extends Error {
  constructor(byteCount: number) {
    super(`Skia cannot decode the image (byteCount=${byteCount})`);
    this.name = "ImageDecodeError";
  }
}

/**
 * Runs the synchronous `callback`, then disposes every tracked object: a 12 MP photo holds about 100 MB of
 * native memory, which must not wait for the garbage collector.
 */
export async function runWithSkia<T>(device: DeviceServices, callback: (scope: SkiaScope) => T): Promise<T> {
  const skia = await device.imageTools.loadSkia();
  const fonts = await Promise.all(
    FONT_NAMES.map(async (name) => ({ name, bytes: await device.fontFiles.readBytes(name) })),
  );
  // The callback blocks the JavaScript thread, so pending renders and presses run first.
  await yieldToEventLoop();

  const objects: SkiaObject[] = [];
  function track<O extends SkiaObject>(object: O): O {
    objects.push(object);
    return object;
  }

  try {
    const scope = { skia, track, fontProvider: track(skia.TypefaceFontProvider.Make()) };
    for (const { name, bytes } of fonts) registerFont(scope, name, bytes);
    return callback(scope);
  } finally {
    for (const object of objects.reverse()) object.dispose();
  }
}

function registerFont(scope: SkiaScope, name: FontName, bytes: Uint8Array): void {
  const typeface = scope.skia.Typeface.MakeFreeTypeFaceFromData(createData(scope, bytes));
  if (typeface === null) throw new Error(`Skia cannot parse the font (name=${name})`);
  scope.fontProvider.registerFont(scope.track(typeface), fontFamilies[name]);
}

function createData({ skia, track }: SkiaScope, bytes: Uint8Array): SkData {
  // The native `fromBytes` reads the whole underlying buffer, ignoring a view's offset and length.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return track(skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes)));
}

/** Returns the upright image: Skia applies the EXIF orientation. Throws `ImageDecodeError`. */
export function decodeImage(scope: SkiaScope, bytes: Uint8Array): SkImage {
  const image = scope.skia.Image.MakeImageFromEncoded(createData(scope, bytes));
  if (image === null) throw new ImageDecodeError(bytes.byteLength);
  return scope.track(image);
}

/** Returns a JPEG without metadata of what `draw` paints. `quality` is 0 to 1. */
export function renderJpeg(
  { skia, track }: SkiaScope,
  size: PixelSize,
  quality: number,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  // A CPU surface, because a full-size photo can exceed the GPU's maximum texture size.
  const surface = skia.Surface.Make(size.width, size.height);
  if (surface === null)
    throw new Error(`Skia cannot allocate a surface (width=${size.width}, height=${size.height})`);
  draw(track(surface).getCanvas());

  // The native encoder returns null on failure, although its declared type does not say so.
  const bytes: Uint8Array | null = track(surface.makeImageSnapshot()).encodeToBytes(
    JPEG_FORMAT,
    Math.round(quality * 100),
  );
  if (bytes === null)
    throw new Error(`Skia cannot encode a JPEG (width=${size.width}, height=${size.height})`);
  return bytes;
}

/**
 * Returns `text` wrapped at `maxWidth` and ellipsized after `maxLineCount` lines. Unlike `drawText`, a paragraph
 * shapes complex scripts and falls back to system fonts.
 */
export function layOutParagraph(
  { skia, fontProvider, track }: SkiaScope,
  text: string,
  style: ParagraphStyle,
  maxWidth: number,
  maxLineCount: number,
): SkParagraph {
  // The builder is not tracked: its native object has no `dispose`.
  const paragraph = skia.ParagraphBuilder.Make({ maxLines: maxLineCount, ellipsis: "…" }, fontProvider)
    .pushStyle({
      color: skia.Color(style.color),
      fontFamilies: [fontFamilies[style.fontName]],
      fontSize: style.fontSize,
      heightMultiplier: style.lineHeight / style.fontSize,
      halfLeading: true,
    })
    .addText(text)
    .build();
  track(paragraph).layout(maxWidth);
  return paragraph;
}

export function createFillPaint({ skia, track }: SkiaScope, color: string): SkPaint {
  const paint = track(skia.Paint());
  paint.setColor(skia.Color(color));
  return paint;
}
