import type { KeyValueStore } from "@/services/types";

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/** An in-memory KeyValueStore. As on Android, a row over 2 MB can be written but not read. */
export class MemoryStore implements KeyValueStore {
  rows: Record<string, string>;
  /** `setItem` rejects when the total size would exceed this. */
  capacityBytes = Infinity;
  /** Every write from this 0-based index on rejects, as if the process had been killed. */
  crashAtWriteIndex = Infinity;
  writeCount = 0;
  readKeys: string[] = [];

  constructor(rows: Record<string, string> = {}) {
    this.rows = { ...rows };
  }

  getSizeBytes(rows = this.rows): number {
    return Object.values(rows).reduce((total, value) => total + Buffer.byteLength(value), 0);
  }

  countWrite(): void {
    if (this.writeCount++ >= this.crashAtWriteIndex) throw new Error(`Crashed at write ${this.crashAtWriteIndex}`);
  }

  async getItem(key: string): Promise<string | null> {
    this.readKeys.push(key);
    const value = this.rows[key] ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES)
      throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    return value;
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.all(keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]));
  }

  async getAllKeys(): Promise<string[]> {
    return Object.keys(this.rows);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite();
    if (this.capacityBytes < Infinity && this.getSizeBytes({ ...this.rows, [key]: value }) > this.capacityBytes)
      throw new Error("database or disk is full");
    this.rows[key] = value;
  }

  /** Removes keys one at a time, because the call is not atomic on iOS. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite();
      delete this.rows[key];
    }
  }
}
