import type { GroundHeights, HeightLine, Profile, Waypoint } from "@/data/route";
import { pointKey } from "../geo/point-key";
import { pointAt } from "./along";
import { segmentStretch, waypointDistance } from "./measure";

const FINEST_SPACING_M = 60;
const MOST_SAMPLES = 500;

export interface GroundSample {
  key: string;
  atM: number;
}

export const isRecorded = (waypoints: readonly Waypoint[]): boolean => waypoints.some(({ recorded }) => recorded);

/**
 * Where to read the ground, for each segment. The spacing doubles and is counted from the segment's southern end, so
 * a route that grows, is reversed or turns back asks for places that it has had before. A file's own heights need none.
 */
export function groundSamples(waypoints: readonly Waypoint[], profile: Profile): GroundSample[][] {
  if (isRecorded(waypoints)) return [];
  const segments = waypoints.slice(1).map((_, i) => segmentStretch(profile, i));
  const countsAt = (spacingM: number): number[] =>
    segments.map(({ fromM, toM }) => Math.max(0, Math.floor((toM - fromM - 1) / spacingM)));

  let spacingM = FINEST_SPACING_M;
  while (countsAt(spacingM).reduce((sum, count) => sum + count, 0) > MOST_SAMPLES) spacingM *= 2;

  return countsAt(spacingM).map((count, i) => {
    const northward = (waypoints[i + 1].lat - waypoints[i].lat || waypoints[i + 1].lon - waypoints[i].lon) > 0;
    const firstM = northward ? segments[i].fromM + spacingM : segments[i].toM - count * spacingM;
    return Array.from({ length: count }, (_, k) => {
      const atM = firstM + k * spacingM;
      return { atM, key: pointKey(pointAt(profile, atM)) };
    });
  });
}

/** The waypoints with the samples between them. A sample that has not been read has no height. */
export function groundLine(profile: Profile, samples: GroundSample[][], ground: GroundHeights): HeightLine {
  const entries = Array.from(profile.waypointAt).flatMap((at, i) => {
    const jumps: { atM: number; height: number; gap: number }[] = [];
    for (let j = at + 1; j < profile.waypointAt[i + 1]; j++)
      if (profile.gap[j]) jumps.push({ atM: profile.distanceM[j], height: NaN, gap: 1 });
    const between = (samples[i] ?? []).map(({ atM, key }) => ({ atM, height: ground[key] ?? NaN, gap: 0 }));
    const waypoint = { atM: waypointDistance(profile, i), height: profile.elevationM[at], gap: profile.gap[at] };
    return [waypoint, ...[...between, ...jumps].sort((a, b) => a.atM - b.atM)];
  });
  return {
    distanceM: Float64Array.from(entries, ({ atM }) => atM),
    elevationM: Float64Array.from(entries, ({ height }) => height),
    gap: Uint8Array.from(entries, ({ gap }) => gap),
  };
}

/** Only the heights that the samples use. */
export function groundFor(samples: GroundSample[][], ground: GroundHeights): GroundHeights {
  return Object.fromEntries(samples.flat().flatMap(({ key }) => (key in ground ? [[key, ground[key]]] : [])));
}
