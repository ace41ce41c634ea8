// Captures the README's screenshots from the web build into docs/screenshots.
import { chromium, type Page } from "@playwright/test";
import { chromiumOptions } from "../dev/chromium";
import { serveWebBuild } from "../dev/static-server";
import { sampleHeight } from "../dev/world/terrain";
import { enterBulkText, importGpx, openTab, pressButtons, saveWithName } from "../test/browser/actions";
import { buildGpx, generateRecording } from "../test/support/gpx-builder";

/** Long enough for the sample tiles to be painted and for a snackbar to close. */
const SETTLE_MS = 8000;
const BULK_TEXT = `Name;Lat;Lon
Gate;46,95120;7,43860
Bridge;46,93410;7,47120
Chapel;46,90870;7,50240
Quarry;46,88150;7,53910
Saddle;46,85230;7,56480
Mast;46,82760;7,60150`;

async function captureScreenshot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.jpg`, quality: 85 });
}

async function main(): Promise<void> {
  const url = await serveWebBuild();
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 });
  await page.goto(url);

  await page.getByRole("region", { name: "Map" }).click({ position: { x: 150, y: 350 } });
  await captureScreenshot(page, "map");

  await openTab(page, "Lookup");
  await pressButtons(page, /^Everest/);
  await captureScreenshot(page, "lookup");

  const points = generateRecording(2400, 5).map(({ lat, lon }) => ({
    lat: lat + 0.62,
    lon,
    elevationM: sampleHeight(lat + 0.62, lon),
  }));
  await importGpx(page, buildGpx(points));
  await saveWithName(page, "Name & save", "Oberland traverse");
  await captureScreenshot(page, "route");

  await page.emulateMedia({ colorScheme: "dark" });
  await enterBulkText(page, BULK_TEXT);
  await pressButtons(page, "Fetch", /Chapel/);
  await captureScreenshot(page, "bulk");
  await browser.close();
}

void main();
