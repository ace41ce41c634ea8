import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { DEFAULT_ADDRESSES } from "@/constants/addresses";
import { withLeg } from "@/utils/route/legs";
import { measureRoute } from "@/utils/route/measure";
import { createWaypoints } from "../../../../test/support/routes";
import { coastlineStyle } from "../coastline-style";
import { markerScene, overlayScene, stackScenes, touchScene } from "../layers";
import { frameRoute } from "../route-camera";
import { buildRouteLines } from "../route-lines";
import { buildHighlightScene, buildRouteScene, buildWaypointScene } from "../route-scene";

const WAYPOINTS = createWaypoints([
  { lat: -16.8, lon: 179.875, elevationM: 10 },
  { lat: -16.8, lon: -179.875, elevationM: 20 },
  { lat: -16.9, lon: -179.75, elevationM: 30, gap: true },
]);
const PROFILE = measureRoute(WAYPOINTS);

test("every source and layer conforms to the MapLibre style specification", () => {
  const scene = stackScenes(
    overlayScene(DEFAULT_ADDRESSES.overlay, true),
    buildRouteScene(WAYPOINTS, PROFILE),
    buildHighlightScene(PROFILE, { fromM: 0, toM: 100 }),
    touchScene(WAYPOINTS),
    buildWaypointScene(WAYPOINTS),
    ...["reading", "cursor", "chosen", "user"].map((kind) => markerScene(kind, WAYPOINTS[0])),
  );
  expect(validateStyleMin({ version: 8, glyphs: "https://example.org/{fontstack}/{range}", ...scene })).toEqual([]);
});

test("the offline base map conforms to the MapLibre style specification", () => {
  expect(validateStyleMin(coastlineStyle())).toEqual([]);
});

test("a line crosses the antimeridian the short way", () => {
  expect(buildRouteLines(PROFILE).travelled[0].map(([lon]) => lon)).toEqual([179.875, 180.125]);
});

test("a segment gap is a separate line", () => {
  expect(buildRouteLines(PROFILE).jumps).toEqual([
    [
      [180.125, -16.8],
      [180.25, -16.9],
    ],
  ]);
});

test("camera bounds cross the antimeridian the short way", () => {
  const [west, , east] = frameRoute(PROFILE).bounds;
  expect([west, east]).toEqual([expect.closeTo(179.875), expect.closeTo(180.25)]);
});

test("a one-waypoint route has no line feature", () => {
  const waypoints = WAYPOINTS.slice(0, 1);
  expect(buildRouteScene(waypoints, measureRoute(waypoints)).sources["spot-route"].data.features).toEqual([]);
});

test("a track's line keeps its corners and omits collinear points", () => {
  const trackPoints = [
    [46.001, 8],
    [46.002, 8],
    [46.002, 8.001],
  ].map(([lat, lon]) => ({ lat, lon, elevationM: 1, gap: false }));
  const [start, end] = createWaypoints([
    { lat: 46, lon: 8 },
    { lat: 46.002, lon: 8.002 },
  ]);
  const waypoints = [start, withLeg(end, trackPoints, false)];
  const [line] = buildRouteScene(waypoints, measureRoute(waypoints)).sources["spot-route"].data.features;
  expect(line.geometry.coordinates).toEqual([
    [
      [8, 46],
      [8, 46.002],
      [8.002, 46.002],
    ],
  ]);
});
