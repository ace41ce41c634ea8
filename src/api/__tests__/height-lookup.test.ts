import { lookUpAtom } from "@/atoms/lookup";
import { changeSettingsAtom } from "@/atoms/settings";
import { AppDriver } from "../../../test/support/app-driver";
import { createDeferred, flushPromises } from "../../../test/support/async";
import { buildMeridianPoints } from "../../../test/support/gpx-builder";

const POINT = { lat: 46.5, lon: 8.25 };
const OTHER_POINT = { lat: 47, lon: 8 };
let app;
let source;

beforeEach(async () => {
  app = await AppDriver.start();
  source = app.services.source;
});

const lookUp = async (points, options) => [...(await app.store.set(lookUpAtom, points, options)).values()];
const getBatches = () => source.getElevations.mock.calls.map(([points]) => points);

/** Holds back every request until the returned function is called. */
function blockSource() {
  const deferred = createDeferred();
  source.whenFree = () => deferred.promise;
  return deferred.resolve;
}

test("points equal to five decimals are requested once", async () => {
  await lookUp([POINT, { lat: 46.500001, lon: 8.249999 }]);
  expect(getBatches()).toEqual([[POINT]]);
});

test("concurrent lookups of one point share a request", async () => {
  const results = await Promise.all([lookUp([POINT]), lookUp([POINT])]);
  expect(results).toMatchObject([[{ elevationM: 1500 }], [{ elevationM: 1500 }]]);
  expect(getBatches()).toHaveLength(1);
});

test("elevations are rounded to whole meters, without a negative zero", async () => {
  source.getElevations.mockResolvedValueOnce([199.6, -0.4]);
  expect(await lookUp([POINT, OTHER_POINT])).toMatchObject([{ elevationM: 200 }, { elevationM: 0 }]);
});

test("a null elevation is not cached", async () => {
  source.getElevations.mockResolvedValueOnce([null]);
  expect(await lookUp([POINT])).toEqual([{ status: "no-data" }]);
  expect(await lookUp([POINT])).toMatchObject([{ elevationM: 1500 }]);
});

test("offline after a restart, a cached point resolves and an uncached point fails", async () => {
  await lookUp([POINT]);
  app = await app.restart({ isOnline: false });
  expect(await lookUp([POINT, OTHER_POINT])).toMatchObject([{ elevationM: 1500 }, { reason: "offline" }]);
  expect(app.services.source.getElevations).not.toHaveBeenCalled();
});

test("a lookup aborted before its request is never sent", async () => {
  const unblockSource = blockSource();
  const controller = new AbortController();
  const lookups = [lookUp([POINT], { signal: controller.signal }), lookUp([OTHER_POINT])];
  await flushPromises();
  controller.abort();
  unblockSource();
  await Promise.all(lookups);
  expect(getBatches()).toEqual([[OTHER_POINT]]);
});

test("a user's lookup is sent ahead of queued background work", async () => {
  const unblockSource = blockSource();
  const lookups = [lookUp(buildMeridianPoints(Array(300).fill(null)), { background: true }), lookUp([POINT])];
  await flushPromises();
  unblockSource();
  await Promise.all(lookups);
  expect(getBatches()[0][0]).toEqual(POINT);
});

test("changing the elevation URL invalidates the cache", async () => {
  await lookUp([POINT]);
  await app.dispatch(changeSettingsAtom, { elevationUrl: "https://example.org/v1/lidar" });
  await lookUp([POINT]);
  expect(app.services.elevationSourceAt).toHaveBeenLastCalledWith("https://example.org/v1/lidar");
  expect(getBatches()).toHaveLength(2);
});

test("a lookup succeeds when the cache cannot be written", async () => {
  app.services.store.capacityBytes = 0;
  expect(await lookUp([POINT])).toMatchObject([{ elevationM: 1500 }]);
});
