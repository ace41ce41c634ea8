import { z } from "zod";
import { MAX_ROW_BYTES } from "@/constants/limits";
import type { KeyValueStore } from "../types";

export const FORMAT_VERSION = 1;

const envelope = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** A record that is damaged, or comes from a newer version. It must never be written over. */
export const UNREADABLE = Symbol("unreadable");
export type Opened<T> = T | null | typeof UNREADABLE;

export const isReadable = <T>(record: Opened<T>): record is T => record !== null && record !== UNREADABLE;

/** What could be opened, and how many records could not. */
export interface Contents<T> {
  value: T;
  unreadable: number;
}

function open<T>(text: string | null, schema: z.ZodType<T>): Opened<T> {
  if (text === null) return null;
  try {
    return schema.parse(envelope.parse(JSON.parse(text)).data);
  } catch {
    return UNREADABLE;
  }
}

/** Null when there is no such record. Rejects when the store fails. */
export async function readRecord<T>(store: KeyValueStore, key: string, schema: z.ZodType<T>): Promise<Opened<T>> {
  return open(await store.getItem(key), schema);
}

/** Like `readRecord`, but resolves to UNREADABLE when `store` fails. */
export function tryReadRecord<T>(store: KeyValueStore, key: string, schema: z.ZodType<T>): Promise<Opened<T>> {
  return readRecord(store, key, schema).catch((): Opened<T> => UNREADABLE);
}

/** In the order of the keys. One bad row fails a joint read on Android, so then each is read alone. */
export async function readRecords<T>(store: KeyValueStore, keys: string[], schema: z.ZodType<T>): Promise<Opened<T>[]> {
  if (keys.length === 0) return [];
  try {
    const texts = new Map(await store.multiGet(keys));
    return keys.map((key) => open(texts.get(key) ?? null, schema));
  } catch {
    return Promise.all(keys.map((key) => tryReadRecord(store, key, schema)));
  }
}

export async function writeRecord(store: KeyValueStore, key: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  if (text.length > MAX_ROW_BYTES) throw new Error(`The record ${key} would be too large to read back`);
  await store.setItem(key, text);
}

export async function keysStarting(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function collect<T>(records: Opened<T>[]): Contents<T[]> {
  return {
    value: records.filter(isReadable),
    unreadable: records.filter((record) => record === UNREADABLE).length,
  };
}
