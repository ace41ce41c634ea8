// The fixtures were written by the app at format version 1. Never edit them: add new files for a new version.
import { favorites } from "@/atoms/favorites";
import { lookUpAtom } from "@/atoms/lookup";
import { lastView, rememberViewAtom } from "@/atoms/readings";
import { draft } from "@/atoms/route/draft";
import { savedRoutes } from "@/atoms/route/saved";
import { storageAtom } from "@/atoms/services";
import { changeSettingsAtom, settings } from "@/atoms/settings";
import { createAppStore, startUp } from "@/atoms/start-up";
import { measureRoute } from "@/utils/route/measure";
import backupV1 from "./fixtures/backup-v1.json";
import storageV1 from "./fixtures/storage-v1.json";
import { AppDriver } from "./support/app-driver";
import { flushPromises } from "./support/async";
import { createFakeServices } from "./support/fake-services";
import { MemoryStore } from "./support/memory-store";

const startWithRows = (rows) => AppDriver.start({ store: new MemoryStore(rows), isOnline: false });
const findKey = (prefix) => Object.keys(storageV1).find((key) => key.startsWith(prefix));

async function startWithBackup(backup) {
  const app = await startWithRows({});
  await app.restoreBackup(JSON.stringify(backup));
  return app;
}

async function readRoute(app, name) {
  const { id } = (await app.listRoutes()).find((card) => card.name === name);
  return app.store.get(storageAtom).routes.read(id);
}

describe.each([
  ["version 1 storage", () => startWithRows(storageV1)],
  ["a version 1 backup", () => startWithBackup(backupV1)],
])("%s", (_description, startApp) => {
  let app;
  beforeEach(async () => (app = await startApp()));

  test("loads its favorites", () => {
    expect(app.favorites).toMatchObject([
      { name: "Hütte ⛰", lat: 46.5, lon: 8, elevationM: 1500, terrainType: "mountains" },
      { name: "No height yet", lat: -13.5, lon: -72.25, elevationM: null },
    ]);
  });

  test("loads its preferences", () => {
    expect(app.store.get(settings.value)).toMatchObject({ distanceUnit: "mi", overlayOn: true, appearance: "dark" });
  });

  test("loads a drawn route with its ground samples", async () => {
    const route = await readRoute(app, "Drawn route");
    expect(route.waypoints.map(({ elevationM }) => elevationM)).toEqual([1000, 1002, 1001]);
    expect(Object.keys(route.ground)).toHaveLength(4);
  });

  test("loads an imported route with its track points and segment gap", async () => {
    const { totals } = measureRoute((await readRoute(app, "Imported route")).waypoints);
    expect(totals).toMatchObject({ totalDistanceM: expect.closeTo(444.78), ascentM: 55.25, descentM: 30.25 });
  });

  test("loads a pasted route with its point names", async () => {
    expect((await readRoute(app, "Pasted route")).waypoints).toMatchObject([{ name: "Peg 1" }, { name: "Peg 2" }]);
  });
});

describe("version 1 records that a backup omits", () => {
  let app;
  beforeEach(async () => (app = await startWithRows(storageV1)));

  test("the draft loads", () => {
    expect(app.draft).toMatchObject({
      name: "Pasted route",
      unsaved: true,
      waypoints: [{}, {}, { lat: 46.102, fetchStatus: "failed" }],
    });
  });

  test("the URLs load", () => {
    expect(app.store.get(settings.value)).toMatchObject({
      elevationUrl: "https://example.org/v1/dem",
      overlayUrl: "https://example.org/{z}/{x}/{y}.png",
    });
  });

  test("the last map view loads", () => {
    expect(app.store.get(lastView.value)).toMatchObject({ view: { zoom: 11 }, reading: { elevationM: 1500 } });
  });

  test("the elevation cache loads", async () => {
    const results = await app.store.set(lookUpAtom, [{ lat: 46.002, lon: 8 }]);
    expect([...results.values()]).toMatchObject([{ elevationM: 1002 }]);
  });
});

describe.each([
  ["truncated", (row) => row.slice(0, -5)],
  ["from a newer version", (row) => row.replace('"version":1', '"version":99')],
])("records that are %s", (_description, corruptRow) => {
  const routeKey = findKey("route:");
  const keys = [
    routeKey,
    routeKey.replace("route:", "route-card:"),
    ...["favorite:", "draft:", "settings:", "view:", "heights:"].map(findKey),
  ];
  const corruptRows = Object.fromEntries(keys.map((key) => [key, corruptRow(storageV1[key])]));
  let app;
  beforeEach(async () => (app = await startWithRows({ ...storageV1, ...corruptRows })));

  test("are reported", async () => {
    await app.listRoutes();
    const counts = [favorites, savedRoutes, draft, settings, lastView].map(
      ({ state }) => app.store.get(state).unreadable,
    );
    expect(counts).toEqual([1, 1, 1, 1, 1]);
  });

  test("do not stop the other records from loading", async () => {
    expect(app.favorites).toHaveLength(1);
    expect(await app.listRoutes()).toHaveLength(2);
  });

  test("are not overwritten by later writes", async () => {
    app.services.network.setOnline(true);
    await app.dispatch(changeSettingsAtom, { overlayOn: true });
    await app.dispatch(rememberViewAtom, { reading: null });
    await app.addWaypoints(46.3, 46.301);
    await app.listRoutes();
    expect(app.services.store.rows).toMatchObject(corruptRows);
    expect((await app.restart()).draft.waypoints).toHaveLength(2);
  });
});

test("the route list is rebuilt when its index rows are missing", async () => {
  const rows = Object.entries(storageV1).filter(([key]) => !key.startsWith("route-card:"));
  const app = await startWithRows(Object.fromEntries(rows));
  expect(await app.listRoutes()).toEqual(await (await startWithRows(storageV1)).listRoutes());
});

test("a failed read is not treated as an empty store", async () => {
  const store = new MemoryStore(storageV1);
  store.getItem = () => Promise.reject(new Error("database is locked"));
  const app = await AppDriver.start({ store, isOnline: false });
  await app.addWaypoints(46);
  expect(app.store.get(draft.state).status).toBe("failed");
  expect(store.rows).toEqual(storageV1);
});

test("start-up reads neither saved routes nor the cache", async () => {
  const store = new MemoryStore(storageV1);
  startUp(createAppStore(createFakeServices({ store })));
  await flushPromises();
  expect(new Set(store.readKeys.map((key) => key.split(":")[0]))).toEqual(new Set(["settings", "view", "favorite"]));
});
