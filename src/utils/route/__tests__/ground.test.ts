import { buildMeridianPoints } from "../../../../test/support/gpx-builder";
import { createWaypoints } from "../../../../test/support/routes";
import { reverse } from "../edits";
import { groundSamples } from "../ground";
import { measureRoute } from "../measure";

const createLeg = (lengthM) => createWaypoints(buildMeridianPoints([100, 100], lengthM));
const getSamples = (waypoints) => groundSamples(waypoints, measureRoute(waypoints)).flat();
const getSampleKeys = (waypoints) => getSamples(waypoints).map(({ key }) => key);

test.each([
  [1000, 60, 16],
  [30_030, 60, 500],
  [30_100, 120, 250],
  [100_000, 240, 416],
])("a leg of %d m is sampled every %d m, %d times", (lengthM, expectedSpacingM, expectedCount) => {
  const samples = getSamples(createLeg(lengthM));
  expect(samples).toHaveLength(expectedCount);
  expect(samples[1].atM - samples[0].atM).toBeCloseTo(expectedSpacingM);
});

test("doubling the spacing reuses the earlier sample points", () => {
  const waypoints = createWaypoints(buildMeridianPoints([1, 1, 1], 20_000));
  const [firstLeg] = groundSamples(waypoints, measureRoute(waypoints));
  expect(getSampleKeys(waypoints.slice(0, 2))).toEqual(expect.arrayContaining(firstLeg.map(({ key }) => key)));
});

test("a reversed route has the same sample points", () => {
  expect(getSampleKeys(reverse(createLeg(1000)))).toEqual(getSampleKeys(createLeg(1000)).reverse());
});

test("a route with recorded elevations is not sampled", () => {
  expect(getSamples(createLeg(1000).map((waypoint) => ({ ...waypoint, recorded: true })))).toEqual([]);
});
