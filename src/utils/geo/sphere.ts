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

/** The place a share of the way along the line that the map draws, the short way across the 180th meridian. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * share),
  };
}
