import { buildGpx, buildMeridianPoints } from "../support/gpx-builder";
import {
  downloadFile,
  getButton,
  getField,
  getFigure,
  getText,
  importGpx,
  lookUpPoint,
  openTab,
  pickFile,
  pressButtons,
  saveWithName,
} from "./actions";
import { expect, test } from "./fixtures";

test.beforeEach(({ page }) => page.goto("/"));

test("the overlay choice survives a restart", async ({ page }) => {
  await page.getByRole("switch", { name: "Topographic overlay" }).click();
  await openTab(page, "Settings");
  await expect(getText(page, "No heights stored")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("switch", { name: "Topographic overlay" })).toBeChecked();
});

test("miles apply to distances but not to elevations", async ({ page }) => {
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "mi" }).click();
  await importGpx(page, buildGpx(buildMeridianPoints([100, 150], 1609)));
  await expect(getFigure(page, "Distance: 1.00 mi")).toBeVisible();
  await expect(getFigure(page, "Ascent: 50 m")).toBeVisible();
});

test("an http elevation address is rejected", async ({ page }) => {
  await openTab(page, "Settings");
  await pressButtons(page, /^Elevation address/);
  await getField(page, "Address").fill("http://example.org/v1/dem");
  await pressButtons(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("The address must start with https://");
});

test("a backup restores a deleted favorite", async ({ page }) => {
  await lookUpPoint(page, 52, 10);
  await saveWithName(page, "Save favorite", "Höhe ⛰");
  await openTab(page, "Settings");
  const backup = await downloadFile(page, /^Back up/);
  await openTab(page, "Favorites");
  await pressButtons(page, /^Options for/, "Delete");

  await openTab(page, "Settings");
  await pickFile(page, /^Restore a backup/, backup.name, backup.text);
  await expect(page.getByRole("dialog")).toContainText("1 favorite");
  await pressButtons(page, "Restore");
  await openTab(page, "Favorites");
  await expect(getButton(page, /^Höhe ⛰, 100\sm/)).toBeVisible();
});
