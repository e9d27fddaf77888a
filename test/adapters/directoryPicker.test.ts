import { Directory, File, Paths } from "expo-file-system";

import { directoryPicker } from "../../adapters/directoryPicker";
import { createNativeError } from "./nativeError";

const pickDirectoryAsync = jest.spyOn(Directory, "pickDirectoryAsync");

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "resolves with null on %s",
  async (code) => {
    pickDirectoryAsync.mockRejectedValue(createNativeError(code));

    expect(await directoryPicker.pickDirectory()).toBeNull();
  },
);

test("rejects on any other error", async () => {
  pickDirectoryAsync.mockRejectedValue(createNativeError("ERR_MISSING_ACTIVITY"));

  await expect(directoryPicker.pickDirectory()).rejects.toThrow("ERR_MISSING_ACTIVITY");
});

test("copies a file under its own name, and never over an existing one", async () => {
  const source = new File(Paths.cache, "Deck.zip");
  source.write("archive");
  pickDirectoryAsync.mockResolvedValue(Paths.document);
  const directory = (await directoryPicker.pickDirectory())!;

  await directory.copyFile(source.uri);

  expect(await directory.listNames()).toEqual(["Deck.zip"]);
  await expect(directory.copyFile(source.uri)).rejects.toThrow();
});

test("reads names from Android's document URIs", async () => {
  const documentsUri = "content://com.android.externalstorage.documents/tree/primary%3AJobs/document/";
  const entries = ["primary%3AJobs%2FDeck%20A.zip", "1A2B-3C4D%3ARoof.pdf"].map(
    (id) => new File(documentsUri + id),
  );
  pickDirectoryAsync.mockResolvedValue({ list: () => entries } as never);

  const directory = (await directoryPicker.pickDirectory())!;

  expect(await directory.listNames()).toEqual(["Deck A.zip", "Roof.pdf"]);
});
