import sharp from "sharp";

import type { StampContent } from "../../domain/stamp";
import { getStampContent } from "../../domain/stamp";
import { ImageDecodeError } from "../../services/skiaService";
import { renderStampedJpeg } from "../../services/stampService";
import { buildCapture, buildFix } from "../support/builders";
import { createJpeg, decodeImage } from "../support/jpeg";
import { createTestDevice } from "../support/testDevice";

const CONTENT: StampContent = {
  clock: { time: "9:41", period: "AM", date: "Jan 8, 2027", utcOffset: "UTC−08:00" },
  lines: [{ text: "Kitchen Remodel", role: "title", maxLineCount: 2 }],
};

function stampPhoto(photoBytes: Uint8Array, content: StampContent | null = CONTENT) {
  return renderStampedJpeg(createTestDevice(), photoBytes, content, 0.9);
}

/** Returns the bounding box of the dark pixels, which on a light photo is the panel. */
async function findPanel(jpegBytes: Uint8Array) {
  const { width, height, getPixel } = await decodeImage(jpegBytes);
  const panel = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (Math.max(...getPixel(x, y)) > 120) continue;
      panel.left = Math.min(panel.left, x);
      panel.top = Math.min(panel.top, y);
      panel.right = Math.max(panel.right, x + 1);
      panel.bottom = Math.max(panel.bottom, y + 1);
    }
  }
  return panel;
}

/** A 400×300 JPEG whose quadrants are red, green, blue and yellow. */
async function createQuadrantJpeg(orientation: number) {
  const pixels = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]);
  const image = sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } });
  const resized = image.resize(400, 300, { fit: "fill", kernel: "nearest" });
  return new Uint8Array(await resized.jpeg().withMetadata({ orientation }).toBuffer());
}

async function readCorners(jpegBytes: Uint8Array) {
  const { width, height, getPixel } = await decodeImage(jpegBytes);
  const pixels = [
    getPixel(2, 2),
    getPixel(width - 2, 2),
    getPixel(2, height - 2),
    getPixel(width - 2, height - 2),
  ];
  return { width, height, colors: pixels.map((pixel) => pixel.map((channel) => channel > 127)) };
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])("a photo with EXIF orientation %i", (orientation) => {
  test("becomes an upright copy of the same size", async () => {
    const photoBytes = await createQuadrantJpeg(orientation);
    const uprightBytes = await sharp(Buffer.from(photoBytes)).autoOrient().jpeg().toBuffer();

    const copyBytes = await stampPhoto(photoBytes);

    expect(await readCorners(copyBytes)).toEqual(await readCorners(uprightBytes));
  });

  test("gets the panel at the bottom left", async () => {
    const copyBytes = await stampPhoto(
      await createJpeg({ width: 520, height: 390, color: "white", orientation }),
    );

    const { height } = await decodeImage(copyBytes);
    const panel = await findPanel(copyBytes);
    expect(panel).toMatchObject({ left: 12, bottom: height - 12 });
    expect(panel.top).toBeGreaterThan(height / 2);
  });
});

test("writes a JPEG without the original's metadata", async () => {
  const photoBytes = await sharp(Buffer.from(await createJpeg()))
    .withExif({ IFD0: { Make: "Acme" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "45/1 31/1 23/1" } })
    .toBuffer();

  const copy = await decodeImage(await stampPhoto(new Uint8Array(photoBytes)));

  expect(copy).toMatchObject({ format: "jpeg", hasExif: false });
});

test("scales the panel with the photo's shorter side", async () => {
  const small = await findPanel(
    await stampPhoto(await createJpeg({ width: 390, height: 520, color: "white" })),
  );
  const large = await findPanel(
    await stampPhoto(await createJpeg({ width: 1200, height: 780, color: "white" })),
  );

  expect((large.right - large.left) / (small.right - small.left)).toBeCloseTo(2, 1);
  expect((large.bottom - large.top) / (small.bottom - small.top)).toBeCloseTo(2, 1);
});

test("draws the text", async () => {
  const photoBytes = await createJpeg({ color: "black" });

  const copyBytes = await stampPhoto(photoBytes, { clock: CONTENT.clock, lines: [] });

  const { channels } = await sharp(Buffer.from(copyBytes)).stats();
  expect(channels[0]?.max).toBeGreaterThan(240);
});

test("wraps long text up to its line limit", async () => {
  const photoBytes = await createJpeg({ width: 390, height: 520, color: "white" });
  async function measurePanelHeight(wordCount: number) {
    const line = { text: "conduit ".repeat(wordCount), role: "detail", maxLineCount: 3 } as const;
    const panel = await findPanel(await stampPhoto(photoBytes, { clock: null, lines: [line] }));
    return panel.bottom - panel.top;
  }

  expect(await measurePanelHeight(8)).toBeGreaterThan(await measurePanelHeight(1));
  expect(await measurePanelHeight(16)).toBeGreaterThan(await measurePanelHeight(8));
  expect(await measurePanelHeight(200)).toBe(await measurePanelHeight(16));
});

test.each([
  [390, 520],
  [520, 390],
  [390, 390],
])("keeps the largest possible panel inside a %i×%i photo", async (width, height) => {
  const longText = "W".repeat(500);
  const capture = buildCapture({
    location: buildFix(),
    fieldValues: { room: longText },
    fieldLabels: { room: "Room" },
    note: longText,
    recovered: true,
  });
  const content = getStampContent(
    capture,
    { projectName: longText, presetName: longText },
    ["dateTime", "location", "project", "preset", "workFields", "note", "hash"],
    { dateFormat: "MMM d, yyyy", uses24HourClock: false },
  );

  const panel = await findPanel(
    await stampPhoto(await createJpeg({ width, height, color: "white" }), content),
  );

  expect(panel.top).toBeGreaterThanOrEqual(12);
  expect(panel.right).toBeLessThanOrEqual(width - 12);
});

test("draws no panel without content", async () => {
  const copyBytes = await stampPhoto(await createJpeg({ color: "white" }), null);

  const { channels } = await sharp(Buffer.from(copyBytes)).stats();
  expect(channels[0]?.min).toBeGreaterThan(250);
});

test("passes Skia a whole buffer when the bytes are a view into a larger one", async () => {
  const device = createTestDevice();
  const fromBytes = jest.spyOn((await device.imageTools.loadSkia()).Data, "fromBytes");
  const photoBytes = await createJpeg();
  const view = Uint8Array.of(0, ...photoBytes).subarray(1);

  await renderStampedJpeg(device, view, CONTENT, 0.9);

  expect(fromBytes.mock.lastCall?.[0].buffer.byteLength).toBe(photoBytes.byteLength);
});

test("disposes the decoded image when a later step fails", async () => {
  const device = createTestDevice();
  const skia = await device.imageTools.loadSkia();
  const photoBytes = await createJpeg();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(photoBytes))!;
  const dispose = jest.spyOn(image, "dispose");
  jest.spyOn(skia.Image, "MakeImageFromEncoded").mockReturnValueOnce(image);
  jest.spyOn(skia.Surface, "Make").mockReturnValueOnce(null);

  await expect(renderStampedJpeg(device, photoBytes, CONTENT, 0.9)).rejects.toThrow("cannot allocate");

  expect(dispose).toHaveBeenCalledTimes(1);
});

test("rejects bytes that are not an image", async () => {
  await expect(stampPhoto(Uint8Array.of(1, 2, 3))).rejects.toThrow(ImageDecodeError);
});
