import type { Favorite } from "@/data/favorite";
import type { KeyValueStore } from "../types";
import { collect, keysStarting, readRecords, tryReadRecord, writeRecord, type Contents, type Opened } from "./records";
import { favoriteSchema } from "./schemas";

const PREFIX = "favorite:";

export interface FavoriteStore {
  list(): Promise<Contents<Favorite[]>>;
  read(id: string): Promise<Opened<Favorite>>;
  save(favorite: Favorite): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createFavoriteStore(store: KeyValueStore): FavoriteStore {
  return {
    list: async () => collect(await readRecords(store, await keysStarting(store, PREFIX), favoriteSchema)),
    read: (id) => tryReadRecord(store, PREFIX + id, favoriteSchema),
    save: (favorite) => writeRecord(store, PREFIX + favorite.id, favorite),
    remove: (id) => store.multiRemove([PREFIX + id]),
  };
}
