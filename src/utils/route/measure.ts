import type { HeightLine, Profile, RouteTotals, Stretch, Sums, Waypoint } from "@/data/route";
import { distanceBetween } from "../geo/sphere";
import { measureLeg, type MeasuredLeg } from "./legs";

/** Over a shorter segment, a small error in height makes a wild grade. */
const SHORTEST_GRADED_M = 10;

interface Heights extends Pick<Profile, "highestM" | "lowestM"> {
  ascentM: number;
  descentM: number;
}

/** Sums between the known heights on either side of an unknown one, and never across a jump. */
export function sumHeights({
  elevationM,
  gap,
}: Record<keyof Omit<HeightLine, "distanceM">, ArrayLike<number>>): Heights {
  let [ascentM, descentM, highest, lowest, last] = [0, 0, -Infinity, Infinity, NaN];
  for (let i = 0; i < elevationM.length; i++) {
    const height = elevationM[i];
    if (gap[i]) last = NaN;
    if (Number.isNaN(height)) continue;
    if (height > last) ascentM += height - last;
    if (height < last) descentM += last - height;
    if (height > highest) highest = height;
    if (height < lowest) lowest = height;
    last = height;
  }
  return highest < lowest
    ? { ascentM, descentM, highestM: null, lowestM: null }
    : { ascentM, descentM, highestM: highest, lowestM: lowest };
}

/** A leg's net rise, its jumps left out. NaN unless both of its ends have a height. */
function riseOf(leg: MeasuredLeg): number {
  const start = leg.from.elevationM ?? NaN;
  const rise = leg.elevationM[leg.elevationM.length - 1] - start;
  if (Number.isNaN(rise) || !leg.gap.includes(1)) return rise;
  const { ascentM, descentM } = sumHeights({ elevationM: [start, ...leg.elevationM], gap: [0, ...leg.gap] });
  return ascentM - descentM;
}

function steepest(legs: MeasuredLeg[]): Pick<RouteTotals, "steepestGradePct" | "steepestSegmentIndex"> {
  let steepestGradePct: number | null = null;
  let steepestSegmentIndex: number | null = null;
  for (let i = 1; i < legs.length; i++) {
    const grade = (riseOf(legs[i]) / legs[i].travelledM) * 100;
    if (legs[i].travelledM < SHORTEST_GRADED_M || Number.isNaN(grade)) continue;
    if (steepestGradePct !== null && Math.abs(grade) <= Math.abs(steepestGradePct)) continue;
    steepestGradePct = grade;
    steepestSegmentIndex = i - 1;
  }
  return { steepestGradePct, steepestSegmentIndex };
}

/** One leg to each waypoint. The first has no length. */
function legsOf(waypoints: readonly Waypoint[]): MeasuredLeg[] {
  return waypoints.map((waypoint, i) => measureLeg(waypoints[Math.max(0, i - 1)], waypoint));
}

export function measureRoute(waypoints: readonly Waypoint[]): Profile {
  const legs = legsOf(waypoints);
  const count = legs.reduce((sum, leg) => sum + leg.lat.length, 0);
  const [lat, lon, elevationM, distanceM] = Array.from({ length: 4 }, () => new Float64Array(count));
  const gap = new Uint8Array(count);
  const waypointAt = new Uint32Array(legs.length);

  let at = 0;
  let totalDistanceM = 0;
  legs.forEach((leg, index) => {
    lat.set(leg.lat, at);
    lon.set(leg.lon, at);
    elevationM.set(leg.elevationM, at);
    gap.set(leg.gap, at);
    for (let i = 0; i < leg.stepM.length; i++) distanceM[at++] = totalDistanceM += leg.stepM[i];
    waypointAt[index] = at - 1;
  });

  const { ascentM, descentM, ...extremes } = sumHeights({ elevationM, gap });
  const totals = { totalDistanceM, ascentM, descentM, ...steepest(legs) };
  const missingHeights = waypoints.filter((waypoint) => waypoint.elevationM === null).length;
  return { lat, lon, elevationM, distanceM, gap, waypointAt, totals, ...extremes, missingHeights };
}

export const waypointDistance = ({ distanceM, waypointAt }: Profile, index: number): number =>
  distanceM[waypointAt[index]];

export function segmentStretch(profile: Profile, index: number): Stretch {
  return { fromM: waypointDistance(profile, index), toM: waypointDistance(profile, index + 1) };
}

/** Ascent, descent and grade need two heights. */
export const hasFigures = ({ waypointAt, missingHeights }: Profile): boolean => waypointAt.length - missingHeights >= 2;

/** The figures along straight lines between the waypoints. Null when no leg has a track, as they are then the same. */
export function straightTotals(waypoints: readonly Waypoint[]): Sums | null {
  if (!waypoints.some(({ via }) => via)) return null;
  const legs = legsOf(waypoints);
  const gap = legs.map(({ jumpedM, travelledM }) => Number(jumpedM > travelledM));
  return {
    ...sumHeights({ elevationM: waypoints.map(({ elevationM }) => elevationM ?? NaN), gap }),
    totalDistanceM: legs.reduce((sum, { from }, i) => sum + (gap[i] ? 0 : distanceBetween(from, waypoints[i])), 0),
  };
}
