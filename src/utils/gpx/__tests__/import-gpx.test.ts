import * as fc from "fast-check";
import { measureRoute, waypointDistance } from "@/utils/route/measure";
import {
  buildGarminGpx,
  buildGpx,
  buildMeridianPoints,
  formatPointElement,
  formatSegment,
  generateRecording,
  wrapInGpx,
} from "../../../../test/support/gpx-builder";
import { createWaypoints, importGpxText } from "../../../../test/support/routes";
import { describeImport } from "../import-gpx";

const POINTS = buildMeridianPoints([100, 150, 120]);
const VALID_GPX = buildGpx(POINTS);
const ROUTE_ELEMENT = `<rte>${buildMeridianPoints([7, 8])
  .map((point) => formatPointElement(point, "rtept"))
  .join("")}</rte>`;

const importElevations = (text) => importGpxText(text).waypoints.map(({ elevationM }) => elevationM);

describe("syntax variants", () => {
  test.each([
    ["leading blank lines", `\n\n  ${VALID_GPX}`],
    ["CRLF line endings", VALID_GPX.replaceAll("\n", "\r\n")],
    ["single quotes", VALID_GPX.replaceAll('"', "'")],
    ["prefixed elements", VALID_GPX.replace(/<(\/?)(?=\w)/g, "<$1g:")],
    ["longitude before latitude", VALID_GPX.replace(/(lat="[^"]*") (lon="[^"]*")/g, "$2 $1")],
    ["whitespace around values", VALID_GPX.replaceAll("<ele>", "<ele>\n  ").replaceAll('lat="', 'lat=" ')],
    ["a decimal comma", VALID_GPX.replace("150<", "150,0<")],
    ["CDATA", VALID_GPX.replace("150<", "<![CDATA[150]]><")],
    ["a commented-out point", VALID_GPX.replace("<trkseg>", '<trkseg><!-- <trkpt lat="1" lon="1"/> -->')],
    ["a standalone wpt", VALID_GPX.replace("<trk>", '<wpt lat="1" lon="1"/><trk>')],
    ["the path also given as a route", VALID_GPX.replace("<trk>", `${ROUTE_ELEMENT}<trk>`)],
  ])("reads a track with %s", (_description, text) => {
    expect(importGpxText(text).waypoints).toMatchObject(POINTS);
  });

  test("reads the route when there is no track point", () => {
    expect(importElevations(wrapInGpx(`${ROUTE_ELEMENT}<trk><trkseg/></trk>`))).toEqual([7, 8]);
  });

  test("includes Garmin rpt points in a route's path", () => {
    const extension = '<x:RoutePointExtension><x:rpt lat="46.0005" lon="8.5"/></x:RoutePointExtension>';
    const text = wrapInGpx(ROUTE_ELEMENT.replace("</rtept>", `<extensions>${extension}</extensions></rtept>`));
    expect(importGpxText(text).waypoints.map(({ lon }) => lon)).toEqual([8, 8.5, 8]);
  });

  test("reports how many points had unusable coordinates", () => {
    const text = VALID_GPX.replace("<trkseg>", '<trkseg><trkpt lat="95" lon="8"/><trkpt lat="" lon="8"/>');
    expect(describeImport(importGpxText(text))).toBe(
      "Imported 3 points. 2 points had no usable coordinates and were skipped.",
    );
  });
});

describe("route name", () => {
  test.each([
    ["007", "007"],
    ["Caf&#233; &amp; col", "Café & col"],
    ["", "Morning ride"],
    ["x".repeat(80), "x".repeat(60)],
  ])("%j becomes %j", (nameInFile, expectedName) => {
    expect(importGpxText(buildGpx(POINTS, nameInFile), "Morning ride.GPX").name).toBe(expectedName);
  });
});

