import type { Position } from "geojson";
import type { Point } from "@/data/geo";
import type { Profile, Stretch } from "@/data/route";
import { pointBetween, wrapLongitude } from "../geo/sphere";
import { indexAt, pointAt, pointOf } from "../route/along";

/** A longer step is drawn in parts, so that it curves as the shortest line does. */
const LONGEST_STRAIGHT_M = 50_000;

export interface RouteLines {
  travelled: Position[][];
  jumps: Position[][];
}

/** Converts `profile`, or its `stretch`, to lines with unwrapped longitudes. Skips points whose `vertexMask` is 0. */
export function buildRouteLines(profile: Profile, stretch?: Stretch | null, vertexMask?: Uint8Array): RouteLines {
  const { lat, lon, gap, distanceM } = profile;
  if (lat.length === 0) return { travelled: [], jumps: [] };
  const start = stretch ? pointAt(profile, stretch.fromM) : pointOf(profile, 0);
  let last = [start.lon, start.lat];
  let line = [last];
  const lines: RouteLines = { travelled: [line], jumps: [] };

  function goTo(to: Point, stepM: number): void {
    const from = { lon: wrapLongitude(last[0]), lat: last[1] };
    const parts = Math.max(1, Math.ceil(stepM / LONGEST_STRAIGHT_M));
    for (let part = 1; part <= parts; part++) {
      const point = pointBetween(from, to, part / parts);
      line.push((last = [last[0] + wrapLongitude(point.lon - last[0]), point.lat]));
    }
  }

  let atM = stretch?.fromM ?? 0;
  const endM = stretch?.toM ?? Infinity;
  for (let i = stretch ? indexAt(distanceM, atM) + 1 : 1; i < lat.length && atM < endM; atM = distanceM[i++]) {
    if (vertexMask?.[i] === 0) continue;
    if (gap[i]) lines.jumps.push((line = [last]));
    goTo(distanceM[i] > endM ? pointAt(profile, endM) : { lat: lat[i], lon: lon[i] }, distanceM[i] - atM);
    if (gap[i]) lines.travelled.push((line = [last]));
  }
  return lines;
}
