import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Storage } from "../storage";
import { translateErrors } from "./nativeErrors";

async function removeByPrefix(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await AsyncStorage.multiRemove(keys);
}

export function createStorage(): Storage {
  return {
    read: (key) => translateErrors(AsyncStorage.getItem(key), "storageFailed"),
    write: (key, value) => translateErrors(AsyncStorage.setItem(key, value), "storageFailed"),
    removeByPrefix: (prefix) => translateErrors(removeByPrefix(prefix), "storageFailed"),
  };
}
