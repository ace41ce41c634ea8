import {
  getButton,
  getField,
  getReadingCard,
  getText,
  lookUpPoint,
  openTab,
  pressButtons,
  setSwitches,
} from "./actions";
import { expect, test } from "./fixtures";

test("a rate limit shows the busy message until Retry succeeds", async ({ page }) => {
  await page.goto("/?refuse");
  await lookUpPoint(page, 52, 10);
  await expect(getText(page, "Elevation service busy, try again shortly")).toBeVisible();
  await setSwitches(page, "");
  await pressButtons(page, "Retry");
  await expect(getReadingCard(page)).toContainText("100 m");
});

test("an uncached point fails offline and loads when the connection returns", async ({ page }) => {
  await page.goto("/?offline");
  await lookUpPoint(page, 52, 10);
  await expect(getButton(page, "Retry")).toBeVisible();
  await setSwitches(page, "");
  await expect(getReadingCard(page)).toContainText("100 m");
});

test("the card compares a reading with the previous one", async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, 52, 10);
  await expect(getReadingCard(page)).toContainText("100 m");
  await lookUpPoint(page, 52.00899, 10);
  await expect(getReadingCard(page)).toContainText("+50 m from the previous reading");
});

test("a pair pasted into Latitude fills both fields", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Lookup");
  await getField(page, "Latitude").fill(`13°30'00"S 72°15'00"W`);
  await expect(getField(page, "Latitude")).toHaveValue("-13.5");
  await expect(getField(page, "Longitude")).toHaveValue("-72.25");
});

test("a reading at a pole says that it is beyond the map", async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, 90, 180);
  await expect(getReadingCard(page)).toContainText("Beyond the map");
});

test("a location reading and its accuracy survive a restart", async ({ page }) => {
  await page.goto("/?location=approximate&at=52,10");
  await pressButtons(page, "My location");
  await expect(getReadingCard(page)).toContainText("100 m");
  await expect(page.locator("[data-center]")).toHaveAttribute("data-center", "52.00000,10.00000");
  await page.goto("/?offline");
  await expect(getReadingCard(page)).toContainText("Approximate position, to within 2,000 m");
});

test("tapping the coordinates copies them", async ({ page }) => {
  await page.goto("/");
  await lookUpPoint(page, -13.5, 10);
  await pressButtons(page, /^Copy coordinates/);
  await expect(getText(page, "Coordinates copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("-13.50000, 10.00000");
});
