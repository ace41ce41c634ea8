import type { LastView } from "@/data/map";
import type { Draft } from "@/data/route";
import type { Settings } from "@/data/settings";
import type { KeyValueStore } from "../types";
import { createFavoriteStore, type FavoriteStore } from "./favorite-store";
import { heightCache, type HeightCache } from "./height-cache";
import { createRouteStore, type RouteStore } from "./route-store";
import { draftSchema, lastViewSchema, settingsSchema } from "./schemas";
import { singleRecord, type SingleRecord } from "./single-record";

/** Everything that the app keeps on the phone. */
export interface AppStorage {
  settings: SingleRecord<Settings>;
  lastView: SingleRecord<LastView>;
  draft: SingleRecord<Draft>;
  favorites: FavoriteStore;
  routes: RouteStore;
  cache: HeightCache;
}

export function openStorage(store: KeyValueStore): AppStorage {
  return {
    settings: singleRecord(store, "settings", settingsSchema),
    lastView: singleRecord(store, "view", lastViewSchema),
    draft: singleRecord(store, "draft", draftSchema),
    favorites: createFavoriteStore(store),
    routes: createRouteStore(store),
    cache: heightCache(store),
  };
}
