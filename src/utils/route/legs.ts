import type { TrackPoint, Waypoint } from "@/data/route";
import { distanceBetween } from "../geo/sphere";
import { decodeTrack, encodeTrack } from "./track-codec";

/** The points of the leg that leads to a waypoint, ending with the waypoint itself. */
export function legPoints({ via, lat, lon, elevationM, gap }: Waypoint): TrackPoint[] {
  const points = decodeTrack(via ?? "");
  points.push({ lat, lon, elevationM, gap: gap ?? false });
  return points;
}

/** The waypoint with another leg leading to it. */
export function withLeg(
  { via: _via, gap: _gap, ...waypoint }: Waypoint,
  between: readonly TrackPoint[],
  gap: boolean,
): Waypoint {
  return { ...waypoint, ...(between.length > 0 && { via: encodeTrack(between) }), ...(gap && { gap }) };
}

export interface MeasuredLeg {
  from: Waypoint;
  lat: number[];
  lon: number[];
  elevationM: number[];
  gap: number[];
  /** The distance travelled to each point from the one before. */
  stepM: number[];
  travelledM: number;
  jumpedM: number;
}

// An edit leaves most waypoints the same objects, so only the legs that it touches are decoded and measured again.
const measured = new WeakMap<Waypoint, MeasuredLeg>();

export function measureLeg(from: Waypoint, to: Waypoint): MeasuredLeg {
  const known = measured.get(to);
  if (known?.from === from) return known;

  const leg: MeasuredLeg = { from, lat: [], lon: [], elevationM: [], gap: [], stepM: [], travelledM: 0, jumpedM: 0 };
  legPoints(to).forEach((point, i, points) => {
    const metres = distanceBetween(i === 0 ? from : points[i - 1], point);
    leg.lat.push(point.lat);
    leg.lon.push(point.lon);
    leg.elevationM.push(point.elevationM ?? NaN);
    leg.gap.push(Number(point.gap));
    leg.stepM.push(point.gap ? 0 : metres);
    leg[point.gap ? "jumpedM" : "travelledM"] += metres;
  });
  measured.set(to, leg);
  return leg;
}
