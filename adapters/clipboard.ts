import { setStringAsync } from "expo-clipboard";

import type { Clipboard } from "../types/device";

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
