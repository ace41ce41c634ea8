import { onlineManager } from "@tanstack/react-query";
import { createStore } from "jotai";
import { t } from "@/i18n";
import type { Services } from "@/services/types";
import { favorites } from "./favorites";
import { noticeAtom } from "./prompts";
import { restoreMapAtom } from "./readings";
import { retryHeightsAtom } from "./route/heights";
import { onlineAtom, servicesAtom } from "./services";
import { settings } from "./settings";

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  return store;
}

async function readStorage(store: AppStore): Promise<void> {
  // The first screen waits for these two small records alone.
  await Promise.all([store.set(settings.load), store.set(restoreMapAtom)]);
  if (store.get(settings.state).unreadable > 0) store.set(noticeAtom, { message: t("storage.unreadable.settings") });
  await store.set(favorites.load);
}

/** Sets going what runs for as long as the app does. Returns a function that stops it. */
export function startUp(store: AppStore): () => void {
  void readStorage(store);
  return store.get(servicesAtom).network.watch((online) => {
    const returned = online && !store.get(onlineAtom);
    store.set(onlineAtom, online);
    onlineManager.setOnline(online);
    if (returned) store.set(retryHeightsAtom);
  });
}
