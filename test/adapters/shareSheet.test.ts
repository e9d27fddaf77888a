import { shareAsync } from "expo-sharing";
import Share from "react-native-share";

import { shareSheet } from "../../adapters/shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const PHOTO = { uri: "file:///cache/a.jpg", mimeType: "image/jpeg" };
const OTHER_PHOTO = { uri: "file:///cache/b.jpg", mimeType: "image/jpeg" };
const VIDEO = { uri: "file:///cache/c.mp4", mimeType: "video/mp4" };

afterEach(() => jest.clearAllMocks());

test("shares one file through expo-sharing", async () => {
  await shareSheet.share([PHOTO]);

  expect(shareAsync).toHaveBeenCalledWith(PHOTO.uri, { mimeType: "image/jpeg" });
  expect(Share.open).not.toHaveBeenCalled();
});

test.each([
  ["image/jpeg", OTHER_PHOTO],
  ["*/*", VIDEO],
])("shares several files in one sheet as %s", async (type, secondFile) => {
  await shareSheet.share([PHOTO, secondFile]);

  expect(Share.open).toHaveBeenCalledWith({ urls: [PHOTO.uri, secondFile.uri], type, failOnCancel: false });
});

test("rejects while another sheet is open", async () => {
  const firstShare = shareSheet.share([PHOTO]);

  await expect(shareSheet.share([PHOTO, VIDEO])).rejects.toThrow("Another share sheet is open");
  await firstShare;
});

test("opens again after a failure", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"));
  await expect(shareSheet.share([PHOTO])).rejects.toThrow("No activity");

  await expect(shareSheet.share([PHOTO])).resolves.toBeUndefined();
});