describe("elevations", () => {
  test.each([
    ["all zeros are unknown", [0, 0, 0], 100, [null, null, null]],
    ["zeros at a gentle shore are kept", [0, 0, 5, 12], 100, [0, 0, 5, 12]],
    ["a zero dropout is interpolated", [900, 0, 910], 50, [900, 905, 910]],
    ["a sentinel value is interpolated", [900, -9999, 910], 50, [900, 905, 910]],
    ["missing values within 200 m are interpolated", [100, null, null, 130], 60, [100, 110, 120, 130]],
    ["missing values over more than 200 m stay unknown", [100, null, null, 130], 70, [100, null, null, 130]],
  ])("%s", (_description, elevations, spacingM, expected) => {
    expect(importElevations(buildGpx(buildMeridianPoints(elevations, spacingM)))).toEqual(expected);
  });

  test("an empty ele element is unknown", () => {
    const text = buildGpx(buildMeridianPoints([100, 150, 120], 1000)).replace("150<", "<");
    expect(importElevations(text)).toEqual([100, null, 120]);
  });

  test("the gap between two segments adds no distance, ascent or grade", () => {
    const segments = [buildMeridianPoints([100, 110]), buildMeridianPoints([900, 905], 100, 47)].map(formatSegment);
    const { totals } = measureRoute(importGpxText(wrapInGpx(`<trk>${segments.join("")}</trk>`)).waypoints);
    expect(totals).toMatchObject({
      totalDistanceM: expect.closeTo(200),
      ascentM: 15,
      steepestGradePct: expect.closeTo(10),
    });
  });
});

describe("downsampling a 3,000-point track", () => {
  const points = generateRecording(3000);
  const imported = importGpxText(buildGarminGpx(points));
  const profile = measureRoute(imported.waypoints);

  test("gives 500 waypoints, including both ends", () => {
    expect(imported.waypoints).toHaveLength(500);
    expect([imported.waypoints[0], imported.waypoints[499]]).toMatchObject([points[0], points[2999]]);
  });

  test("spaces the waypoints evenly by distance", () => {
    const spacingM = profile.totals.totalDistanceM / 499;
    for (let index = 0; index < 500; index++)
      expect(Math.abs(waypointDistance(profile, index) - index * spacingM)).toBeLessThan(6);
  });

  test("keeps the distance and ascent of the full track", () => {
    const expected = measureRoute(createWaypoints(points)).totals;
    expect(profile.totals.totalDistanceM).toBeCloseTo(expected.totalDistanceM);
    expect(profile.totals.ascentM).toBeCloseTo(expected.ascentM);
  });

  test("tells the user", () => {
    expect(describeImport(imported)).toContain("3,000 points were downsampled to 500 waypoints");
  });
});

describe("rejected files", () => {
  test.each([
    ["an empty file", ""],
    ["another XML format", "<kml><Document/></kml>"],
    ["a mismatched tag", VALID_GPX.replace("</ele>", "</elevation>")],
    ["a mismatched tag in an unread element", buildGarminGpx(POINTS).replace("</ns3:hr>", "</ns3:cad>")],
    ["an unquoted attribute", VALID_GPX.replace('lon="8"', "lon=8")],
  ])("%s is not a valid GPX file", (_description, text) => {
    expect(importGpxText(text)).toEqual({ error: "Not a valid GPX file" });
  });

  test("a valid file with one point gets its own message", () => {
    expect(importGpxText(buildGpx(POINTS.slice(0, 1))).error).toContain("at least two usable points");
  });

  test("over 200,000 points, the error names the limit", () => {
    const text = wrapInGpx(`<trk><trkseg>${'<trkpt lat="1" lon="1"/>'.repeat(200_001)}</trkseg></trk>`);
    expect(importGpxText(text).error).toContain("200,000 points");
  });

  test("no truncation of a file is imported", () => {
    const text = buildGarminGpx(POINTS);
    for (let length = 0; length < text.length; length++)
      expect(importGpxText(text.slice(0, length))).toEqual({ error: "Not a valid GPX file" });
  });

  test("arbitrary content gives a route or an error message, never an exception", () => {
    const fragment = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom(...VALID_GPX.split(/(?=<)/), "<constructor/>", "<__proto__/>"),
    );
    fc.assert(
      fc.property(fc.array(fragment), fc.nat(VALID_GPX.length), (fragments, index) => {
        const result = importGpxText(VALID_GPX.slice(0, index) + fragments.join("") + VALID_GPX.slice(index));
        expect(result.error ?? result.name).toEqual(expect.any(String));
      }),
      { numRuns: 1000 },
    );
  });
});
