import { buildGpx, buildMeridianPoints } from "../support/gpx-builder";
import {
  enterBulkText,
  getButton,
  getChart,
  getFigure,
  getWaypointRows,
  importGpx,
  pressButtons,
  saveWithName,
  startDrag,
} from "./actions";
import { expect, test } from "./fixtures";

const ELEVATIONS = Array.from({ length: 400 }, (_, index) => 500 + 100 * (index % 2));

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await importGpx(page, buildGpx(buildMeridianPoints(ELEVATIONS, 1000)));
});

test("a fast scroll past the expanded climbs reaches the last waypoint", async ({ page }) => {
  await pressButtons(page, "Climbs and walking time");
  await page.mouse.wheel(0, 100_000);
  await expect(getButton(page, /^Waypoint 400,/)).toBeInViewport();
});

test("a dragged row stays mounted while the list scrolls", async ({ page }) => {
  await getChart(page).hover();
  await page.mouse.wheel(0, 100_000);
  await expect(getButton(page, /^Waypoint 400,/)).toBeInViewport();
  const getChartTop = async () => (await getChart(page).boundingBox()).y;
  const initialChartTop = await getChartTop();

  await startDrag(page.getByTestId("drag-handle").last(), 0, -425);
  await expect.poll(getChartTop, { timeout: 60_000 }).toBeGreaterThan(initialChartTop + 1200);
  await expect(getButton(page, /^Waypoint 400,/)).toBeAttached();
});

test("another route opens at its summary", async ({ page }) => {
  await saveWithName(page, "Name & save", "Long route");
  await getWaypointRows(page).first().hover();
  await enterBulkText(page, Array.from({ length: 30 }, (_, index) => `46.5, 8.${index + 10}`).join("\n"));
  await pressButtons(page, "Parse");
  await saveWithName(page, "Save as route", "Pasted route");
  await expect(getFigure(page, "30 waypoints")).toBeInViewport();
});
