import { createWaypoints, measureElevations } from "../../../../test/support/routes";
import { hasFigures, measureRoute } from "../measure";

const measureDistance = (...points) =>
  measureRoute(createWaypoints(points.map(([lat, lon]) => ({ lat, lon, elevationM: 0 })))).totals.totalDistanceM;

test("distance is the haversine with a radius of 6,371,000 m", () => {
  expect(measureDistance([0, 0], [90, 0])).toBeCloseTo(10_007_543.4, 1);
});

test("distance takes the short way across the antimeridian", () => {
  expect(measureDistance([0, 179.5], [0, -179.5])).toBeCloseTo(111_194.9, 1);
});

test("ascent and descent are unsmoothed sums", () => {
  expect(measureElevations([100, 150, 120, 121], 1000).totals).toMatchObject({ ascentM: 51, descentM: 30 });
});

test("the steepest grade is the largest in magnitude and keeps its sign", () => {
  expect(measureElevations([100, 150, 70], 1000).totals).toMatchObject({
    steepestGradePct: expect.closeTo(-8),
    steepestSegmentIndex: 1,
  });
});

test("there is no steepest grade when every segment is under 10 m", () => {
  expect(measureElevations([100, 105, 100], 9.9).totals).toMatchObject({
    steepestGradePct: null,
    steepestSegmentIndex: null,
  });
});

test("a missing elevation is skipped, not counted as 0", () => {
  expect(measureElevations([100, null, 130], 1000)).toMatchObject({
    totals: { ascentM: 30, descentM: 0 },
    lowestM: 100,
    missingHeights: 1,
  });
});

test("a summary needs two elevations", () => {
  expect(hasFigures(measureElevations([100, null, null], 1000))).toBe(false);
});
