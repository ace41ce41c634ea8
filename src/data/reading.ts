import type { Point } from "./geo";

export const TERRAIN_TYPES = [
  "below_sea_level",
  "coastal_lowland",
  "lowland",
  "hills",
  "mountains",
  "high_mountains",
] as const;
export type TerrainType = (typeof TERRAIN_TYPES)[number];

export interface Terrain {
  terrainType: TerrainType;
  isWater: boolean;
}

export interface ElevationReading extends Point, Terrain {
  id: string;
  elevationM: number;
  source: string;
  fetchedAt: string;
}

export type LookupFailure = "offline" | "timeout" | "busy" | "unreachable" | "bad-reply";

/** What asking for one point's height came to. Heights are whole metres. */
export type HeightResult =
  | { status: "ok"; elevationM: number; source: string; fetchedAt: string }
  | { status: "no-data" }
  | { status: "failed"; reason: LookupFailure };

/** By point key. */
export type HeightResults = Map<string, HeightResult>;

/** A place that the user has asked to read. */
export interface Spot {
  /** New for each asking, so that asking again reads again. */
  id: string;
  point: Point;
  /** The reading before this one, to compare with. */
  previous: ElevationReading | null;
  /** How far off the phone's own position may be. */
  accuracyM?: number | null;
  /** The reading as it stood before a restart. */
  restored?: ElevationReading;
}

export type ReadingState =
  { status: "loading" } | { status: "ok"; reading: ElevationReading } | Exclude<HeightResult, { status: "ok" }>;
