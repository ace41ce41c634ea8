import { atom } from "jotai";
import type { Route, RouteCard } from "@/data/route";
import { storageAtom } from "../services";
import { stored } from "../stored";

export const savedRoutes = stored<RouteCard[]>([], (storage) => storage.routes.list());

// Each of these writes storage first and the list after, and rejects if the write fails.

const replaceCardAtom = atom(null, (get, set, id: string, ...card: RouteCard[]) => {
  set(savedRoutes.value, [...get(savedRoutes.value).filter((each) => each.id !== id), ...card]);
});

export const writeRouteAtom = atom(null, async (get, set, route: Route) => {
  set(replaceCardAtom, route.id, await get(storageAtom).routes.save(route));
});

/** Tells whether the route was there to be changed. */
export const updateRouteAtom = atom(null, async (get, set, id: string, change: (route: Route) => Route) => {
  const card = await get(storageAtom).routes.update(id, change);
  if (card) set(replaceCardAtom, id, card);
  return card !== null;
});

export const removeRouteAtom = atom(null, async (get, set, id: string) => {
  await get(storageAtom).routes.remove(id);
  set(replaceCardAtom, id);
});
