import { buildGpx, buildMeridianPoints } from "../support/gpx-builder";
import {
  dragBy,
  getButton,
  getChart,
  getFigure,
  getText,
  getWaypointRows,
  importGpx,
  openTab,
  pressButtons,
  saveWithName,
} from "./actions";
import { expect, test } from "./fixtures";

async function expectElevations(page, elevations) {
  await expect(getWaypointRows(page)).toHaveText(elevations.map((elevationM) => new RegExp(`${elevationM}\\sm ·`)));
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await importGpx(page, buildGpx(buildMeridianPoints([100, 150, 120], 1000)));
  await expectElevations(page, [100, 150, 120]);
});

test("dragging a handle reorders the waypoints", async ({ page }) => {
  await getWaypointRows(page).last().hover();
  await dragBy(page.getByTestId("drag-handle").first(), 0, 75);
  await expectElevations(page, [150, 100, 120]);
});

test("swiping a row deletes its waypoint", async ({ page }) => {
  await dragBy(getWaypointRows(page).nth(1), -145, 0);
  await expectElevations(page, [100, 120]);
});

test("the menu reorders a waypoint without a drag", async ({ page }) => {
  await pressButtons(page, "Options for Waypoint 3", "Move up the list");
  await expectElevations(page, [100, 120, 150]);
});

test("a deletion can be undone and redone", async ({ page }) => {
  await pressButtons(page, "Options for Waypoint 2", "Delete");
  await getButton(page, "Undo").first().click();
  await expectElevations(page, [100, 150, 120]);
  await pressButtons(page, "Redo");
  await expectElevations(page, [100, 120]);
});

test("a map tap in drop mode appends a waypoint", async ({ page }) => {
  await pressButtons(page, "Drop waypoint");
  await page.getByRole("region", { name: "Route map" }).click({ position: { x: 100, y: 200 } });
  await expectElevations(page, [100, 150, 120, "\\d"]);
});

test("a waypoint can be inserted into a leg", async ({ page }) => {
  await pressButtons(page, "Options for Waypoint 1", "Insert a waypoint after", "Place here");
  await expectElevations(page, [100, "\\d", 150, 120]);
});

test("a waypoint can be moved on the map", async ({ page }) => {
  await pressButtons(page, "Options for Waypoint 1", "Move on the map");
  await page.getByRole("region", { name: "Route map" }).click({ position: { x: 100, y: 200 } });
  await expect(getWaypointRows(page)).toHaveText([/, 7\.9\d+/, /, 8\.00000/, /, 8\.00000/]);
});

test("an unsaved edit survives a reload", async ({ page }) => {
  await pressButtons(page, "Reverse");
  await openTab(page, "Map");
  await page.reload();
  await openTab(page, "Route");
  await expectElevations(page, [120, 150, 100]);
});

test("an invalid file is reported and the route is kept", async ({ page }) => {
  await importGpx(page, "<gpx><trk>");
  await expect(page.getByRole("dialog")).toContainText("Not a valid GPX file");
  await pressButtons(page, "Close");
  await expectElevations(page, [100, 150, 120]);
});

test("scrubbing the chart reads out distance, elevation and grade", async ({ page }) => {
  await dragBy(getChart(page), -60, 0);
  await expect(getText(page, /^0\.\d\d\skm · 1[0-4]\d\sm · \+5\.0%$/)).toBeVisible();
});

test("a saved route reopens from the list", async ({ page }) => {
  await saveWithName(page, "Name & save", "Ridge");
  await pressButtons(page, "New route");
  await expect(getText(page, "Add at least two points")).toBeVisible();
  await pressButtons(page, "Saved routes", /^Ridge, 2\.00\skm/);
  await expect(getFigure(page, "Ascent: 50 m")).toBeVisible();
});

test("deleting a saved route needs confirmation", async ({ page }) => {
  await saveWithName(page, "Name & save", "Ridge");
  await pressButtons(page, "Saved routes", "Options for Ridge", "Delete", "Cancel");
  await pressButtons(page, "Options for Ridge", "Delete", "Delete");
  await expect(getText(page, /^No saved routes yet/)).toBeVisible();
});
