import { randomUUID } from "node:crypto";
import { outAndBack } from "@/utils/route/edits";
import { measureRoute } from "@/utils/route/measure";
import { buildMeridianPoints, METERS_PER_DEGREE } from "../../../../test/support/gpx-builder";
import { createWaypoints } from "../../../../test/support/routes";
import { findWhereabouts } from "../whereabouts";

const WAYPOINTS = createWaypoints(buildMeridianPoints([100, 200, 300], 1000, 0));
const createFix = (northM, eastM) => ({
  lat: northM / METERS_PER_DEGREE,
  lon: 8 + eastM / METERS_PER_DEGREE,
  accuracyM: 5,
});

test("projects a position onto the nearest leg", () => {
  expect(findWhereabouts(measureRoute(WAYPOINTS), createFix(1400, 30))).toEqual({
    offRouteM: expect.closeTo(30, 0),
    passesM: [expect.closeTo(1400, 0)],
  });
});

test("reports only the distance when the position is off the route", () => {
  expect(findWhereabouts(measureRoute(WAYPOINTS), createFix(500, 800))).toEqual({
    offRouteM: expect.closeTo(800, 0),
    passesM: [],
  });
});

test("finds both directions of an out-and-back", () => {
  const { passesM } = findWhereabouts(measureRoute(outAndBack(WAYPOINTS, randomUUID)), createFix(500, 0));
  expect(passesM).toEqual([expect.closeTo(500, 0), expect.closeTo(3500, 0)]);
});
