import { ServiceError } from "@/services/serviceError";
import type { Storage } from "@/services/storage";

export interface StorageState {
  entries: Record<string, string>;
  isFull: boolean;
}

export function createStorageState(): StorageState {
  return { entries: {}, isFull: false };
}

export function createFakeStorage(state: StorageState): Storage {
  return {
    read: async (key) => state.entries[key] ?? null,
    async write(key, value) {
      if (state.isFull) throw new ServiceError("storageFailed", `No space to write "${key}".`);
      state.entries[key] = value;
    },
    async removeByPrefix(prefix) {
      for (const key of Object.keys(state.entries)) {
        if (key.startsWith(prefix)) delete state.entries[key];
      }
    },
  };
}
