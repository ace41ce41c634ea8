import {
  downloadFile,
  enterBulkText,
  getButton,
  getChart,
  getElevationRequests,
  getField,
  getFigure,
  getText,
  getWaypointRows,
  lookUpPoint,
  openTab,
  pressButtons,
  saveWithName,
  setSwitches,
} from "./actions";
import { expect, test } from "./fixtures";

const KNOWN_POINTS = [
  { lat: "52,000000", elevation: "100" },
  { lat: "52,008993", elevation: "150" },
  { lat: "52,017986", elevation: "120" },
];
const THREE_POINTS = "Gate;52,0;10,0\nHilltop;52,008993;10,0\nBarn;52,017986;10,0";

const getPointRows = (page) => getButton(page, /^(Selected, )?\d+\. /);

test.beforeEach(({ page }) => page.goto("/"));

test.describe("a spreadsheet with a title, a header, 80 named rows, an empty row and a bad row", () => {
  const rows = Array.from({ length: 80 }, (_, index) => {
    const { lat, elevation } = KNOWN_POINTS[index % 3];
    return { text: `${index === 1 ? "=1+1" : `Peg ${index}`}\t${lat}\t10,000000`, elevation };
  });
  rows.splice(20, 0, { text: "\t\t", elevation: "" });
  rows.splice(50, 0, { text: "Lost peg\tn/a\tn/a", elevation: "" });
  rows.unshift({ text: "Survey of the north field", elevation: "" }, { text: "Name\tLat\tLon", elevation: "" });

  test.beforeEach(async ({ page }) => {
    await openTab(page, "Bulk");
    await page.evaluate((text) => navigator.clipboard.writeText(text), rows.map(({ text }) => `${text}\r\n`).join(""));
    await pressButtons(page, "Paste", "Fetch");
  });

  test("copies a column of elevations that lines up with its rows", async ({ page }) => {
    await pressButtons(page, "Copy heights");
    await expect(getText(page, /^Heights copied/)).toBeVisible();
    const column = await page.evaluate(() => navigator.clipboard.readText());
    expect(column.split(/\r?\n/)).toEqual(rows.map(({ elevation }) => elevation));
  });

  test("exports a formula-like name as text", async ({ page }) => {
    const { text } = await downloadFile(page, "Export CSV");
    expect(text.split("\r\n")[2]).toBe(`2,"'=1+1",52.008993,10,150,coastal_lowland`);
  });
});

test.describe("three fetched points", () => {
  test.beforeEach(async ({ page }) => {
    await enterBulkText(page, THREE_POINTS);
    await pressButtons(page, "Fetch");
    await expect(getChart(page)).toBeVisible();
  });

  test("take one request", async ({ page }) => {
    expect((await getElevationRequests(page)).map((points) => points.length)).toEqual([3]);
  });

  test("have a minimum, a maximum and a mean", async ({ page }) => {
    for (const label of ["Min: 100 m", "Max: 150 m", "Mean: 123 m"]) await expect(getFigure(page, label)).toBeVisible();
  });

  test("sort by elevation", async ({ page }) => {
    await pressButtons(page, /^Sort:/, "Highest first");
    await expect(getPointRows(page)).toHaveText([/Hilltop/, /Barn/, /Gate/]);
  });

  test("share their selection between the table and the chart", async ({ page }) => {
    await pressButtons(page, /Hilltop/);
    await expect(getText(page, "Hilltop · 150 m")).toBeVisible();
    await pressButtons(page, "Forward along the chart");
    await expect(getButton(page, /^Selected, 3\. Barn/)).toBeVisible();
  });

  test("are cleared when the text is edited", async ({ page }) => {
    await enterBulkText(page, `${THREE_POINTS}1`);
    await expect(getChart(page)).toBeHidden();
    await expect(getButton(page, "Copy heights")).toBeDisabled();
  });

  test("survive a visit to the map", async ({ page }) => {
    await pressButtons(page, /Hilltop/, "Show on map");
    await expect(getText(page, "52.00899, 10.00000")).toBeVisible();
    await openTab(page, "Bulk");
    await expect(getPointRows(page)).toHaveCount(3);
  });

  test("keep their names when saved as a route", async ({ page }) => {
    await saveWithName(page, "Save as route", "Traverse");
    await expect(getWaypointRows(page)).toHaveText([/Gate/, /Hilltop/, /Barn/]);
  });
});

test("offline, uncached points are left out of the mean", async ({ page }) => {
  await lookUpPoint(page, 52, 10);
  await expect(getText(page, "Coastal lowland")).toBeVisible();
  await setSwitches(page, "offline");
  await enterBulkText(page, THREE_POINTS);
  await pressButtons(page, "Fetch");
  await expect(getFigure(page, "Mean: 100 m")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("2 points have no height");
});

test("a suggested fix repairs its line", async ({ page }) => {
  await enterBulkText(page, "46,5, 8,25");
  await pressButtons(page, "Parse", "Fix line 1");
  await expect(getText(page, "The first is 46.50000, 8.25000")).toBeVisible();
});

test("an invalid line can be edited by itself", async ({ page }) => {
  await enterBulkText(page, "46.5, 8.25\n46.6, B.26");
  await pressButtons(page, "Parse", "Edit line 2");
  await getField(page, "Text of the line").fill("46.6, 8.26");
  await pressButtons(page, "Save");
  await expect(getText(page, "2 points")).toBeVisible();
});

test("Swap lat/lon exchanges the coordinates", async ({ page }) => {
  await enterBulkText(page, "8.25, 46.5");
  await pressButtons(page, "Parse", "Swap lat/lon");
  await expect(getText(page, "The first is 46.50000, 8.25000")).toBeVisible();
});
