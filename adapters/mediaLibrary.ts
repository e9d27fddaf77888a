import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

import type { MediaLibrary } from "../types/device";

const ANDROID_11_API_LEVEL = 30;

export const mediaLibrary: MediaLibrary = {
  async requestWriteAccess() {
    // From Android 11 on, adding to the media store needs no permission.
    if (Platform.OS === "android" && Platform.Version >= ANDROID_11_API_LEVEL) return true;
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },

  async save(uri) {
    await Asset.create(uri);
  },
};
