/** @jest-environment node */
import { lookUpAtom } from "@/atoms/lookup";
import { heightsFailureAtom, retryHeightsAtom } from "@/atoms/route/heights";
import { AppDriver } from "../../../test/support/app-driver";
import { waitUntil } from "../../../test/support/async";
import { sendJson, startElevationServer } from "../../../test/support/elevation-server";
import { buildGpx, buildMeridianPoints } from "../../../test/support/gpx-builder";
import { openTopoData } from "../open-topo-data";

const POINTS = [
  { lat: 46.5, lon: 8.25 },
  { lat: -13.5, lon: -72.25 },
];
const neverRespond = () => {};
let server;

beforeEach(async () => (server = await startElevationServer()));
afterEach(() => server.close());

const createSource = (timing) => openTopoData(server.endpoint, { spacingMs: 0, ...timing });
const startApp = (timing) => AppDriver.start({ source: createSource(timing) });
const getBatchSizes = () => server.requests.map(({ locations }) => locations.length);

describe("requests and responses", () => {
  test("posts only the coordinates", async () => {
    await createSource().getElevations([{ ...POINTS[0], name: "Home" }, POINTS[1]]);
    expect(server.requests).toMatchObject([{ method: "POST", url: "/v1/srtm30m,mapzen,etopo1" }]);
    expect(server.requests[0].body).toEqual({ locations: "46.50000,8.25000|-13.50000,-72.25000" });
  });

  test("returns one elevation per point, in order", async () => {
    server.getElevation = ({ lat }) => lat * 10;
    expect(await createSource().getElevations(POINTS)).toEqual([465, -135]);
  });

  test.each([null, -32768, 9000])("treats the elevation %s as no data", async (elevation) => {
    server.getElevation = () => elevation;
    expect(await createSource().getElevations(POINTS)).toEqual([null, null]);
  });

  test("replaces a 0 with a later dataset's value only if that is negative", async () => {
    server.getElevation = ({ lat }, dataset) => (dataset === "srtm30m" ? 0 : lat);
    expect(await createSource().getElevations(POINTS)).toEqual([0, -13.5]);
    expect(server.requests[1].url).toBe("/v1/mapzen,etopo1");
  });
});

describe("failures", () => {
  test.each([
    ["status 400", "bad-reply", (response) => sendJson(response, 400, { status: "INVALID_REQUEST", error: "Bad" })],
    ["status 429", "busy", (response) => response.writeHead(429).end()],
    ["status 500", "bad-reply", (response) => sendJson(response, 500, { status: "SERVER_ERROR", error: "Failed" })],
    ["HTML with status 200", "bad-reply", (response) => response.end("<html>Log in to the hotel Wi-Fi</html>")],
    [
      "a short reply",
      "bad-reply",
      (response) => sendJson(response, 200, { status: "OK", results: [{ elevation: 1 }] }),
    ],
    ["a dropped connection", "unreachable", (response) => response.destroy()],
  ])("%s fails as %s, with no retry and no write", async (_description, reason, handler) => {
    server.handlers = [handler];
    const app = await startApp();
    const results = await app.store.set(lookUpAtom, POINTS);
    expect([...results.values()]).toEqual(Array(2).fill({ status: "failed", reason }));
    expect(server.requests).toHaveLength(1);
    expect(app.services.store.rows).toEqual({});
  });

  test("a timeout is retried", async () => {
    server.handlers = [neverRespond];
    const app = await startApp({ timeoutMs: 1500 });
    const results = await app.store.set(lookUpAtom, [POINTS[0]]);
    expect([...results.values()]).toMatchObject([{ status: "ok", elevationM: 1500 }]);
  });

  test("a second timeout fails the lookup", async () => {
    server.handlers = [neverRespond, neverRespond];
    const app = await startApp({ timeoutMs: 1000 });
    const results = await app.store.set(lookUpAtom, [POINTS[0]]);
    expect([...results.values()]).toEqual([{ status: "failed", reason: "timeout" }]);
    expect(server.requests).toHaveLength(2);
  });
});

describe("batching", () => {
  const buildPoints = (count) => buildMeridianPoints(Array(count).fill(null), 20);
  const countFetched = (app) => app.draft.waypoints.filter(({ elevationM }) => elevationM === 1500).length;

  test("250 new points take 3 requests, and a repeated lookup takes none", async () => {
    const app = await startApp();
    await app.store.set(lookUpAtom, buildPoints(250));
    const results = await app.store.set(lookUpAtom, buildPoints(250));
    expect(getBatchSizes()).toEqual([100, 100, 50]);
    expect(results.size).toBe(250);
  });

  test("a 500-point import takes 5 requests within a rate limit of one per second", async () => {
    server.minIntervalMs = 1000;
    const app = await AppDriver.start({ source: openTopoData(server.endpoint) });
    await app.importGpx(buildGpx(buildPoints(500)));
    await waitUntil(() => app.draft.waypoints.every(({ fetchStatus }) => fetchStatus !== "pending"));
    expect(countFetched(app)).toBe(500);
    expect(getBatchSizes()).toEqual([100, 100, 100, 100, 100]);
  });

  test("after the third batch fails, Retry requests only the remaining 300 points", async () => {
    server.handlers[2] = (response) => response.writeHead(500).end();
    const app = await startApp();
    await app.importGpx(buildGpx(buildPoints(500)));
    await waitUntil(() => app.store.get(heightsFailureAtom));
    expect(countFetched(app)).toBe(200);

    await app.dispatch(retryHeightsAtom);
    await waitUntil(() => countFetched(app) === 500);
    expect(getBatchSizes().slice(3)).toEqual([100, 100, 100]);
  });
});
