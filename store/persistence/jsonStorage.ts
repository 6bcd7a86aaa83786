import type { Storage } from "@/services/storage";
import type { Guard } from "@/utils/typeGuards";

export type ReadResult<T> =
  | { status: "missing" }
  | { status: "valid"; value: T }
  | { status: "invalid"; text: string; value: unknown };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function readJson<T>(
  storage: Storage,
  key: string,
  isValid: Guard<T>,
): Promise<ReadResult<T>> {
  const text = await storage.read(key);
  if (text === null) return { status: "missing" };
  const value = parseJson(text);
  return isValid(value) ? { status: "valid", value } : { status: "invalid", text, value };
}

export function writeJson(storage: Storage, key: string, value: unknown): Promise<void> {
  return storage.write(key, JSON.stringify(value));
}
