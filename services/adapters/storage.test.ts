import AsyncStorage from "@react-native-async-storage/async-storage";

import { getErrorCode } from "../serviceError";
import { createStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const storage = createStorage();

test("removeByPrefix removes only the matching keys", async () => {
  const keys = ["archive/1", "archive/2", "document"];
  await Promise.all(keys.map((key) => storage.write(key, "value")));
  await storage.removeByPrefix("archive/");
  expect(await Promise.all(keys.map(storage.read))).toEqual([null, null, "value"]);
});

test("a failed write rejects with storageFailed", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("No space left on device"));
  expect(await storage.write("document", "value").catch(getErrorCode)).toBe("storageFailed");
});
