import { SURVEYED_LINE } from "../../dev/world/landforms";
import { buildGpx, buildMeridianPoints } from "../support/gpx-builder";
import {
  addPointsToRoute,
  downloadFile,
  enterBulkText,
  getChart,
  getElevationRequests,
  getFigure,
  getReadingCard,
  getText,
  importGpx,
  lookUpPoint,
  openTab,
  pressButtons,
  saveWithName,
} from "./actions";
import { expect, test } from "./fixtures";

test("1. Manual lookup", async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, "27.98800", "86.92500");
  await expect(getReadingCard(page).getByRole("status")).toHaveAccessibleName(
    /^8,(7\d\d|8[0-4]\d)\sm, High mountains$/,
  );
});

test("2. Below sea level", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Lookup");
  await pressButtons(page, /^Dead Sea/);
  await expect(getReadingCard(page).getByRole("status")).toHaveAccessibleName(/^−\d+\sm, Below sea level$/);
});

test("3. Invalid latitude", async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, 95, 8);
  await expect(page.getByRole("alert")).toHaveText("Latitude must be between −90 and 90");
  expect(await getElevationRequests(page)).toEqual([]);
});

test("4. Map tap", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("region", { name: "Map" }).click({ position: { x: 150, y: 350 } });
  await expect(getReadingCard(page)).toContainText(/4\d\.\d{5}, \d\.\d{5}/);
  await expect(getReadingCard(page).getByRole("status")).toHaveAccessibleName(
    /^[\d,]+\sm, (Mountains|High mountains)$/,
  );
});

test("5. Location denied", async ({ page }) => {
  await page.goto("/?location=denied");
  await pressButtons(page, "My location");
  await expect(page.getByRole("alert")).toContainText("Location is off");
  await expect(page.getByRole("alert").getByRole("button", { name: "Open settings" })).toBeVisible();
});

test("6. Route summary", async ({ page }) => {
  await page.goto("/");
  await addPointsToRoute(page, SURVEYED_LINE);
  await expect(getFigure(page, "Distance: 2.00 km")).toBeVisible();
  await expect(getFigure(page, "Ascent: 50 m")).toBeVisible();
  await expect(getFigure(page, "Descent: 30 m")).toBeVisible();
  await expect(getFigure(page, "Steepest grade: +5.0%, Waypoints 1 to 2")).toBeVisible();
});

test("7. Bulk limit", async ({ page }) => {
  await page.goto("/");
  await enterBulkText(page, Array.from({ length: 101 }, (_, index) => `46.5, ${index}.25`).join("\n"));
  await pressButtons(page, "Parse");
  await expect(getText(page, "Limit is 100 points")).toBeVisible();
  await expect(getText(page, "100 points")).toBeVisible();
});

test("8. Bulk with bad lines", async ({ page }) => {
  await page.goto("/");
  await enterBulkText(page, "46.5, 8.25\n46.6 8.26\n46,7;8,27\ngarbage");
  await pressButtons(page, "Parse", "Fetch");
  await expect(getChart(page)).toHaveAccessibleName(/of 3 points/);
  await expect(page.getByRole("alert")).toContainText("Line 4: No latitude and longitude found");
});

test("9. GPX import", async ({ page }) => {
  // 25 rises of 12 m alternate with 24 drops of 8 m.
  const elevations = Array.from({ length: 50 }, (_, index) => 500 + 2 * index + 10 * (index % 2));
  await page.goto("/");
  await importGpx(page, buildGpx(buildMeridianPoints(elevations)));
  await expect(getText(page, "50 waypoints")).toBeVisible();
  await expect(getFigure(page, "Ascent: 300 m")).toBeVisible();
});

test("10. CSV export", async ({ page }) => {
  await page.goto("/");
  await importGpx(page, buildGpx(buildMeridianPoints([100, 150, 120], 1000)));
  await saveWithName(page, "Name & save", "Ridge");
  expect(await downloadFile(page, "Export", /^CSV/)).toEqual({
    name: "Ridge.csv",
    text: [
      "index,lat,lon,elevation_m,distance_from_start_m",
      "1,46,8,100,0",
      "2,46.0089932,8,150,1000",
      "3,46.0179864,8,120,2000",
      "",
    ].join("\r\n"),
  });
});

test("11. Favorites", async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, 52, 10);
  await saveWithName(page, "Save favorite", "Benchmark");

  await page.reload();
  await openTab(page, "Favorites");
  await pressButtons(page, /^Benchmark, 100\sm/);
  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
  await expect(getReadingCard(page).getByRole("status")).toHaveAccessibleName("100 m, Coastal lowland");
  await expect(page.locator("[data-center]")).toHaveAttribute("data-center", "52.00000,10.00000");
});

test("12. Offline", async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, 52, 10);
  await saveWithName(page, "Save favorite", "Benchmark");

  await page.goto("/?offline");
  await openTab(page, "Favorites");
  await pressButtons(page, /^Benchmark/);
  await expect(getReadingCard(page).getByRole("status")).toHaveAccessibleName("100 m, Coastal lowland");
  await expect(getText(getReadingCard(page), "offline")).toBeVisible();
  expect(await getElevationRequests(page)).toEqual([]);
});
