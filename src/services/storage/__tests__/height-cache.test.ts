import { pointKey } from "@/utils/geo/point-key";
import { MemoryStore } from "../../../../test/support/memory-store";
import { heightCache } from "../height-cache";

const ENDPOINT = "https://example.org/v1/dem";

/** 10,000 entries on a one-meter grid, the densest that five decimals allow. */
const DENSE_ENTRIES = Object.fromEntries(
  Array.from({ length: 10_000 }, (_, index) => [
    pointKey({ lat: 46 + Math.floor(index / 100) / 1e5, lon: 8 + (index % 100) / 1e5 }),
    [index, "2026-06-01T12:00:00.000Z"],
  ]),
);

let store;
let cache;
beforeEach(async () => {
  store = new MemoryStore({ "favorite:1": "unrelated" });
  cache = heightCache(store);
  await cache.write(ENDPOINT, DENSE_ENTRIES);
});

test("returns every entry that was written", async () => {
  expect(Object.fromEntries(await cache.read(ENDPOINT, Object.keys(DENSE_ENTRIES)))).toEqual(DENSE_ENTRIES);
});

test("counts its entries", async () => {
  expect(await cache.count()).toEqual({ value: 10_000, unreadable: 0 });
});

test("keeps every row under 16 KB", () => {
  expect(Object.values(store.rows).filter((row) => row.length > 16_000)).toEqual([]);
});

test("reads at most five rows for one point", async () => {
  store.readKeys = [];
  await cache.read(ENDPOINT, ["46.00099,8.00099"]);
  expect(store.readKeys.length).toBeLessThanOrEqual(5);
});

test("does not return entries of another endpoint", async () => {
  expect((await cache.read("https://example.org/v1/other", ["46.00000,8.00000"])).size).toBe(0);
});

test("clear removes only cache rows", async () => {
  await cache.clear();
  expect(store.rows).toEqual({ "favorite:1": "unrelated" });
});
