import { act, fireEvent, screen } from "@testing-library/react-native";

import { selectCaptureById } from "../../store/capturesSlice";
import { createDeferred } from "../support/deferred";
import { openShareSheet } from "../support/openShareSheet";
import { computeSha256 } from "../support/sha256";
import { pressBack } from "../support/systemEvents";

const NAME_PREFIX = "20270108_No-project";

describe("Share", () => {
  test("sends a stamped copy by default", async () => {
    const { pressButton, waitUntilClosed, getSharedNames } = await openShareSheet("share");

    await pressButton("Share");

    await waitUntilClosed();
    expect(getSharedNames()).toEqual([[`${NAME_PREFIX}_1_stamped.jpg`]]);
  });

  test("sends the original, byte for byte, under its file name", async () => {
    const { device, capture, user, pressButton, waitUntilClosed, getSharedNames } =
      await openShareSheet("share");

    await user.press(screen.getByRole("radio", { name: "Original" }));
    await pressButton("Share");

    await waitUntilClosed();
    expect(getSharedNames()).toEqual([[`${NAME_PREFIX}_1.jpg`]]);
    expect(computeSha256(device.shareSheet.shares[0]![0]!.bytes)).toBe(capture.sha256);
  });

  test("opens one sheet for all files, with videos as originals", async () => {
    const { pressButton, waitUntilClosed, getSharedNames } = await openShareSheet("share", [
      "photo",
      "photo",
      "video",
    ]);
    expect(screen.getByText("Share 2 photos and 1 video")).toBeOnTheScreen();

    await pressButton("Share");

    await waitUntilClosed();
    expect(getSharedNames()).toEqual([
      [`${NAME_PREFIX}_1_stamped.jpg`, `${NAME_PREFIX}_2_stamped.jpg`, `${NAME_PREFIX}_3.mp4`],
    ]);
  });

  test("offers no stamp for a video", async () => {
    await openShareSheet("share", ["video"]);

    expect(screen.queryByRole("radio")).toBeNull();
    expect(screen.getByText("Videos go as they were recorded, with no stamp.")).toBeOnTheScreen();
  });

  test("draws no coordinates once the location is switched off", async () => {
    const { device, user, pressButton, waitUntilClosed } = await openShareSheet("share");
    const skia = await device.imageTools.loadSkia();
    const builderPrototype = Object.getPrototypeOf(
      skia.ParagraphBuilder.Make({}, skia.TypefaceFontProvider.Make()),
    );
    const addText = jest.spyOn(builderPrototype, "addText");

    await user.press(screen.getByRole("switch", { name: "Show location on the stamp" }));
    await pressButton("Share");

    await waitUntilClosed();
    expect(addText.mock.calls.flat()).toEqual(["4:09", "PM", "Jan 8, 2027", "UTC−08:00"]);
  });

  test("opens one sheet on a double tap", async () => {
    const { device, waitUntilClosed } = await openShareSheet("share");
    const button = screen.getByRole("button", { name: "Share" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitUntilClosed();
    expect(device.shareSheet.shares).toHaveLength(1);
  });

  test("sends the rest and names a missing file", async () => {
    const { device, captures, pressButton, getSharedNames } = await openShareSheet("share", [
      "photo",
      "photo",
      "photo",
    ]);
    device.fileStore.deleteEntry(captures[1]!.fileUri);

    await pressButton("Share");

    expect(await screen.findByText("1 file left out")).toBeOnTheScreen();
    expect(screen.getByLabelText("File missing: 1")).toBeOnTheScreen();
    expect(screen.getByText(`${NAME_PREFIX}_2.jpg`)).toBeOnTheScreen();
    expect(getSharedNames()).toEqual([[`${NAME_PREFIX}_1_stamped.jpg`, `${NAME_PREFIX}_3_stamped.jpg`]]);
  });

  test("opens no sheet when every file is missing", async () => {
    const { device, capture, pressButton } = await openShareSheet("share");
    device.fileStore.deleteEntry(capture.fileUri);

    await pressButton("Share");

    expect(await screen.findByText("Nothing to share")).toBeOnTheScreen();
    expect(device.shareSheet.shares).toEqual([]);
  });

  test("says when the storage is too full for the copies", async () => {
    const { device, pressButton } = await openShareSheet("share");
    device.fileStore.setFreeSpaceBytes(1000);

    await pressButton("Share");

    expect(await screen.findByText("Not enough storage")).toBeOnTheScreen();
    expect(device.shareSheet.shares).toEqual([]);
  });

  test("says when the share sheet does not open", async () => {
    const { device, pressButton } = await openShareSheet("share");
    jest.spyOn(device.shareSheet, "share").mockRejectedValue(new Error("No activity"));

    await pressButton("Share");

    expect(await screen.findByText(/Sharing couldn’t be started/)).toBeOnTheScreen();
  });

  test("opens no sheet after Cancel during the preparation", async () => {
    const { device, pressButton, waitUntilClosed } = await openShareSheet("share", ["video", "video"]);
    const copying = createDeferred();
    jest.spyOn(device.fileStore, "copy").mockReturnValueOnce(copying.promise);
    await pressButton("Share");
    await screen.findByRole("heading", { name: "Preparing files" });

    await pressButton("Cancel");
    copying.resolve();

    await waitUntilClosed();
    expect(device.shareSheet.shares).toEqual([]);
  });

  test("closes on Back without sending anything", async () => {
    const { device, waitUntilClosed } = await openShareSheet("share");

    await pressBack();

    await waitUntilClosed();
    expect(device.shareSheet.shares).toEqual([]);
  });
});

describe("a mismatched original", () => {
  async function shareMismatchedVideo() {
    const sheet = await openShareSheet("share", ["video"]);
    sheet.device.fileStore.replaceBytes(sheet.capture.fileUri, Uint8Array.of(1, 2, 3));
    await sheet.pressButton("Share");
    await screen.findByText("1 file has changed");
    return sheet;
  }

  test("is named in a warning with the disclaimer", async () => {
    await shareMismatchedVideo();

    expect(screen.getByText(`${NAME_PREFIX}_1.mp4`)).toBeOnTheScreen();
    expect(screen.getByText(/not legal proof, certification or a guarantee/)).toBeOnTheScreen();
  });

  test("has its result stored", async () => {
    const { store, capture } = await shareMismatchedVideo();

    expect(selectCaptureById(store.getState(), capture.id)?.lastVerify).toBe("mismatch");
  });

  test("is sent after Share anyway", async () => {
    const { pressButton, waitUntilClosed, getSharedNames } = await shareMismatchedVideo();

    await pressButton("Share anyway");

    await waitUntilClosed();
    expect(getSharedNames()).toEqual([[`${NAME_PREFIX}_1.mp4`]]);
  });

  test("is not sent after Cancel", async () => {
    const { device, pressButton, waitUntilClosed } = await shareMismatchedVideo();

    await pressButton("Cancel");

    await waitUntilClosed();
    expect(device.shareSheet.shares).toEqual([]);
  });
});

describe("Save", () => {
  test("offers no Cancel while the only file is being saved", async () => {
    const { device, pressButton } = await openShareSheet("save", ["video"]);
    jest.spyOn(device.mediaLibrary, "save").mockReturnValueOnce(createDeferred().promise);

    await pressButton("Save to device");

    await screen.findByRole("heading", { name: "Saving" });
    expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
  });

  test("adds the files to the media library and says so", async () => {
    const { device, pressButton } = await openShareSheet("save", ["photo", "video"]);

    await pressButton("Save to device");

    expect(await screen.findByText("Saved 1 photo and 1 video to your photo library.")).toBeOnTheScreen();
    expect(device.mediaLibrary.savedFiles.map(({ name }) => name)).toEqual([
      `${NAME_PREFIX}_1_stamped.jpg`,
      `${NAME_PREFIX}_2.mp4`,
    ]);
  });

  test("offers the share sheet when access is refused", async () => {
    const { device, pressButton, waitUntilClosed, getSharedNames } = await openShareSheet("save");
    device.mediaLibrary.isWriteAllowed = false;

    await pressButton("Save to device");
    await pressButton("Share instead");

    await waitUntilClosed();
    expect(getSharedNames()).toEqual([[`${NAME_PREFIX}_1_stamped.jpg`]]);
  });

  test("names a file that failed, and offers the share sheet for that file only", async () => {
    const { device, pressButton, waitUntilClosed, getSharedNames } = await openShareSheet("save", [
      "video",
      "video",
    ]);
    jest.spyOn(device.mediaLibrary, "save").mockRejectedValueOnce(new Error("Unsupported format"));

    await pressButton("Save to device");
    await screen.findByText(`${NAME_PREFIX}_1.mp4`);
    await pressButton("Share instead");

    await waitUntilClosed();
    expect(getSharedNames()).toEqual([[`${NAME_PREFIX}_1.mp4`]]);
  });
});
