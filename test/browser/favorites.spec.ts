import {
  clearCache,
  getButton,
  getReadingCard,
  getText,
  lookUpPoint,
  openTab,
  pressButtons,
  saveWithName,
  setSwitches,
} from "./actions";
import { expect, test } from "./fixtures";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, 52, 10);
  await saveWithName(page, "Save favorite", "Benchmark");
  await openTab(page, "Favorites");
});

test("a favorite can be renamed", async ({ page }) => {
  await pressButtons(page, "Options for Benchmark");
  await saveWithName(page, "Rename", "Church door");
  await expect(getButton(page, /^Church door, 100\sm/)).toBeVisible();
});

test("a deletion can be undone", async ({ page }) => {
  await pressButtons(page, "Options for Benchmark", "Delete");
  await expect(getText(page, "No favorites yet — save a point from any reading.")).toBeVisible();
  await pressButtons(page, "Undo");
  await expect(getButton(page, /^Benchmark/)).toBeVisible();
});

test("offline with an empty cache, a favorite shows its stored elevation", async ({ page }) => {
  await clearCache(page);
  await setSwitches(page, "offline");
  await openTab(page, "Favorites");
  await pressButtons(page, /^Benchmark/);
  await expect(getReadingCard(page)).toContainText(/offline.*100\sm.*saved with this favorite/s);
});

test("a favorite saved from a failed reading gains its elevation when next opened", async ({ page }) => {
  await setSwitches(page, "refuse");
  await lookUpPoint(page, 52.00899, 10);
  await saveWithName(page, "Save favorite", "Hilltop");
  await setSwitches(page, "");
  await openTab(page, "Favorites");
  await pressButtons(page, /^Hilltop.*No height yet/);
  await expect(getReadingCard(page)).toContainText("150 m");
  await openTab(page, "Favorites");
  await expect(getButton(page, /^Hilltop, 150\sm/)).toBeVisible();
});
