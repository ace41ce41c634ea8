import { z } from "zod";
import { createTurns } from "@/utils/in-turn";
import type { KeyValueStore } from "../types";
import { collect, keysStarting, readRecords, UNREADABLE, writeRecord, type Contents } from "./records";

// A height is kept in the row of its one-degree square or, when that row is full, of its tenth-degree square, and so
// on. So a lookup reads at most five small rows, however many heights there are and however close together they lie.
const PREFIX = "heights:";
const ROW_CAPACITY = 200;
const FINEST_DECIMALS = 4;
const ROWS_COUNTED_AT_ONCE = 25;

const rowSchema = z.object({ endpoint: z.string(), heights: z.record(z.string(), z.tuple([z.number(), z.string()])) });

export type CachedHeight = [elevationM: number, fetchedAt: string];
type Heights = Record<string, CachedHeight>;

/** Heights by point key. Those that another endpoint gave count as absent. */
export interface HeightCache {
  read(endpoint: string, keys: string[]): Promise<Map<string, CachedHeight>>;
  write(endpoint: string, heights: Heights): Promise<void>;
  count(): Promise<Contents<number>>;
  clear(): Promise<void>;
}

function rowKey(pointKey: string, decimals: number): string {
  return PREFIX + pointKey.replace(/\.\d+/g, (fraction) => (decimals === 0 ? "" : fraction.slice(0, decimals + 1)));
}

const sizeOf = (heights: Heights): number => Object.keys(heights).length;

export function heightCache(store: KeyValueStore): HeightCache {
  const inTurn = createTurns();

  /** Visits the rows of the points, coarsest first. `visit` returns the points that go on to a finer row. */
  async function descend(
    endpoint: string,
    pointKeys: string[],
    visit: (row: Heights, points: string[], key: string) => string[] | Promise<string[]>,
  ): Promise<void> {
    let remaining = pointKeys;
    for (let decimals = 0; decimals <= FINEST_DECIMALS; decimals++) {
      const groups: Record<string, string[]> = {};
      for (const point of remaining) (groups[rowKey(point, decimals)] ??= []).push(point);
      const keys = Object.keys(groups);
      const rows = await readRecords(store, keys, rowSchema);
      remaining = [];
      for (const [i, row] of rows.entries()) {
        const points = groups[keys[i]];
        const onward =
          row === UNREADABLE ? points : await visit(row?.endpoint === endpoint ? row.heights : {}, points, keys[i]);
        remaining.push(...onward);
      }
    }
  }

  return {
    async read(endpoint, keys) {
      const found = new Map<string, CachedHeight>();
      await descend(endpoint, keys, (row, points) => {
        for (const point of points) if (point in row) found.set(point, row[point]);
        return sizeOf(row) < ROW_CAPACITY ? [] : points.filter((point) => !found.has(point));
      });
      return found;
    },

    write: (endpoint, heights) =>
      inTurn(() =>
        descend(endpoint, Object.keys(heights), async (row, points, key) => {
          const fresh = points.filter((point) => !(point in row));
          const fitting = fresh.splice(0, ROW_CAPACITY - sizeOf(row));
          for (const point of fitting) row[point] = heights[point];
          if (fitting.length > 0) await writeRecord(store, key, { endpoint, heights: row });
          return fresh;
        }),
      ),

    count: () =>
      inTurn(async () => {
        const keys = await keysStarting(store, PREFIX);
        const total = { value: 0, unreadable: 0 };
        while (keys.length > 0) {
          const rows = collect(await readRecords(store, keys.splice(0, ROWS_COUNTED_AT_ONCE), rowSchema));
          for (const row of rows.value) total.value += sizeOf(row.heights);
          total.unreadable += rows.unreadable;
        }
        return total;
      }),

    clear: () =>
      inTurn(async () => {
        const keys = await keysStarting(store, PREFIX);
        if (keys.length > 0) await store.multiRemove(keys);
      }),
  };
}
