import type { z } from "zod";
import type { KeyValueStore } from "../types";
import { readRecord, UNREADABLE, writeRecord, type Contents, type Opened } from "./records";

export interface SingleRecord<T> {
  load(): Promise<Contents<T | null>>;
  /** Rejects until a load has succeeded, since it could not know what it would replace. */
  save(value: T): Promise<void>;
}

/** A record of which there is one, under `name:0`. If that cannot be read it is left alone, and `name:1` takes over. */
export function singleRecord<T>(store: KeyValueStore, name: string, schema: z.ZodType<T>): SingleRecord<T> {
  let key: string | undefined;
  return {
    async load() {
      let count = 0;
      let last: Opened<T> = null;
      for (let next; (next = await readRecord(store, `${name}:${count}`, schema)) !== null; count++) last = next;

      key = `${name}:${last === UNREADABLE ? count : Math.max(0, count - 1)}`;
      return last === UNREADABLE ? { value: null, unreadable: 1 } : { value: last, unreadable: 0 };
    },
    async save(value) {
      if (key === undefined) throw new Error(`The record ${name} has not been read`);
      await writeRecord(store, key, value);
    },
  };
}
