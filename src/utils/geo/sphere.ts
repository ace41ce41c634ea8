import { computeDestinationPoint, getGreatCircleBearing } from "geolib";
import type { Point } from "@/data/geo";

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS = Math.PI / 180;

/** The haversine distance in metres. */
export function distanceBetween(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** Brings a longitude, or a difference of two, into -180…180. One that is there already is untouched. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** The place a share of the way along the shortest line between two others. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  if (share <= 0 || share >= 1) return share <= 0 ? from : to;
  // No bearing leads away from a pole: every way is south, or north.
  if (Math.abs(from.lat) === 90) return { lat: from.lat + (to.lat - from.lat) * share, lon: to.lon };
  const { latitude, longitude } = computeDestinationPoint(
    from,
    distanceBetween(from, to) * share,
    getGreatCircleBearing(from, to),
    EARTH_RADIUS_M,
  );
  return { lat: latitude, lon: wrapLongitude(longitude) };
}
