import { measureElevations } from "../../../../test/support/routes";
import { distanceAxis } from "../chart-axis";
import { plotLine } from "../plot";

function plotElevations(elevations, spacingM = 100) {
  const profile = measureElevations(elevations, spacingM);
  return plotLine(profile, null, { fromM: 0, toM: profile.totals.totalDistanceM }, { width: 300, height: 100 });
}

describe("a 20,000-point profile", () => {
  const elevations = Array.from({ length: 20_000 }, (_, index) => (index === 12_345 ? 900 : 500 + (index % 7)));

  test("has no more points than pixels", () => {
    expect(plotElevations(elevations).points.length).toBeLessThanOrEqual(300);
  });

  test("keeps a one-point peak", () => {
    expect(plotElevations(elevations).points.map(({ heightM }) => heightM)).toContain(900);
  });
});

test("elevation ticks are round and enclose the profile", () => {
  expect(plotElevations([1234, 1871]).heightTicks).toEqual([1200, 1400, 1600, 1800, 2000]);
});

test("a 2 m bump takes at most 2% of the chart's height", () => {
  const { y } = plotElevations([50, 52, 50]);
  expect(y(50) - y(52)).toBeLessThanOrEqual(2);
});

test("only a range with unknown elevations is dashed", () => {
  expect(plotElevations([0, 100, null, 0]).dashed).toBe("M100 0L300 100");
});

test("the readout gives distance, elevation and grade", () => {
  expect(distanceAxis("km").readout(measureElevations([100, 150], 1000), 500)).toBe(
    "0.50\u00a0km · 125\u00a0m · +5.0%",
  );
});
