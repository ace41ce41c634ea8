import type { Point } from "@/data/geo";
import { TERRAIN_TYPES, type Terrain, type TerrainType } from "@/data/reading";
import { seaAlong } from "./coastline";

/** Where each terrain type after the first begins. */
export const BAND_STARTS_M = [0, 200, 500, 1500, 3500];

export const terrainBand = (wholeMetres: number): TerrainType =>
  TERRAIN_TYPES[BAND_STARTS_M.filter((start) => wholeMetres >= start).length];

export function terrainAt({ lat, lon }: Point, wholeMetres: number): Terrain {
  const isWater = wholeMetres <= 0 && seaAlong(lat)(lon);
  return { terrainType: isWater ? "below_sea_level" : terrainBand(wholeMetres), isWater };
}

const DEEPEST_M = -10_920;
const HIGHEST_M = 8_849;

/** From 0 at the deepest sea floor, through a half at sea level, to 1 on Everest. The root gives low ground its room. */
export function placeOnScale(elevationM: number): number {
  const share = Math.min(1, elevationM / (elevationM < 0 ? DEEPEST_M : HIGHEST_M));
  return 0.5 + (Math.sign(elevationM) * Math.sqrt(share)) / 2;
}
