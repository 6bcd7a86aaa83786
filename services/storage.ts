/** A key-value store. Each write of one key is atomic. Failures reject with `storageFailed`. */
export interface Storage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  removeByPrefix(prefix: string): Promise<void>;
}
