import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "../types/storage";

export const keyValueStore: KeyValueStore = {
  async getMany(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
