import { render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";

import { imageTools } from "../../adapters/imageTools";

jest.mock("expo-image", () => ({ Image: () => null }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SOURCE_URI = `${Paths.document.uri}photo.jpg`;
const DESTINATION_URI = `${Paths.cache.uri}thumbnails/photo.jpg`;

/** Returns the native objects that have not been released. */
function mockManipulator(sourceSize: object, saveError?: Error) {
  const liveObjects = new Set<object>();
  let size = sourceSize;
  const trackObject = (members: object) => {
    const nativeObject = { ...members, release: () => liveObjects.delete(nativeObject) };
    liveObjects.add(nativeObject);
    return nativeObject;
  };
  const saveImage = async (savedSize: object) => {
    if (saveError) throw saveError;
    const file = new File(Paths.cache, "manipulated.jpg");
    file.write("jpeg");
    return { uri: file.uri, ...savedSize };
  };
  const context = trackObject({
    resize: jest.fn((newSize: object): object => {
      size = newSize;
      return context;
    }),
    renderAsync: async () => trackObject({ ...size, saveAsync: saveImage.bind(null, size) }),
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return liveObjects;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 400, height: 300 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 300, height: 400 },
  ],
  [
    { width: 120, height: 90 },
    { width: 120, height: 90 },
  ],
])("fits %j into 400 px as %j", async (sourceSize, expectedSize) => {
  const liveObjects = mockManipulator(sourceSize);

  expect(await imageTools.resize(SOURCE_URI, DESTINATION_URI, 400, 0.8)).toEqual(expectedSize);
  expect(new File(DESTINATION_URI).exists).toBe(true);
  expect(liveObjects.size).toBe(0);
});

test("shrinks by at most half in each step", async () => {
  mockManipulator({ width: 4000, height: 3000 });

  await imageTools.resize(SOURCE_URI, DESTINATION_URI, 400, 0.8);

  const { resize } = jest.mocked(ImageManipulator.manipulate).mock.results.at(-1)!.value;
  expect(resize.mock.calls.flat()).toEqual([
    { width: 2000, height: 1500 },
    { width: 1000, height: 750 },
    { width: 500, height: 375 },
    { width: 400, height: 300 },
  ]);
});

test("releases its bitmaps when saving fails", async () => {
  const liveObjects = mockManipulator({ width: 4000, height: 3000 }, new Error("ENOSPC"));

  await expect(imageTools.resize(SOURCE_URI, DESTINATION_URI, 400, 0.8)).rejects.toThrow("ENOSPC");
  expect(liveObjects.size).toBe(0);
});

test.each([false, true])("shows the file itself, uncached, with isFullResolution %s", (isFullResolution) => {
  render(
    <imageTools.ImageView
      uri={SOURCE_URI}
      contentFit="cover"
      style={null}
      isFullResolution={isFullResolution}
    />,
  );

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: SOURCE_URI },
    cachePolicy: "none",
    allowDownscaling: !isFullResolution,
  });
});

test("limits a full-resolution bitmap to 4096 px on Android", () => {
  jest.replaceProperty(Platform, "OS", "android");

  render(<imageTools.ImageView uri={SOURCE_URI} contentFit="contain" style={null} isFullResolution />);

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: SOURCE_URI, width: 4096, height: 4096 },
    allowDownscaling: true,
  });
});
