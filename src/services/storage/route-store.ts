import type { Route, RouteCard } from "@/data/route";
import { createTurns } from "@/utils/in-turn";
import { toCard } from "@/utils/route/saved-route";
import type { KeyValueStore } from "../types";
import {
  collect,
  isReadable,
  keysStarting,
  readRecords,
  tryReadRecord,
  writeRecord,
  type Contents,
  type Opened,
} from "./records";
import { routeCardSchema, routeSchema } from "./schemas";

// A route is one record. Its card only saves the list from reading it, and is made again whenever it is missing.
const ROUTE = "route:";
const CARD = "route-card:";

export interface RouteStore {
  list(): Promise<Contents<RouteCard[]>>;
  read(id: string): Promise<Opened<Route>>;
  readAll(): Promise<Contents<Route[]>>;
  save(route: Route): Promise<RouteCard>;
  /** Saves a change to a route, with no other write between reading and writing it. Null if it cannot be read. */
  update(id: string, change: (route: Route) => Route): Promise<RouteCard | null>;
  remove(id: string): Promise<void>;
}

export function createRouteStore(store: KeyValueStore): RouteStore {
  const inTurn = createTurns();
  const read = (id: string): Promise<Opened<Route>> => tryReadRecord(store, ROUTE + id, routeSchema);

  async function writeCard(route: Route): Promise<RouteCard> {
    const card = toCard(route);
    await writeRecord(store, CARD + route.id, card).catch(() => undefined);
    return card;
  }

  async function save(route: Route): Promise<RouteCard> {
    // The card goes first, so that a crash can leave it missing but never out of date.
    await store.multiRemove([CARD + route.id]);
    await writeRecord(store, ROUTE + route.id, route);
    return writeCard(route);
  }

  async function list(): Promise<Contents<RouteCard[]>> {
    const ids = (await keysStarting(store, ROUTE)).map((key) => key.slice(ROUTE.length));
    const cards = await readRecords(
      store,
      ids.map((id) => CARD + id),
      routeCardSchema,
    );
    for (const [i, id] of ids.entries()) {
      if (isReadable(cards[i])) continue;
      const route = await read(id);
      cards[i] = isReadable(route) ? await writeCard(route) : route;
    }
    return collect(cards);
  }

  return {
    list: () => inTurn(list),
    read: (id) => inTurn(() => read(id)),
    readAll: () => inTurn(async () => collect(await readRecords(store, await keysStarting(store, ROUTE), routeSchema))),
    save: (route) => inTurn(() => save(route)),
    update: (id, change) =>
      inTurn(async () => {
        const route = await read(id);
        return isReadable(route) ? save(change(route)) : null;
      }),
    remove: (id) => inTurn(() => store.multiRemove([CARD + id, ROUTE + id])),
  };
}
