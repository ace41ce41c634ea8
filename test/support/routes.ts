import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { routeFile } from "@/utils/export/route-files";
import { importGpx } from "@/utils/gpx/import-gpx";
import { withLeg } from "@/utils/route/legs";
import { measureRoute } from "@/utils/route/measure";
import { finishNow } from "@/utils/work";
import { buildMeridianPoints } from "./gpx-builder";

export const importGpxText = (text, fileName = "track.gpx") => finishNow(importGpx(text, fileName, randomUUID));

export function createWaypoints(points) {
  return points.map((point, index) => ({ id: `waypoint-${index}`, fetchStatus: "ok", ...point }));
}

export function measureElevations(elevations, spacingM) {
  return measureRoute(createWaypoints(buildMeridianPoints(elevations, spacingM)));
}

export function exportRoute(waypoints, format, name = "Test route") {
  return routeFile({ name, waypoints, profile: measureRoute(waypoints), unit: "km" }, format);
}

const arbitraryTrackPoint = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
  elevationM: fc.integer({ min: 1, max: 880_000 }).map((centimeters) => centimeters / 100),
  gap: fc.constantFrom(false, false, false, true),
});

/** Routes anywhere on Earth, with track points and segment gaps between the waypoints. No elevation is 0 or null. */
export const arbitraryWaypoints = fc
  .array(fc.tuple(arbitraryTrackPoint, fc.array(arbitraryTrackPoint, { maxLength: 3 })), {
    minLength: 2,
    maxLength: 12,
  })
  .map((legs) =>
    legs.map(([point, trackPoints], index) => {
      const waypoint = { ...point, id: `waypoint-${index}`, fetchStatus: "ok" };
      return index === 0 ? withLeg(waypoint, [], false) : withLeg(waypoint, trackPoints, point.gap);
    }),
  );
