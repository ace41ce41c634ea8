import { deleteFavoriteAtom, favorites, renameFavoriteAtom } from "@/atoms/favorites";
import { draft, newDraft } from "@/atoms/route/draft";
import { deleteRouteAtom, openDraftAtom, renameRouteAtom } from "@/atoms/route/library";
import { storageAtom } from "@/atoms/services";
import { changeSettingsAtom, settings } from "@/atoms/settings";
import { toCard } from "@/utils/route/saved-route";
import { AppDriver } from "./support/app-driver";
import { MemoryStore } from "./support/memory-store";
import { createRandom } from "./support/random";

const ACTION_COUNT = 24;

const USER_ACTIONS = {
  addFavorite: (app, step) => app.addFavorite(`Favorite ${step}`),
  async renameFavorite(app, step) {
    if (app.favorites.length === 0) return;
    await app.dispatch(renameFavoriteAtom, app.favorites[0]);
    await app.submitName(`Favorite ${step}`);
  },
  async deleteFavorite(app) {
    if (app.favorites.length > 0) await app.dispatch(deleteFavoriteAtom, app.favorites[0]);
  },
  changeUnit: (app, step) => app.dispatch(changeSettingsAtom, { distanceUnit: step % 2 === 0 ? "km" : "mi" }),
  addWaypoint: (app, step) => app.addWaypoints(46 + step / 1000),
  saveRoute: (app, step) =>
    app.draft.waypoints.length < 2 ? app.addWaypoints(46 + step / 1000) : app.saveRoute(`Route ${step}`),
  async startNewRoute(app) {
    if (!app.draft.unsaved) await app.dispatch(openDraftAtom, newDraft());
  },
  async renameRoute(app, step) {
    const [card] = await app.listRoutes();
    if (!card) return;
    await app.dispatch(renameRouteAtom, card);
    await app.submitName(`Route ${step}`);
  },
  async deleteRoute(app) {
    const [card] = await app.listRoutes();
    if (!card) return;
    await app.dispatch(deleteRouteAtom, card);
    await app.answerQuestion("delete");
  },
};

/** The user's data as the app presents it. */
async function readUserData(app) {
  const getLatitudes = ({ waypoints }) => waypoints.map(({ lat }) => lat).join();
  const routes = await app.store.get(storageAtom).routes.readAll();
  return {
    favorites: app.favorites.map(({ name }) => name).sort(),
    routeList: (await app.listRoutes()).map(({ name }) => name).sort(),
    routes: routes.value.map((route) => `${route.name}: ${getLatitudes(route)}`).sort(),
    draft: getLatitudes(app.draft),
    distanceUnit: app.store.get(settings.value).distanceUnit,
    unreadableCounts: [routes, ...[favorites, draft, settings].map(({ state }) => app.store.get(state))].map(
      ({ unreadable }) => unreadable,
    ),
  };
}

/** Runs seeded actions until the store crashes. `snapshots[n]` is the user's data after n completed actions. */
async function runScenario(seed, crashAtWriteIndex) {
  const store = Object.assign(new MemoryStore(), { crashAtWriteIndex });
  const app = await AppDriver.start({ store });
  const random = createRandom(seed);
  const actions = [...Object.values(USER_ACTIONS), USER_ACTIONS.saveRoute, USER_ACTIONS.saveRoute];
  const snapshots = [await readUserData(app)];
  for (let step = 0; step < ACTION_COUNT; step++) {
    await actions[Math.floor(random() * actions.length)](app, step);
    if (store.writeCount > crashAtWriteIndex) break;
    snapshots.push(await readUserData(app));
  }
  return { app, snapshots, writeCount: store.writeCount };
}

describe.each([1, 2, 3, 4])("a crash at each write of a random session (seed %d)", (seed) => {
  test("keeps every completed action, and all or none of the interrupted one", async () => {
    const reference = await runScenario(seed, Infinity);
    expect(reference.writeCount).toBeGreaterThan(ACTION_COUNT);

    for (let writeIndex = 0; writeIndex < reference.writeCount; writeIndex++) {
      const { app, snapshots } = await runScenario(seed, writeIndex);
      const [before, after] = reference.snapshots.slice(snapshots.length - 1);
      const recovered = await readUserData(await app.restart());
      for (const key of Object.keys(recovered)) expect([before[key], after[key]]).toContainEqual(recovered[key]);
    }
  });

  test("leaves the route list consistent with the stored routes", async () => {
    const { writeCount } = await runScenario(seed, Infinity);
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      const app = await (await runScenario(seed, writeIndex)).app.restart();
      const routes = await app.store.get(storageAtom).routes.readAll();
      expect(await app.listRoutes()).toEqual(routes.value.map(toCard));
    }
  });
});
