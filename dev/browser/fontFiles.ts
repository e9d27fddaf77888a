import { Buffer } from "buffer";

import { FONT_ASSETS } from "../../constants/fontAssets";
import type { FontFiles } from "../../types/media";
import { fetchAssetBytes } from "./assetFiles";

export const browserFontFiles: FontFiles = {
  readBytes: (name) => fetchAssetBytes(FONT_ASSETS[name]),
  readBase64: async (name) => Buffer.from(await fetchAssetBytes(FONT_ASSETS[name])).toString("base64"),
};
