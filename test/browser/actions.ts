// Locators and user actions, shared by the browser tests, the benchmarks and the screenshot script.
import { readFile } from "node:fs/promises";
import type { Locator, Page } from "@playwright/test";
import type { Point } from "@/data/geo";

type Scope = Page | Locator;
type Name = string | RegExp;

export const getButton = (scope: Scope, name: Name): Locator => scope.getByRole("button", { name, exact: true });
export const getField = (scope: Scope, name: Name): Locator => scope.getByRole("textbox", { name, exact: true });
/** Matches only the active screen: visited tabs stay in the DOM, hidden. */
export const getText = (scope: Scope, text: Name): Locator =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const getReadingCard = (page: Page): Locator => page.getByRole("region", { name: "Reading" });
export const getChart = (page: Page): Locator => page.getByRole("img", { name: /^Elevation profile/ });
export const getWaypointRows = (page: Page): Locator => getButton(page, /^(Selected, )?Waypoint \d+,/);
/** `label` is any part of "Label: value, note". */
export const getFigure = (page: Page, label: Name): Locator => page.getByLabel(label).filter({ visible: true });

export const openTab = (page: Page, name: string): Promise<void> => page.getByRole("tab", { name }).click();

export async function pressButtons(page: Page, ...names: Name[]): Promise<void> {
  for (const name of names) await getButton(page, name).last().click();
}

/** Replaces the development switches, such as "offline", without a reload. */
export async function setSwitches(page: Page, query: string): Promise<void> {
  await page.evaluate((search) => {
    history.replaceState(null, "", `?${search}`);
    dispatchEvent(new Event("popstate"));
  }, query);
}

/** Returns the points of each elevation request since the page loaded. */
export function getElevationRequests(page: Page): Promise<Point[][]> {
  return page.evaluate(() =>
    performance.getEntriesByName("elevation-call").map((mark) => (mark as PerformanceMark).detail),
  );
}

export async function lookUpPoint(page: Page, lat: number | string, lon: number | string): Promise<void> {
  await openTab(page, "Lookup");
  await getField(page, "Latitude").fill(String(lat));
  await getField(page, "Longitude").fill(String(lon));
  await pressButtons(page, "Find");
}

/** Presses the button that opens a name dialog, then submits `name`. */
export async function saveWithName(page: Page, buttonName: string, name: string): Promise<void> {
  await pressButtons(page, buttonName);
  await getField(page, "Name").fill(name);
  await pressButtons(page, "Save");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export async function addPointsToRoute(page: Page, points: Point[]): Promise<void> {
  for (const { lat, lon } of points) {
    await lookUpPoint(page, lat, lon);
    await pressButtons(page, "Add to route");
  }
  await openTab(page, "Route");
}

export async function enterBulkText(page: Page, text: string): Promise<void> {
  await openTab(page, "Bulk");
  await getField(page, /^Coordinates/).fill(text);
}

export async function pickFile(page: Page, buttonName: Name, name: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButtons(page, buttonName)]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(text) });
}

export async function importGpx(page: Page, text: string): Promise<void> {
  await openTab(page, "Route");
  await pickFile(page, "Import GPX", "track.gpx", text);
}

export async function downloadFile(page: Page, ...buttonNames: Name[]): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButtons(page, ...buttonNames)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
}

export async function clearCache(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButtons(page, /^Clear cache,/, "Clear cache");
  await getText(page, "No heights stored").waitFor();
}

/** Scrolls `target` into view, waits until it can be pressed and returns its center. */
async function getCenter(target: Locator): Promise<{ x: number; y: number }> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses `target` and moves the pointer, without releasing it. */
export async function startDrag(target: Locator, deltaX: number, deltaY: number): Promise<void> {
  const page = target.page();
  const { x, y } = await getCenter(target);
  await page.mouse.down();
  // Pressable delays onPressIn, which starts a reorder, by 50 ms. A timer in the page fires after that one.
  await page.evaluate(() => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 300)));
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 15 });
}

export async function dragBy(target: Locator, deltaX: number, deltaY: number): Promise<void> {
  await startDrag(target, deltaX, deltaY);
  await target.page().mouse.up();
}
