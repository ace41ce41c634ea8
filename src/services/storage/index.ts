import type { LastView } from "@/data/map";
import type { Settings } from "@/data/settings";
import type { KeyValueStore } from "../types";
import { favoriteStore, type FavoriteStore } from "./favorite-store";
import { heightCache, type HeightCache } from "./height-cache";
import { lastViewSchema, settingsSchema } from "./schemas";
import { singleRecord, type SingleRecord } from "./single-record";

/** Everything that the app keeps on the phone. */
export interface AppStorage {
  settings: SingleRecord<Settings>;
  lastView: SingleRecord<LastView>;
  favorites: FavoriteStore;
  cache: HeightCache;
}

export function openStorage(store: KeyValueStore): AppStorage {
  return {
    settings: singleRecord(store, "settings", settingsSchema),
    lastView: singleRecord(store, "view", lastViewSchema),
    favorites: favoriteStore(store),
    cache: heightCache(store),
  };
}
