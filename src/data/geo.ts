/** A place in decimal degrees. */
export interface Point {
  lat: number;
  lon: number;
}

/** East lies beyond 180 when the box crosses the 180th meridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Where the phone is, and the radius within which that holds. */
export interface Fix extends Point {
  accuracyM: number | null;
}
