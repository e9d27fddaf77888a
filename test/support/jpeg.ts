import sharp from "sharp";

export interface JpegOptions {
  /** The stored size, before `orientation` is applied. */
  width?: number;
  height?: number;
  /** A CSS color. */
  color?: string;
  /** The EXIF orientation, 1 to 8. */
  orientation?: number;
}

export async function createJpeg({
  width = 300,
  height = 400,
  color = "#808080",
  orientation,
}: JpegOptions = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } }).jpeg();
  return new Uint8Array(await (orientation ? image.withMetadata({ orientation }) : image).toBuffer());
}

/** Decodes with libvips, independently of the app. The EXIF orientation is reported, not applied. */
export async function decodeImage(bytes: Uint8Array) {
  const image = sharp(Buffer.from(bytes));
  const { format, orientation, exif } = await image.metadata();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return {
    format,
    width: info.width,
    height: info.height,
    orientation,
    hasExif: exif !== undefined,
    /** Returns [red, green, blue]. */
    getPixel(x: number, y: number) {
      const offset = (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
      return [...data.subarray(offset, offset + 3)];
    },
  };
}

/** Compresses far worse than any photo. */
export async function createNoisyJpeg(width: number, height: number) {
  const noise = { type: "gaussian", mean: 128, sigma: 90 } as const;
  const image = sharp({ create: { width, height, channels: 3, background: "gray", noise } });
  return new Uint8Array(await image.jpeg({ quality: 95 }).toBuffer());
}
