import { readFileSync } from "node:fs";
import { AxeBuilder } from "@axe-core/playwright";
import { buildGpx, generateRecording } from "../support/gpx-builder";
import { enterBulkText, getChart, getText, importGpx, lookUpPoint, openTab, pickFile, pressButtons } from "./actions";
import { expect, test } from "./fixtures";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ":is(button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch]):visible";

/** Asserts that axe finds no serious or critical violation, and that every control is large enough. */
async function expectAccessible(page) {
  // Retried because contrast is too low while a dialog or snackbar fades in.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
  }).toPass({ timeout: 20_000 });

  const sizes = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll((controls) =>
      controls.map((control) => [
        control.ariaLabel ?? control.textContent,
        Math.min(control.offsetWidth, control.offsetHeight),
      ]),
    );
  expect(sizes.filter(([, size]) => size < MIN_TARGET_SIZE)).toEqual([]);
}

async function expectAccessibleDialog(page, ...buttonNames) {
  await pressButtons(page, ...buttonNames);
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectAccessible(page);
  await pressButtons(page, /^(Cancel|Close)$/);
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });
    test.slow();

    test("Map", async ({ page }) => {
      await page.goto("/?location=denied");
      await pressButtons(page, "My location");
      await expect(page.getByRole("alert")).toBeVisible();
      await expectAccessible(page);
      await pressButtons(page, "Read here", "Add to route");
      await expectAccessible(page);
      await expectAccessibleDialog(page, "Save favorite");
    });

    test("Lookup", async ({ page }) => {
      await page.goto("/?offline");
      await lookUpPoint(page, 95, 10);
      await expectAccessible(page);
      await lookUpPoint(page, 52, 10);
      await expectAccessible(page);
    });

    test("Route", async ({ page }) => {
      await page.goto("/?at=46.0005,8");
      await openTab(page, "Route");
      await pressButtons(page, "Drop waypoint");
      await expectAccessible(page);
      await pressButtons(page, "Done");
      await importGpx(page, buildGpx(generateRecording(200)));
      await pressButtons(page, "Climbs and walking time", "My location");
      await expect(getText(page, "Where you are")).toBeVisible();
      await expectAccessible(page);
      for (const buttonName of ["Export", "New route", "How these are worked out", "Options for Waypoint 1"])
        await expectAccessibleDialog(page, buttonName);
    });

    test("Bulk", async ({ page }) => {
      await page.goto("/");
      await openTab(page, "Bulk");
      await expectAccessible(page);
      await enterBulkText(page, "Hut, 46.5, 8.25\n46.6, 8.26\ngarbage");
      await pressButtons(page, "Fetch", /Hut/);
      await expect(getChart(page)).toBeVisible();
      await expectAccessible(page);
      for (const buttonName of [/^Sort:/, "Edit line 3"]) await expectAccessibleDialog(page, buttonName);
    });

    test("Settings and About", async ({ page }) => {
      await page.goto("/");
      await openTab(page, "Settings");
      await expectAccessible(page);
      for (const buttonName of [/^Clear cache/, /^Elevation address/]) await expectAccessibleDialog(page, buttonName);
      await pressButtons(page, /^About data sources/);
      await expectAccessible(page);
    });

    test("Restore, Favorites and Saved routes", async ({ page }) => {
      await page.goto("/");
      await openTab(page, "Favorites");
      await expectAccessible(page);
      await openTab(page, "Settings");
      await pickFile(page, /^Restore a backup/, "backup.json", readFileSync("test/fixtures/backup-v1.json", "utf8"));
      await expect(page.getByRole("dialog")).toBeVisible();
      await expectAccessible(page);
      await pressButtons(page, "Restore");
      await expect(getText(page, "Backup restored")).toBeVisible();
      await page.getByRole("radio", { name: "System" }).click();

      await openTab(page, "Favorites");
      await expectAccessible(page);
      await expectAccessibleDialog(page, /^Options for/);
      await openTab(page, "Route");
      await pressButtons(page, "Saved routes");
      await expectAccessibleDialog(page, /^Options for/, "Delete");
      await expectAccessible(page);
    });
  });
}
