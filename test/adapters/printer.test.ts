import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { printer } from "../../adapters/printer";
import { createNativeError } from "./nativeError";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const A4 = { widthPt: 595.28, heightPt: 841.89 };
const DESTINATION_URI = `${Paths.document.uri}exports/Deck.pdf`;
const report = new File(Paths.cache, "report.pdf");

beforeEach(() => {
  report.write("%PDF");
});

afterEach(() => {
  jest.useRealTimers();
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test("renders at a fixed text size and moves the PDF to the destination", async () => {
  const output = new File(Paths.cache, "output.pdf");
  output.write("%PDF");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: output.uri, numberOfPages: 1 });

  await printer.printToFile("<p>Deck</p>", A4, DESTINATION_URI);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Deck</p>", width: 595, height: 842, textZoom: 100 }),
  );
  expect(await new File(DESTINATION_URI).text()).toBe("%PDF");
  expect(output.exists).toBe(false);
});

test("on Android, the largest document fits in a data URL of 20 MiB", () => {
  jest.replaceProperty(Platform, "OS", "android");
  // Android's base64 has a line break after every 76 characters.
  const dataUrlLength = printer.maxHtmlBytes * (4 / 3) * (77 / 76);

  expect(dataUrlLength).toBeLessThan(20 * 1024 * 1024);
});

test("on Android, rejects a document that the web view would drop", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const html = "é".repeat(printer.maxHtmlBytes / 2 + 1);

  await expect(printer.printToFile(html, A4, DESTINATION_URI)).rejects.toThrow("maxHtmlBytes");
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test("times out a job that never settles", async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));

  const outcome = printer.printToFile("", A4, DESTINATION_URI).catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await outcome).toMatchObject({ name: "TimeoutError" });
});

test("resolves when the user closes the iOS preview", async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError("ERR_PRINT_INCOMPLETE"));

  await expect(printer.previewPdf(report.uri)).resolves.toBeUndefined();
});

test("rejects when the preview cannot open the file", async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError("ERR_INVALID_URL"));

  await expect(printer.previewPdf(report.uri)).rejects.toThrow("ERR_INVALID_URL");
});

test("rejects a missing file without opening the preview", async () => {
  report.delete();

  await expect(printer.previewPdf(report.uri)).rejects.toThrow("does not exist");
  expect(printAsync).not.toHaveBeenCalled();
});
