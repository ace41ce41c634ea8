import type { Point } from "./geo";

export const ROUTE_SOURCES = ["manual", "gpx", "bulk"] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

export const FETCH_STATUSES = ["pending", "ok", "failed"] as const;

/** A waypoint also describes the leg that leads to it from the one before. Waypoints are never changed in place. */
export interface Waypoint extends Point {
  id: string;
  name?: string;
  /** Null while unknown. With the status "ok", null means that the service has no data here. */
  elevationM: number | null;
  fetchStatus: (typeof FETCH_STATUSES)[number];
  /** The height came from an imported file, not from the service. */
  recorded?: true;
  /** The track's points between the waypoint before and this one, encoded. Without them the leg is straight. */
  via?: string;
  /** The last step to this waypoint is a jump between two track segments, not travel. */
  gap?: true;
}

/** A point of a track, between waypoints or at one. */
export interface TrackPoint extends Point {
  elevationM: number | null;
  /** The step to this point is a jump, not travel. */
  gap: boolean;
}

/** A stretch of a route, in metres from its start. */
export interface Stretch {
  fromM: number;
  toM: number;
}

export interface Sums {
  totalDistanceM: number;
  ascentM: number;
  /** Positive. */
  descentM: number;
}

export interface RouteTotals extends Sums {
  /** Signed, and null when no segment is long enough to have a grade. */
  steepestGradePct: number | null;
  /** Segment 0 runs from the first waypoint to the second. */
  steepestSegmentIndex: number | null;
}

/** Heights along a line, one entry per point. */
export interface HeightLine {
  /** From the start. A jump adds nothing. */
  distanceM: Float64Array;
  /** NaN where unknown. */
  elevationM: Float64Array;
  /** 1 where the step to the point is a jump. */
  gap: Uint8Array;
}

/** A route measured once, for the summary, the chart, the map and the exports. Its points are waypoints and track points. */
export interface Profile extends HeightLine {
  lat: Float64Array;
  lon: Float64Array;
  /** Each waypoint's place among the points. */
  waypointAt: Uint32Array;
  totals: RouteTotals;
  highestM: number | null;
  lowestM: number | null;
  /** How many waypoints have no height. */
  missingHeights: number;
}

/** Heights of the ground sampled between waypoints, by point key. Null where the service has no data. */
export type GroundHeights = Record<string, number | null>;

/** What a route is made of, whether it is saved or still being worked on. */
export interface RouteContent {
  id: string;
  source: RouteSource;
  createdAt: string;
  waypoints: Waypoint[];
  ground: GroundHeights;
}

/** The open route. */
export interface Draft extends RouteContent {
  name: string | null;
  /** The `updatedAt` of the saved route that this is a copy of, if there is one. */
  savedAt: string | null;
  /** It holds work that no saved route has. */
  unsaved: boolean;
}

export interface Route extends RouteContent, RouteTotals {
  name: string;
  updatedAt: string;
  waypoints: (Waypoint & { routeId: string; order: number })[];
}

/** What the list shows of a saved route. It can be made again from the route. */
export interface RouteCard extends Sums, Pick<Route, "id" | "name" | "createdAt" | "updatedAt"> {
  missingHeights: number;
  /** A few evenly spaced heights, for a small profile. */
  outline: number[];
}
