import simplify from "simplify-js";
import type { Profile, Waypoint } from "@/data/route";
import { measureLeg, type MeasuredLeg } from "../route/legs";

/** At most 2.2 m, which is below the error of a GPS position. */
const TOLERANCE_DEGREES = 2e-5;

const indexesByLeg = new WeakMap<MeasuredLeg, number[]>();

function simplifyLeg({ from, lat, lon, gap }: MeasuredLeg): number[] {
  const points = lat.map((y, index) => ({ x: lon[index], y }));
  const vertices = new Set(
    gap.includes(1) ? points : simplify([{ x: from.lon, y: from.lat }, ...points], TOLERANCE_DEGREES, true),
  );
  return points.flatMap((point, index) => (vertices.has(point) ? index : []));
}

/** Returns 1 for each point of `profile` that the map needs. Every edit sends all of those to the map again. */
export function buildVertexMask(waypoints: readonly Waypoint[], profile: Profile): Uint8Array {
  const mask = new Uint8Array(profile.lat.length).fill(1, 0, 1);
  for (let waypointIndex = 1; waypointIndex < waypoints.length; waypointIndex++) {
    const leg = measureLeg(waypoints[waypointIndex - 1], waypoints[waypointIndex]);
    const indexes = indexesByLeg.get(leg) ?? simplifyLeg(leg);
    indexesByLeg.set(leg, indexes);
    const legOffset = profile.waypointAt[waypointIndex - 1] + 1;
    for (const index of indexes) mask[legOffset + index] = 1;
  }
  return mask;
}
