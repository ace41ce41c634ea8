import { buildGpx, buildMeridianPoints } from "../support/gpx-builder";
import { getButton, getText, importGpx, lookUpPoint, openTab, pressButtons } from "./actions";
import { expect, test } from "./fixtures";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await importGpx(page, buildGpx(buildMeridianPoints([100, 150, 120]), "Ridge"));
});

/** Double-taps `button` and returns how many `eventName` events the page emitted. */
async function countEventsOnDoubleTap(button, eventName) {
  const page = button.page();
  let eventCount = 0;
  page.on(eventName, () => eventCount++);
  await Promise.all([page.waitForEvent(eventName), button.dblclick()]);
  await openTab(page, "Settings");
  return eventCount;
}

test("Save stores one route", async ({ page }) => {
  await pressButtons(page, "Name & save");
  await getButton(page, "Save").dblclick();
  await pressButtons(page, "Saved routes");
  await expect(getButton(page, /^Ridge/)).toHaveCount(1);
});

test("Save stores one favorite", async ({ page }) => {
  await lookUpPoint(page, 52, 10);
  await pressButtons(page, "Save favorite");
  await getButton(page, "Save").dblclick();
  await openTab(page, "Favorites");
  await expect(getButton(page, /^Options for/)).toHaveCount(1);
});

test("Import opens one picker", async ({ page }) => {
  await expect(getText(page, "3 waypoints")).toBeVisible();
  expect(await countEventsOnDoubleTap(getButton(page, "Import GPX"), "filechooser")).toBe(1);
});

test("Export shares one file", async ({ page }) => {
  await pressButtons(page, "Export");
  expect(await countEventsOnDoubleTap(getButton(page, /^GPX/), "download")).toBe(1);
});

test("the second tap does not dismiss the dialog that the first opened", async ({ page }) => {
  await getButton(page, "Name & save").dblclick();
  await pressButtons(page, "Save");
  await expect(getText(page, "Saved")).toBeVisible();
});

test("Out and back is applied once", async ({ page }) => {
  await getButton(page, "Out and back").dblclick();
  await expect(getText(page, "5 waypoints")).toBeVisible();
});
