import { getCompositeContent } from "../../domain/composite";
import { writeComposite } from "../../services/compositeService";
import type { TaskOptions } from "../../types/tasks";
import { createJpeg, decodeImage, type JpegOptions } from "../support/jpeg";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

const PORTRAIT = { width: 300, height: 400 };
const LANDSCAPE = { width: 400, height: 300 };
const RED = [255, 0, 0];
const GREEN = [0, 255, 0];

async function setUpComposite(beforeOptions: JpegOptions = PORTRAIT, afterOptions: JpegOptions = PORTRAIT) {
  const device = createTestDevice();
  const store = await launchStore(device);
  device.camera.queuePhoto(await createJpeg({ ...beforeOptions, color: "#FF0000" }));
  const before = await addCapture(store, device);
  device.camera.queuePhoto(await createJpeg({ ...afterOptions, color: "#00FF00" }));
  const photos = { before, after: await addCapture(store, device) };

  function writeFile(title: string | null = null, taskOptions: TaskOptions = {}) {
    const content = getCompositeContent(photos, null, title, {
      dateFormat: "MMM d, yyyy",
      uses24HourClock: false,
    });
    return writeComposite(device, photos, content, taskOptions);
  }

  async function renderImage(title: string | null = null) {
    const file = await writeFile(title);
    return decodeImage(device.fileStore.getBytes(file?.uri ?? ""));
  }

  const listTemporaryUris = () =>
    device.fileStore.listFileUris().filter((uri) => uri.includes("/temporary/"));
  return { device, photos, writeFile, renderImage, listTemporaryUris };
}

/** Allows for JPEG's loss. */
function expectColor(pixel: number[], expectedColor: number[]) {
  expect(
    pixel.map((value, index) => (Math.abs(value - expectedColor[index]) <= 8 ? expectedColor[index] : value)),
  ).toEqual(expectedColor);
}

test.each([
  {
    name: "portrait photos side by side",
    sizes: [PORTRAIT, PORTRAIT],
    aspectRatio: 3 / 2,
    redAt: [0.48, 0.5],
    greenAt: [0.52, 0.5],
  },
  {
    name: "landscape photos stacked",
    sizes: [LANDSCAPE, LANDSCAPE],
    aspectRatio: 2 / 3,
    redAt: [0.9, 0.48],
    greenAt: [0.9, 0.52],
  },
  {
    name: "a mixed pair at one height",
    sizes: [PORTRAIT, LANDSCAPE],
    aspectRatio: 25 / 12,
    redAt: [0.35, 0.01],
    greenAt: [0.37, 0.5],
  },
  {
    name: "a photo with an EXIF rotation upright",
    sizes: [{ ...LANDSCAPE, orientation: 6 }, PORTRAIT],
    aspectRatio: 3 / 2,
    redAt: [0.48, 0.5],
    greenAt: [0.52, 0.5],
  },
])("draws $name, without metadata", async ({ sizes, aspectRatio, redAt, greenAt }) => {
  const { renderImage } = await setUpComposite(sizes[0], sizes[1]);

  const image = await renderImage();

  expect(image).toMatchObject({ format: "jpeg", hasExif: false });
  expect(image.width / image.height).toBeCloseTo(aspectRatio, 1);
  expectColor(image.getPixel(redAt[0] * image.width, redAt[1] * image.height), RED);
  expectColor(image.getPixel(greenAt[0] * image.width, greenAt[1] * image.height), GREEN);
});

test("draws a label at the top and a stamp with text at the bottom of each photo", async () => {
  const image = await (await setUpComposite()).renderImage();
  const afterLeft = image.width / 2 + 8;
  const countWhitePixels = (left: number) =>
    Array.from({ length: 600 }, (_, offset) => image.getPixel(left + offset, image.height - 145)).filter(
      (pixel) => pixel.every((value) => value > 200),
    ).length;

  expectColor(image.getPixel(70, 100), [255, 255, 255]);
  expectColor(image.getPixel(afterLeft + 70, 100), [0x2f, 0x6f, 0xa8]);
  expect(countWhitePixels(0)).toBeGreaterThan(20);
  expect(countWhitePixels(afterLeft)).toBeGreaterThan(20);
});

test("puts a heading above the photos", async () => {
  const { renderImage } = await setUpComposite();
  const plainImage = await renderImage();

  const image = await renderImage("Sink wall");

  expect(image.height).toBeGreaterThan(plainImage.height);
  expectColor(image.getPixel(image.width - 20, 20), [0x1f, 0x37, 0x59]);
});

test("reads only downsized copies into JavaScript, and leaves only the composite", async () => {
  const { device, writeFile, listTemporaryUris } = await setUpComposite();
  const readBytes = jest.spyOn(device.fileStore, "readBytes");

  const file = await writeFile();

  expect(readBytes.mock.calls).toEqual([
    [expect.stringContaining("/temporary/")],
    [expect.stringContaining("/temporary/")],
  ]);
  expect(listTemporaryUris()).toEqual([file?.uri]);
});

test.each([1, 2])("leaves no file when cancelled after step %i", async (stepCount) => {
  const { writeFile, listTemporaryUris } = await setUpComposite();
  const controller = new AbortController();

  const file = await writeFile(null, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === stepCount && controller.abort(),
  });

  expect(file).toBeNull();
  expect(listTemporaryUris()).toEqual([]);
});

test("rejects and leaves no file if a photo does not decode", async () => {
  const { device, photos, writeFile, listTemporaryUris } = await setUpComposite();
  device.fileStore.replaceBytes(photos.after.fileUri, Uint8Array.of(1, 2, 3));

  await expect(writeFile()).rejects.toThrow();

  expect(listTemporaryUris()).toEqual([]);
});
