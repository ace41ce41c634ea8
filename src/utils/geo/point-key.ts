import type { Point } from "@/data/geo";

// Rounding first keeps "-0.00000" from becoming a second name for zero.
const fiveDecimals = (degrees: number): string => (Math.round(degrees * 1e5) / 1e5).toFixed(5);

/** "lat,lon" to five decimals, about a metre. Points with the same key have the same height. */
export function pointKey({ lat, lon }: Point): string {
  return `${fiveDecimals(lat)},${fiveDecimals(lon)}`;
}

export function pointOfKey(key: string): Point {
  const [lat, lon] = key.split(",").map(Number);
  return { lat, lon };
}

/** The first of the places that has the point's key. */
export function findAt<T extends Point>(places: readonly T[], point: Point): T | undefined {
  const key = pointKey(point);
  return places.find((place) => Math.abs(place.lat - point.lat) < 2e-5 && pointKey(place) === key);
}
