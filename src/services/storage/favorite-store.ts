import type { Favorite } from "@/data/favorite";
import type { KeyValueStore } from "../types";
import { collect, keysStarting, readRecords, writeRecord, type Contents } from "./records";
import { favoriteSchema } from "./schemas";

const PREFIX = "favorite:";

export interface FavoriteStore {
  list(): Promise<Contents<Favorite[]>>;
  save(favorite: Favorite): Promise<void>;
  remove(id: string): Promise<void>;
}

export function favoriteStore(store: KeyValueStore): FavoriteStore {
  return {
    list: async () => collect(await readRecords(store, await keysStarting(store, PREFIX), favoriteSchema)),
    save: (favorite) => writeRecord(store, PREFIX + favorite.id, favorite),
    remove: (id) => store.multiRemove([PREFIX + id]),
  };
}
