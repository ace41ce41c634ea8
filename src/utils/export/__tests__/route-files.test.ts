import * as fc from "fast-check";
import { measureRoute } from "@/utils/route/measure";
import { arbitraryWaypoints, createWaypoints, exportRoute, importGpxText } from "../../../../test/support/routes";

const WAYPOINTS = createWaypoints([
  { lat: 46, lon: -8, elevationM: -10 },
  { lat: 46.01, lon: -8, elevationM: 45.5 },
  { lat: 46.02, lon: -8, elevationM: null },
]);

test("CSV has the header and one row per waypoint", () => {
  expect(exportRoute(WAYPOINTS, "csv").text.split("\r\n")).toEqual([
    "index,lat,lon,elevation_m,distance_from_start_m",
    "1,46,-8,-10,0",
    "2,46.01,-8,45.5,1111.9",
    "3,46.02,-8,,2223.9",
    "",
  ]);
});

test("text has one line per waypoint, then a summary", () => {
  expect(exportRoute(WAYPOINTS, "txt").text).toBe(`1 46 -8 -10
2 46.01 -8 45.5
3 46.02 -8

Route: Test route
Distance: 2.22 km
Ascent: 56 m
Descent: 0 m
Steepest grade: +5.0% (Waypoints 1 to 2)
1 waypoint has no height.
`);
});

test("GPX omits an unknown elevation", () => {
  expect(exportRoute(WAYPOINTS, "gpx").text).toContain('<trkpt lat="46.02" lon="-8"></trkpt>');
});

test("GPX coordinates satisfy the schema: no exponent, and longitude below 180", () => {
  const waypoints = [...WAYPOINTS, { ...WAYPOINTS[0], lat: 1e-7, lon: 180 }];
  expect(exportRoute(waypoints, "gpx").text).toContain('lat="0.0000001" lon="-180"');
});

test("GPX escapes the name and drops control characters", () => {
  expect(exportRoute(WAYPOINTS, "gpx", "A&B\u0000<c>").text).toContain("<name>A&amp;B &lt;c&gt;</name>");
});

test.each([
  ["../Up/down: day 1?", "Up down day 1.gpx"],
  ["...", "Spotheight.gpx"],
  ["CON", "_CON.gpx"],
])("the route name %j gives the file name %j", (routeName, expectedFileName) => {
  expect(exportRoute(WAYPOINTS, "gpx", routeName).name).toBe(expectedFileName);
});

test("exporting and importing GPX keeps the totals", () => {
  fc.assert(
    fc.property(arbitraryWaypoints, (waypoints) => {
      const expected = measureRoute(waypoints).totals;
      expect(measureRoute(importGpxText(exportRoute(waypoints, "gpx").text).waypoints).totals).toMatchObject({
        totalDistanceM: expect.closeTo(expected.totalDistanceM, 0),
        ascentM: expect.closeTo(expected.ascentM),
        descentM: expect.closeTo(expected.descentM),
      });
    }),
  );
});
