import { buildGpx, buildMeridianPoints } from "../support/gpx-builder";
import {
  addPointsToRoute,
  clearCache,
  getElevationRequests,
  getFigure,
  getText,
  importGpx,
  openTab,
  pressButtons,
  saveWithName,
} from "./actions";
import { expect, test } from "./fixtures";

test.describe("two waypoints either side of a 150 m ridge", () => {
  const SOUTH_POINT = { lat: 52, lon: 10 };
  const NORTH_POINT = { lat: 52.01799, lon: 10 };
  const GROUND_ASCENT = /^Ascent: 20\sm, Along the ground \d+\sm$/;

  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await addPointsToRoute(page, [SOUTH_POINT, NORTH_POINT]);
    await expect(getFigure(page, GROUND_ASCENT)).toBeVisible();
  });

  test("show the ridge", async ({ page }) => {
    await expect(getFigure(page, "Highest: 120 m, Along the ground 150 m")).toBeVisible();
    await expect(getFigure(page, "Descent: 0 m, Along the ground 30 m")).toBeVisible();
  });

  test("fetch only the new leg when a waypoint is added", async ({ page }) => {
    const requestCount = (await getElevationRequests(page)).length;
    await addPointsToRoute(page, [{ lat: 52.025, lon: 10 }]);
    await expect(getText(page, "3 waypoints")).toBeVisible();
    await expect(getFigure(page, /^Ascent: .*Along the ground/)).toBeVisible();

    // One waypoint, and a sample every 60 m of the 780 m leg.
    const newPoints = (await getElevationRequests(page)).slice(requestCount).flat();
    expect(newPoints.map(({ lat }) => lat > NORTH_POINT.lat)).toEqual(Array(13).fill(true));
  });

  test("reopen with the ridge when offline with an empty cache", async ({ page }) => {
    await saveWithName(page, "Name & save", "Ridge");
    await pressButtons(page, "New route");
    await clearCache(page);

    await page.goto("/?offline");
    await openTab(page, "Route");
    await pressButtons(page, "Saved routes", /^Ridge/);
    await expect(getFigure(page, "Highest: 120 m, Along the ground 150 m")).toBeVisible();
  });
});

test.describe("a 4 km route with one climb", () => {
  const GPX = buildGpx(buildMeridianPoints([500, 500, 600, 700, 700], 1000));

  test("shows the walking time", async ({ page }) => {
    await page.goto("/");
    await importGpx(page, GPX);
    await pressButtons(page, "Climbs and walking time");
    await expect(getFigure(page, "Walking time: 1 h 20 min")).toBeVisible();
  });

  test("zooms the chart to a tapped climb", async ({ page }) => {
    await page.goto("/");
    await importGpx(page, GPX);
    await pressButtons(page, "Climbs and walking time", /Category 3$/, "Forward along the chart");
    await expect(getText(page, /^(0\.99|1\.00)\skm · 500\sm/)).toBeVisible();
  });

  test("shows the remaining distance and ascent offline", async ({ page }) => {
    await page.goto("/?offline&at=46.01799,8");
    await importGpx(page, GPX);
    await pressButtons(page, "My location");
    await expect(getFigure(page, "Distance left: 2.00 km")).toBeVisible();
    await expect(getFigure(page, /Ascent left: (99|100|101)\sm/)).toBeVisible();
  });

  test("lets the user choose the way back on an out-and-back", async ({ page }) => {
    await page.goto("/?at=46.01799,8");
    await importGpx(page, GPX);
    await pressButtons(page, "Out and back", "My location");
    await expect(getFigure(page, "Distance left: 6.00 km")).toBeVisible();
    await page.getByRole("radio", { name: "Way back" }).click();
    await expect(getFigure(page, "Distance left: 2.00 km")).toBeVisible();
  });

  test("shows the distance to the route when the user is off it", async ({ page }) => {
    await page.goto("/?at=45.99101,8");
    await importGpx(page, GPX);
    await pressButtons(page, "My location");
    await expect(getText(page, "You are 1.00 km from the route.")).toBeVisible();
  });
});
